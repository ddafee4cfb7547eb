import { DAY_MIN, MINUTE_MS } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import { useSession } from './session';

const PREFIX = 'aprumo.saved';
const MAX_AGE_MS = limits.bookingHorizonDays * DAY_MIN * MINUTE_MS;
/** Half of the 6 MB that Android gives AsyncStorage. */
const MAX_CHARACTERS = 3_000_000;

const { persisterFn } = experimental_createQueryPersister({
  prefix: PREFIX,
  maxAge: MAX_AGE_MS,
  refetchOnRestore: false,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // A reply can land just after signing out.
      if (!useSession.getState().token) return;
      await AsyncStorage.setItem(key, value).catch(pruneSavedQueries);
    },
  },
});

/** Saves each reply under a key of its own, and starts from it after a restart. */
export const savedQueryPersister: typeof persisterFn = async (
  read,
  context,
  query,
) => {
  let restored = true;
  const data = await persisterFn(
    (each) => {
      restored = false;
      return read(each);
    },
    context,
    query,
  );
  // The library's own refetch would leave a failure unhandled when offline.
  const { client, queryKey } = context;
  if (restored)
    setTimeout(() => client.refetchQueries({ queryKey, exact: true }));
  return data;
};

async function savedKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX));
}

function savedAt(entry: string): number {
  try {
    return (JSON.parse(entry) as PersistedQuery).state.dataUpdatedAt;
  } catch {
    return 0;
  }
}

/** Drops what is too old, and then the oldest until the rest fits. */
export async function pruneSavedQueries(): Promise<void> {
  // A sign-in can also end in the background task, with no screen mounted.
  if (!useSession.getState().token) return clearSavedQueries();
  const entries = await AsyncStorage.multiGet(await savedKeys());
  let characters = 0;
  const dropped = entries
    .map(([key, entry]) => ({
      key,
      length: entry?.length ?? 0,
      age: Date.now() - savedAt(entry ?? ''),
    }))
    .sort((a, b) => a.age - b.age)
    .filter(({ age, length }) => {
      characters += length;
      return age > MAX_AGE_MS || characters > MAX_CHARACTERS;
    });
  await Promise.all(dropped.map(({ key }) => AsyncStorage.removeItem(key)));
}

export async function clearSavedQueries(): Promise<void> {
  const keys = await savedKeys();
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
