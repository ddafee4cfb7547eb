import type { Reply } from '@aprumo/domain/api/types';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/use-confirm';
import { ApiError } from '../services/api/api-error';
import type { CallInput, WriteName } from '../services/api/call-input';
import { useApi } from './use-api';
import {
  useWrite,
  type ApiMutation,
  type WriteOptions,
} from './use-api-mutation';

const SAVED_ALREADY = 'idempotency_key_reused';

/**
 * A form's write that creates one thing, however the form is edited between
 * tries. All tries share a key, so the server saves one of them at most. If that
 * was an earlier one, whose reply was lost, the user is told and given it.
 */
export function useCreate<Name extends WriteName>(
  name: Name,
  options?: WriteOptions<Reply<Name>, CallInput<Name>>,
): ApiMutation<Name> {
  const { t } = useTranslation();
  const api = useApi();
  const tell = useConfirm();
  const attempt = useRef<{ key: string; tries: CallInput<Name>[] }>(null);

  return useWrite(async (input: CallInput<Name>) => {
    const { key = randomUUID(), tries = [] } = attempt.current ?? {};
    attempt.current = { key, tries: [input, ...tries] };

    // The server repeats its reply only to the try that it saved.
    for (const tried of attempt.current.tries) {
      try {
        const reply = await api.call(name, tried, { key });
        attempt.current = null;
        if (tried !== input) {
          await tell({
            title: t('common.savedEarlier.title'),
            message: t('common.savedEarlier.message'),
            confirmLabel: t('common.ok'),
            cancelLabel: null,
          });
        }
        return reply;
      } catch (error) {
        if ((error as ApiError).code !== SAVED_ALREADY) throw error;
      }
    }
    throw new ApiError(SAVED_ALREADY, 422);
  }, options);
}
