import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Write } from '../hooks/use-api-mutation';
import { Banner } from './banner';

interface WriteErrorProps<Result, Input> {
  write: Write<Result, Input>;
  /** The paths whose problems the form shows beside their fields. */
  fields?: string[];
  /** A form's own save, so that a retry takes what was typed since. */
  onRetry?: () => unknown;
}

/** Why a save failed. After a timeout it offers to send the same again. */
export function WriteError<Result, Input>({
  write,
  fields = [],
  onRetry,
}: WriteErrorProps<Result, Input>): ReactElement | null {
  const { t } = useTranslation();
  if (!write.isError || !write.errorText || fields.some(write.fieldError)) {
    return null;
  }
  const retry = {
    label: t('common.retry'),
    onPress: onRetry ?? ((): void => write.mutate(write.variables)),
  };
  return (
    <Banner
      tone="danger"
      message={write.errorText}
      action={write.error.code === 'timeout' ? retry : undefined}
    />
  );
}
