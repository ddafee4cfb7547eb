import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useService } from '../services/services';
import { Empty } from './states';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty
      icon="alert-triangle"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}

/** Reports an error thrown while rendering, and offers a retry. */
export function CrashBoundary({
  children,
  onCrash,
}: {
  children: ReactNode;
  onCrash?: () => void;
}): ReactElement {
  const crashReports = useService('crashReports');
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => {
        crashReports.record(error);
        onCrash?.();
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
