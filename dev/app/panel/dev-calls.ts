import { nav } from '@aprumo/client/app/navigation/nav';
import { usualPortal } from '@aprumo/client/hooks/use-workplace';
import type { ApiClient } from '@aprumo/client/services/api/api-client';
import { createBackend } from '@aprumo/client/services/backend';
import { clearSavedQueries } from '@aprumo/client/services/saved-queries';
import { beginSession, endSession } from '@aprumo/client/services/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const POLL_MS = 1500;

export interface Login {
  label: string;
  identifier: string;
}

export interface Message {
  to: string;
  text: string;
}

async function devList<Item>(url: string): Promise<Item[]> {
  const response = await fetch(url);
  return ((await response.json()) as { items: Item[] }).items;
}

/** One of the dev server's lists, kept up to date. */
export function useDevList<Item>(url: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    // While the server is down, the last list stays.
    const read = (): void => void devList<Item>(url).then(setItems, () => null);
    read();
    const timer = setInterval(read, POLL_MS);
    return () => clearInterval(timer);
  }, [url]);
  return items;
}

export const codeIn = (message: Message | undefined): string | undefined =>
  message?.text.match(/\b\d{6}\b/)?.[0];

/** Signs in as a person would, reading the code from the outbox. */
async function newToken(api: ApiClient, identifier: string): Promise<string> {
  const { sentTo } = await api.call('POST /auth/codes', {
    body: { identifier },
  });
  const [message] = await devList<Message>(
    `${api.origin}/dev/outbox?to=${encodeURIComponent(sentTo)}`,
  );
  const body = { identifier, code: codeIn(message) ?? '' };
  return (await api.call('POST /auth/sessions', { body })).token;
}

/** Each login's token is kept, since an account gets only five codes an hour. */
export async function signInAs(
  apiUrl: string,
  { identifier }: Login,
): Promise<void> {
  const { api } = createBackend({ apiUrl });
  const key = `aprumo.dev.token.${identifier}`;
  let token = (await AsyncStorage.getItem(key)) ?? '';
  let me = token
    ? await api.call('GET /me', {}, { token }).catch(() => null)
    : null;
  if (!me) {
    token = await newToken(api, identifier);
    me = await api.call('GET /me', {}, { token });
    await AsyncStorage.setItem(key, token);
  }
  endSession('left');
  await clearSavedQueries();
  beginSession(token);
  nav.restart(usualPortal(me));
}
