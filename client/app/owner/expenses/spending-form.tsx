import type { Expense } from '@aprumo/domain/api/expenses';
import type { Day } from '@aprumo/domain/days';
import { formatAmount } from '@aprumo/domain/format/numbers';
import { limits } from '@aprumo/domain/limits';
import { readForm } from '@aprumo/domain/typed/form';
import { parseMoney } from '@aprumo/domain/typed/numbers';
import type { PaymentMethod } from '@aprumo/domain/visit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/date-field';
import { MethodField } from '../../../components/method-chips';
import { TextField } from '../../../components/text-field';
import { MoneyField } from '../../../components/typed-fields';
import { useDraft } from '../../../hooks/use-draft';
import { useProblems, type ErrorOf } from '../../../hooks/use-problems';

/** What an expense, a monthly expense and an advance have in common. */
type Spending = Pick<Expense, 'amountCents' | 'note' | 'paymentMethod'>;

interface TypedSpending {
  amountCents: string;
  note: string;
  paymentMethod: PaymentMethod | null;
}

export interface FormPart<Values> {
  draft: Values;
  change: (some: Partial<Values>) => void;
  errorOf: ErrorOf;
}

interface SpendingForm<More> extends FormPart<More> {
  shared: FormPart<TypedSpending>;
  isNew: boolean;
  /** The props that its `FormSheet` takes. */
  sheet: { dirty: boolean; fields: string[] };
  submit: (send: (body: Spending & More) => void) => void;
}

/** The form of any spending. `more` holds the fields that only its kind has. */
export function useSpendingForm<More extends object>(
  more: More,
  serverErrorOf: ErrorOf,
  saved?: Spending,
): SpendingForm<More> {
  const own = useDraft(more);
  const shared = useDraft<TypedSpending>({
    amountCents: saved ? formatAmount(saved.amountCents) : '',
    note: saved?.note ?? '',
    paymentMethod: saved?.paymentMethod ?? null,
  });
  const { errorOf, submit } = useProblems(serverErrorOf);
  const typed = { ...own.draft, ...shared.draft };
  return {
    ...own,
    errorOf,
    shared: { ...shared, errorOf },
    isNew: !saved,
    sheet: { dirty: own.dirty || shared.dirty, fields: Object.keys(typed) },
    submit(send) {
      submit(
        readForm((field) => ({
          ...typed,
          amountCents: field('amountCents', parseMoney(typed.amountCents)),
        })),
        send,
      );
    },
  };
}

export function SpendingDate({
  form,
  max,
}: {
  form: FormPart<{ date: Day }>;
  max?: Day;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DateField
      label={t('expenses.date')}
      value={form.draft.date}
      max={max}
      error={form.errorOf('date')}
      onChange={(date) => form.change({ date })}
    />
  );
}

interface SpendingFieldsProps {
  form: Pick<SpendingForm<object>, 'shared' | 'isNew'>;
  /** The field that says when. */
  when: ReactNode;
  /** Goes between the amount and `when`. */
  children?: ReactNode;
}

export function SpendingFields({
  form,
  when,
  children,
}: SpendingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { draft, change, errorOf } = form.shared;
  return (
    <>
      <MoneyField
        label={t('expenses.amount')}
        autoFocus={form.isNew}
        value={draft.amountCents}
        error={errorOf('amountCents')}
        onChangeText={(amountCents) => change({ amountCents })}
      />
      {children}
      {when}
      <MethodField
        value={draft.paymentMethod}
        onChange={(paymentMethod) => change({ paymentMethod })}
      />
      <TextField
        label={t('expenses.note')}
        optional
        multiline
        maxLength={limits.noteLength}
        value={draft.note}
        error={errorOf('note')}
        onChangeText={(note) => change({ note })}
      />
    </>
  );
}
