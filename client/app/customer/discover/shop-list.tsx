import type { ListedShop } from '@aprumo/domain/api/shop-search';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import { QueryView } from '../../../components/query-view';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import type { PagedQuery } from '../../../hooks/use-api-query';
import type { SearchPlace } from '../../../hooks/use-search-place';
import { ReturningCard } from '../appointments/returning-card';
import { PlaceChooser, PlaceStrip } from './place';
import { ShopCard } from './shop-card';

interface ShopListProps {
  shops: ListedShop[];
  query: PagedQuery<ListedShop>;
  place: SearchPlace;
  /** What is being searched for; empty when browsing a place. */
  name: string;
  onClearName: () => void;
}

export function ShopList(props: ShopListProps): ReactElement {
  const { shops, query, place, name } = props;
  const { t } = useTranslation();
  const kind = name ? 'name' : place.city ? 'city' : 'position';
  const Place = place.choosing ? PlaceChooser : PlaceStrip;

  return (
    <PagedList
      // Each search starts at its best match.
      key={name}
      items={shops}
      renderItem={(shop) => <ShopCard shop={shop} withCity={name !== ''} />}
      {...query.paging}
      hasMore={shops.length > 0 && query.paging.hasMore}
      onRefresh={() => {
        if (place.here) place.locate();
        return query.isEnabled && query.refetch();
      }}
      header={
        <>
          {!name && <ReturningCard />}
          {!name && <Place place={place} />}
          {shops.length > 0 && (
            <Text variant="section" role="heading" aria-level={2}>
              {t(`discover.headings.${kind}`, {
                km: limits.nearbyKm,
                city: place.city?.name ?? '',
              })}
            </Text>
          )}
        </>
      }
      empty={<NoShops {...props} />}
    />
  );
}

function NoShops({
  query,
  place,
  name,
  onClearName,
}: ShopListProps): ReactElement | null {
  const { t } = useTranslation();
  if (place.choosing && !name) {
    if (place.failure) return null;
    return (
      <Empty
        icon="scissors"
        title={t('discover.start.title')}
        message={t('discover.start.message')}
      />
    );
  }
  const advice = name
    ? {
        message: t('discover.noneNamed.message', { name }),
        action: { label: t('discover.noneNamed.action'), onPress: onClearName },
      }
    : {
        message: t('discover.noneHere.message'),
        action: {
          label: t('discover.noneHere.action'),
          onPress: () => place.setChoosing(true),
        },
      };
  return (
    <QueryView query={query}>
      {() => (
        <Empty
          icon={name ? 'search' : 'map-pin'}
          title={t('discover.noneHere.title')}
          {...advice}
        />
      )}
    </QueryView>
  );
}
