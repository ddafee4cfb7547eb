import type { Notice } from '@aprumo/domain/api/notices';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  useInboxState,
  useMarkRead,
  usePushRegistration,
} from '../../hooks/use-notices';
import { applyInbox, forgetInbox } from '../../services/notice-sync';
import { useService } from '../../services/services';
import { onSessionEnd } from '../../services/session';
import { nav } from '../navigation/nav';
import { kindsOfNotice } from './notice-kinds';

const SYNC_EVERY_MS = 30_000;

/** A new notice means that something changed on someone else's phone. */
function useRereadOnNews(unread: number | undefined): void {
  const queries = useQueryClient();
  const last = useRef(unread);
  useEffect(() => {
    const grew = (unread ?? 0) > (last.current ?? Infinity);
    last.current = unread;
    if (grew) void queries.invalidateQueries();
  }, [unread, queries]);
}

function useOpenOnTap(): void {
  const push = useService('push');
  const { mutate: markRead } = useMarkRead();
  useEffect(
    () =>
      push.onOpen(({ notice: announced, appointmentId }) => {
        if (announced) {
          const notice = JSON.parse(announced) as Notice;
          markRead({ body: { ids: [notice.id] } });
          kindsOfNotice[notice.kind].open(notice);
        } else if (appointmentId) {
          nav.go('Appointment', { appointmentId });
        }
      }),
    [push, markRead],
  );
}

/** Syncs the inbox and the phone's reminders at start, on return and while open. */
export function useNoticeSync(): void {
  const push = useService('push');
  const crashReports = useService('crashReports');
  const { data: inbox, dataUpdatedAt } = useInboxState({
    refetchInterval: SYNC_EVERY_MS,
  });
  const { permission, register } = usePushRegistration();

  // The system's prompt waits until there is something to be told of.
  const wanted =
    inbox !== undefined &&
    (permission === 'granted' || inbox.unread + inbox.reminders.length > 0);
  const { mutate: registerPhone } = register;
  useEffect(() => {
    if (wanted) registerPhone();
  }, [wanted, registerPhone]);

  // After every reply, even an unchanged one: the phone may have lost a reminder.
  useEffect(() => {
    if (!inbox || permission !== 'granted') return;
    applyInbox(push, inbox).catch((error) => crashReports.record(error));
  }, [inbox, dataUpdatedAt, permission, push, crashReports]);

  useEffect(() => onSessionEnd(() => void forgetInbox(push)), [push]);
  useRereadOnNews(inbox?.unread);
  useOpenOnTap();
}
