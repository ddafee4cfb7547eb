import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wordProblem } from '../locales/wording';
import { Stack } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A field problem, or a message already worded. */
  error?: FieldProblem | string | null;
  optional?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  optional,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" grow={grow}>
      <Text variant="label" color="body">
        {optional ? t('common.optional', { label }) : label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" weight="regular">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({
  error,
}: Pick<FieldProps, 'error'>): ReactElement | null {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {typeof error === 'string' ? error : wordProblem(error)}
    </Text>
  );
}
