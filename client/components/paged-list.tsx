import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { space, type Space } from '../theme/tokens';
import { Button } from './button';
import { FormScroll } from './form-scroll';
import { Stack } from './layout';
import { frame } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** By default the item's `id`. */
  keyOf?: (item: Item) => string;
  header?: ReactNode;
  empty?: ReactElement;
  hasMore?: boolean;
  loadingMore?: boolean;
  onLoadMore?: () => unknown;
  onRefresh?: () => unknown;
  gap?: Space;
}

/** A virtualised list, for a screen that neither scrolls nor pads. */
export function PagedList<Item>({
  items,
  renderItem,
  keyOf,
  header,
  empty,
  hasMore,
  loadingMore,
  onLoadMore,
  onRefresh,
  gap = 'md',
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const loadMore = (): void => {
    if (hasMore && !loadingMore) void onLoadMore?.();
  };
  return (
    <FlatList
      renderScrollComponent={(props) => <FormScroll {...props} />}
      // On Android, clipping an off-screen row would also dismiss its open sheet.
      removeClippedSubviews={false}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListEmptyComponent={empty}
      // The button is the way on when a page failed to arrive by itself.
      ListFooterComponent={
        hasMore ? (
          <Button
            label={t('common.loadMore')}
            variant="plain"
            small
            busy={loadingMore}
            onPress={loadMore}
          />
        ) : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        frame.content,
        frame.column,
        frame.padded,
        { gap: space[gap] },
      ]}
    />
  );
}
