import type { Expense } from '@aprumo/domain/api/expenses';
import type { Sent } from '@aprumo/domain/api/types';
import type { Day } from '@aprumo/domain/days';
import { formatDate } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import {
  dueDates,
  isBarberPayCategory,
  monthlyAfter,
} from '@aprumo/domain/money/expenses';
import { isDay } from '@aprumo/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { SwitchRow } from '../../../components/choice-rows';
import { Stack } from '../../../components/layout';
import { toast } from '../../../components/toast';
import { useApi } from '../../../hooks/use-api';
import { useApiMutation, useWrite } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';
import {
  FormSheet,
  RemoveButton,
  closing,
  createSheetNavigator,
} from '../../money/form-sheet';
import { CategoryField } from './category-field';
import {
  SpendingDate,
  SpendingFields,
  useSpendingForm,
  type FormPart,
} from './spending-form';

function MonthlySwitch({
  form: { draft, change },
}: {
  form: FormPart<{ date: Day; monthly: boolean }>;
}): ReactElement {
  const { t } = useTranslation();
  const { due, nextDate } = dueDates(
    monthlyAfter(draft.date),
    useWorkplace().today,
  );
  return (
    <SwitchRow
      flush
      icon="repeat"
      title={t('expenses.monthly.switch')}
      subtitle={
        draft.monthly
          ? t('expenses.monthly.next', {
              count: due.length,
              date: formatDate(nextDate),
            })
          : t('expenses.monthly.offer')
      }
      value={draft.monthly}
      onChange={(monthly) => change({ monthly })}
    />
  );
}

interface ExpenseSheetProps {
  /** Left out for a new one. */
  expense?: Expense;
  /** The initial state of a new expense's repeat switch. */
  monthly?: boolean;
  onClose: () => void;
}

export function ExpenseSheet({
  expense,
  monthly = false,
  onClose,
}: ExpenseSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { shopId, today } = useWorkplace();
  const save = useWrite(
    (body: Sent<'POST /shops/:shopId/expenses', 'body'>) =>
      expense
        ? api.call('PATCH /shops/:shopId/expenses/:expenseId', {
            params: { shopId, expenseId: expense.id },
            body,
          })
        : api.call('POST /shops/:shopId/expenses', {
            params: { shopId },
            body,
          }),
    {
      // The toast names the date, which may be outside the period on screen.
      onSuccess({ date }) {
        toast.success(t('expenses.saved', { date: formatDate(date) }));
        onClose();
      },
    },
  );
  const remove = useApiMutation(
    'DELETE /shops/:shopId/expenses/:expenseId',
    closing(t('expenses.delete.done'), onClose),
  );
  const form = useSpendingForm(
    {
      category: expense?.category ?? '',
      date: expense?.date ?? today,
      monthly,
    },
    save.fieldError,
    expense,
  );
  const openScreen = createSheetNavigator(onClose);
  return (
    <FormSheet
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      {...form.sheet}
      onClose={onClose}
      write={save}
      submitLabel={t('expenses.save')}
      onSubmit={() => form.submit(save.mutate)}
    >
      {expense?.repeatId && (
        <Banner
          icon="repeat"
          message={t('expenses.monthly.onlyThis')}
          action={
            form.sheet.dirty
              ? undefined
              : {
                  label: t('expenses.monthly.editUpcoming'),
                  onPress: () => openScreen('Expenses', { tab: 'monthly' }),
                }
          }
        />
      )}
      <SpendingFields
        form={form}
        when={
          <Stack gap="xs">
            <SpendingDate form={form} />
            {!expense && isDay(form.draft.date) && (
              <MonthlySwitch form={form} />
            )}
          </Stack>
        }
      >
        <CategoryField form={form} />
        {!expense && isBarberPayCategory(form.draft.category) && (
          <Banner
            tone="warning"
            message={t('expenses.barberPay.message')}
            action={{
              label: t('expenses.barberPay.action'),
              onPress: () => openScreen('Commissions'),
            }}
          />
        )}
      </SpendingFields>
      {expense && (
        <RemoveButton
          label={t('expenses.delete.action')}
          write={remove}
          input={{ params: { shopId, expenseId: expense.id } }}
          question={{
            title: t('expenses.delete.title'),
            message: t('expenses.delete.message', {
              category: expense.category,
              amount: formatMoney(expense.amountCents),
            }),
            confirmLabel: t('common.delete'),
          }}
        />
      )}
    </FormSheet>
  );
}
