import type { ExpenseRepeat } from '@aprumo/domain/api/expenses';
import { formatDate } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { sumOf } from '@aprumo/domain/money/sum';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { RowGroup } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { Empty } from '../../../components/states';
import { TextField } from '../../../components/text-field';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { useWorkplace } from '../../../hooks/use-workplace';
import { AmountRow } from '../../money/amount-row';
import { FormSheet, RemoveButton, closing } from '../../money/form-sheet';
import { CategoryField } from './category-field';
import { SpendingFields, useSpendingForm } from './spending-form';

function RepeatSheet({
  repeat,
  onClose,
}: {
  repeat: ExpenseRepeat;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId, repeatId: repeat.id };
  const save = useApiMutation(
    'PATCH /shops/:shopId/expense-repeats/:repeatId',
    closing(t('common.saved'), onClose),
  );
  const stop = useApiMutation(
    'DELETE /shops/:shopId/expense-repeats/:repeatId',
    closing(t('expenses.monthly.stopped'), onClose),
  );
  const { category } = repeat;
  const form = useSpendingForm(
    { category, dayOfMonth: String(repeat.dayOfMonth) },
    save.fieldError,
    repeat,
  );
  const submit = (): void =>
    form.submit((typed) =>
      save.mutate({
        params,
        body: { ...typed, dayOfMonth: Number(typed.dayOfMonth) },
      }),
    );
  return (
    <FormSheet
      title={t('expenses.monthly.edit')}
      subtitle={t('expenses.monthly.fromNext')}
      {...form.sheet}
      onClose={onClose}
      write={save}
      submitLabel={t('common.save')}
      onSubmit={submit}
    >
      <SpendingFields
        form={form}
        when={
          <TextField
            label={t('expenses.monthly.day')}
            hint={t('expenses.monthly.dayHint')}
            inputMode="numeric"
            maxLength={2}
            value={form.draft.dayOfMonth}
            error={form.errorOf('dayOfMonth')}
            onChangeText={(dayOfMonth) => form.change({ dayOfMonth })}
          />
        }
      >
        <CategoryField form={form} />
      </SpendingFields>
      <RemoveButton
        label={t('expenses.monthly.stop')}
        icon="x-circle"
        write={stop}
        input={{ params }}
        question={{
          title: t('expenses.monthly.stopTitle', { category }),
          message: t('expenses.monthly.stopMessage'),
          confirmLabel: t('expenses.monthly.stop'),
        }}
      />
    </FormSheet>
  );
}

export function MonthlyExpenses(): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const repeats = useApiQuery(
    'GET /shops/:shopId/expense-repeats',
    { params },
    useMoneyRead(),
  );
  const [open, setOpen] = useState<ExpenseRepeat | null>(null);
  return (
    <>
      <QueryView query={repeats}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="repeat"
              title={t('expenses.monthly.empty')}
              message={t('expenses.monthly.emptyMessage')}
            />
          ) : (
            <RowGroup>
              {items.map((repeat) => (
                <AmountRow
                  key={repeat.id}
                  title={repeat.category}
                  details={[
                    repeat.note,
                    t('expenses.monthly.nextOn', {
                      date: formatDate(repeat.nextDate),
                    }),
                  ]}
                  cents={repeat.amountCents}
                  caption={t('expenses.monthly.everyMonth', {
                    day: repeat.dayOfMonth,
                  })}
                  onPress={() => setOpen(repeat)}
                />
              ))}
              <Stack padding="md">
                <ValueRow
                  label={t('expenses.monthly.total')}
                  value={formatMoney(sumOf(items, 'amountCents'))}
                  strong
                />
              </Stack>
            </RowGroup>
          )
        }
      </QueryView>
      {open && <RepeatSheet repeat={open} onClose={() => setOpen(null)} />}
    </>
  );
}
