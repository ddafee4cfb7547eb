import AsyncStorage from '@react-native-async-storage/async-storage';
import { pruneSavedQueries } from './saved-queries';
import { beginSession, endSession } from './session';

const DAY_MS = 86_400_000;

const save = (name, daysAgo, size = 10) =>
  AsyncStorage.setItem(
    `aprumo.saved-${name}`,
    JSON.stringify({
      state: {
        data: 'x'.repeat(size),
        dataUpdatedAt: Date.now() - daysAgo * DAY_MS,
      },
    }),
  );

async function kept() {
  await pruneSavedQueries();
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => key.split('aprumo.saved-').slice(1)).sort();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  beginSession('token');
});

test('what is a month old or unreadable goes', async () => {
  await save('recent', 29);
  await save('old', 31);
  await AsyncStorage.setItem('aprumo.saved-broken', '{');
  expect(await kept()).toEqual(['recent']);
});

test('the oldest go first when the copies outgrow their room', async () => {
  await save('third', 3, 1_200_000);
  await save('first', 1, 1_200_000);
  await save('second', 2, 1_200_000);
  expect(await kept()).toEqual(['first', 'second']);
});

test('nothing outlives the sign-in', async () => {
  await save('agenda', 0);
  endSession('lapsed');
  expect(await kept()).toEqual([]);
});
