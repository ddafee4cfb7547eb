import { nav } from '@aprumo/client/app/navigation/nav';
import { usualPortal } from '@aprumo/client/hooks/use-workplace';
import { createBackend } from '@aprumo/client/services/backend';
import { beginSession, endSession } from '@aprumo/client/services/session';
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
export async function signInAs(
  apiUrl: string,
  { identifier }: Login,
): Promise<void> {
  const { api } = createBackend({ apiUrl });
  const { sentTo } = await api.call('POST /auth/codes', {
    body: { identifier },
  });
  const [message] = await devList<Message>(
    `${apiUrl}/dev/outbox?to=${encodeURIComponent(sentTo)}`,
  );
  const code = codeIn(message) ?? '';
  const { token, user } = await api.call('POST /auth/sessions', {
    body: { identifier, code },
  });
  endSession('left');
  beginSession(token);
  nav.restart(usualPortal(user));
}
