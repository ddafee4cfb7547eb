import type { InboxState } from '@aprumo/domain/api/notices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PushPermission } from '../services/push';
import { useService } from '../services/services';
import { useSignedIn } from '../services/session';
import { useApi } from './use-api';
import {
  useApiMutation,
  useWrite,
  type ApiMutation,
  type Write,
} from './use-api-mutation';
import { useApiQuery, type ReadOptions } from './use-api-query';

export function useInboxState(
  options: ReadOptions,
): UseQueryResult<InboxState> {
  const enabled = useSignedIn();
  return useApiQuery('GET /notices/state', {}, { enabled, ...options });
}

/** The app's one sync keeps it fresh. */
export function useUnreadCount(): number {
  return useInboxState({ staleTime: Infinity }).data?.unread ?? 0;
}

export function useMarkRead(): ApiMutation<'POST /notices/read'> {
  return useApiMutation('POST /notices/read', {
    refresh: ['GET /notices', 'GET /notices/state'],
  });
}

/** The permission is read again on returning from the phone's settings. */
export function usePushRegistration(): {
  permission: PushPermission | undefined;
  register: Write<void, void>;
} {
  const api = useApi();
  const push = useService('push');
  const permission = useQuery({
    queryKey: ['push permission'],
    queryFn: () => push.permission(),
  });
  const register = useWrite(
    async () => {
      const pushToken = await push.register();
      await permission.refetch();
      await api.call('PUT /me/push-token', { body: { pushToken } });
    },
    { refresh: [] },
  );
  return { permission: permission.data, register };
}
