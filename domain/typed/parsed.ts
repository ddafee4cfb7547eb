/** Why a field was refused. The app words each by its code. */
export const fieldProblems = {
  required: 'is required',
  invalid: 'is not valid',
  too_long: 'has too many characters',
  too_small: 'is below the limit',
  too_big: 'is above the limit',
  too_few: 'has too few items',
  too_many: 'has too many items',
  repeated: 'holds the same item twice',
  email_invalid: 'is not an e-mail address',
  code_invalid: 'must have 6 digits',
  invite_code_invalid: 'is not an invite code of 8 letters and digits',
  phone_invalid: 'is not a Brazilian phone number',
  phone_missing_ddd: 'lacks the area code (DDD)',
  phone_missing_ninth_digit: 'lacks the ninth digit (the 9 after the DDD)',
  phone_not_mobile: 'is a landline, which takes no SMS',
  money_invalid: 'is not an amount such as 45,00',
  money_too_big: 'is above the limit, in cents',
  money_zero: 'must be above zero',
  pix_key_invalid: 'is not a CPF, CNPJ, mobile, e-mail or random Pix key',
  pix_key_ambiguous: 'could be a CPF or a mobile; punctuate it as one',
  percent_invalid: 'is not a percent from 0 to 100 with up to two decimals',
  time_invalid: 'is not a time such as 09:30',
  duration_invalid: 'is not a number of minutes',
  closes_before_opening: 'must come after the opening time',
  break_outside_hours: 'must lie inside the day and end after it starts',
  ends_before_start: 'must not come before the start',
  period_too_long: 'makes the period too long, in days',
} as const;

export type FieldCode = keyof typeof fieldProblems;

export interface FieldProblem {
  code: FieldCode;
  limit?: number;
}

/** What a person typed, read: its value, or why it cannot be used. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; code: FieldCode };

export const accepted = <T>(value: T): Parsed<T> => ({ ok: true, value });

export const refused = (code: FieldCode): Parsed<never> => ({
  ok: false,
  code,
});
