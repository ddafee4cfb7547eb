import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSavedAt } from './offline-banner';
import { frame } from './screen-styles';
import { ErrorState, Loading } from './states';

/** The Premium lock as the open portal shows it: only an owner can upgrade. */
export const LockContext = createContext<ReactNode>(null);

interface LockedProps {
  /** In a screen that neither scrolls nor pads, it does both itself. */
  fill?: boolean;
}

export function Locked({ fill }: LockedProps): ReactNode {
  const lock = use(LockContext);
  if (!fill) return lock;
  return (
    <ScrollView contentContainerStyle={[frame.column, frame.padded]}>
      {lock}
    </ScrollView>
  );
}

interface QueryViewProps<Data> extends LockedProps {
  query: Pick<
    UseQueryResult<Data>,
    'data' | 'error' | 'isFetching' | 'dataUpdatedAt'
  > & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A read's data, or else its loading, failed or locked state. */
export function QueryView<Data>({
  query: { data, error, isFetching, dataUpdatedAt, refetch },
  fill,
  children,
}: QueryViewProps<Data>): ReactElement {
  useSavedAt(
    dataUpdatedAt,
    error?.refused === false && error.code !== 'offline',
  );
  if (error?.status === 403) return <Locked fill={fill} />;
  // Earlier data outlives a lost connection, but not a refusal to show it.
  const withdrawn = error?.status === 401 || error?.status === 404;
  if (data !== undefined && !withdrawn) return <>{children(data)}</>;
  if (!error) return <Loading />;
  return (
    <ErrorState error={error} busy={isFetching} onRetry={() => refetch()} />
  );
}
