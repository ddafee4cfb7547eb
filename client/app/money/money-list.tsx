import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '../../components/paged-list';
import { QueryView } from '../../components/query-view';
import type { PagedQuery } from '../../hooks/use-api-query';
import { useRefreshAll } from '../../hooks/use-money-read';

interface MoneyListProps<Item> {
  query: PagedQuery<Item>;
  header?: ReactNode;
  empty: ReactElement;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A paged list whose header stays in place while the list loads or fails. */
export function MoneyList<Item>({
  query,
  empty,
  ...list
}: MoneyListProps<Item>): ReactElement {
  return (
    <PagedList
      {...list}
      {...query.paging}
      gap="sm"
      items={query.data ?? []}
      onRefresh={useRefreshAll()}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
    />
  );
}
