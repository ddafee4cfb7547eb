import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wordProblem } from '../locales/wording';
import { Stack } from './layout';
import { useScrollIntoView } from './scroll-into-view';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useKeyboardOpen } from './use-keyboard';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A save's problem, which goes at the next edit, or a message that stays. */
  error?: FieldProblem | string | null;
  optional?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** A problem speaks of the value that was refused, and of no later one. */
export function useErrorOfValue(
  error: FieldProps['error'],
  value: unknown,
): FieldProps['error'] {
  const [refused, setRefused] = useState({ error, value });
  if (error !== refused.error) setRefused({ error, value });
  return typeof error === 'string' || value === refused.value ? error : null;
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
  const [focused, setFocused] = useState(false);
  const viewRef = useScrollIntoView({
    hasKeyboard: useKeyboardOpen() && focused,
    hasError: Boolean(error),
  });
  return (
    <Stack
      ref={viewRef}
      gap="sm"
      grow={grow}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    >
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
  const text =
    error && (typeof error === 'string' ? error : wordProblem(error));
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {text}
    </Text>
  );
}
