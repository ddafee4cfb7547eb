import type { Reply } from '@aprumo/domain/api/types';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../components/overlays/store';
import { useConfirm } from '../components/use-confirm';
import type { CallInput, WriteName } from '../services/api/call-input';
import { useApi } from './use-api';
import { useWrite, type Write, type WriteOptions } from './use-api-mutation';
import { PostContext } from './use-workplace';

type Affecting = { affectedVisits: number };
type ScheduleWriteName = {
  [Name in WriteName]: Reply<Name> extends Affecting ? Name : never;
}[WriteName];

interface Options<Name extends ScheduleWriteName> extends WriteOptions<
  Reply<Name>,
  CallInput<Name>
> {
  /** Asked even when no visit is affected. */
  question?: Question;
}

/**
 * A write that can leave booked visits without their barber. It says how many
 * before saving, and saves nothing if the user turns back.
 */
export function useScheduleWrite<Name extends ScheduleWriteName>(
  name: Name,
  { question, onSuccess, ...options }: Options<Name> = {},
): Write<Reply<Name> | null, CallInput<Name>> {
  const { t } = useTranslation();
  // A barber also leaves the team from screens outside the staff portals.
  const role = use(PostContext)?.role ?? 'barber';
  const api = useApi();
  const confirm = useConfirm();

  async function agreed(input: CallInput<Name>): Promise<boolean> {
    const preview = { ...input, query: { preview: true } };
    const count = ((await api.call(name, preview)) as Affecting).affectedVisits;
    if (count === 0) return !question || confirm(question);
    const affected = t(`team.affected.${role}`, { count });
    return confirm({
      title: t('team.affected.title', { count }),
      confirmLabel: t('team.affected.confirm'),
      ...question,
      message: [question?.message, affected].filter(Boolean).join('\n\n'),
    });
  }

  return useWrite(
    async (input: CallInput<Name>) =>
      (await agreed(input)) ? api.call(name, input) : null,
    {
      ...options,
      onSuccess: (reply, input) => reply && onSuccess?.(reply, input),
    },
  );
}
