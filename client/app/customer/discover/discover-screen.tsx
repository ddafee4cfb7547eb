import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { TabScreen } from '../../../components/screen';
import { SearchField } from '../../../components/search-field';
import { usePagedQuery } from '../../../hooks/use-api-query';
import { useSearchPlace } from '../../../hooks/use-search-place';
import { useSettled } from '../../../hooks/use-settled';
import { useHasMap } from '../../../components/map-view';
import { ShopList } from './shop-list';
import { ShopMap } from './shop-map';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const place = useSearchPlace();
  const [typed, setTyped] = useState('');
  const [prefersMap, setPrefersMap] = useState(false);

  const name = useSettled(typed.trim());
  const enabled = Boolean(name || place.here || place.city);
  const query = usePagedQuery(
    'GET /shops',
    { query: { q: name || undefined, cityId: place.city?.id, ...place.here } },
    { enabled, keepPrevious: name !== '' },
  );

  const choosing = place.choosing && !name;
  const shops = choosing ? [] : (query.data ?? []);
  // Whatever is not a shop (a question, a wait, a failure) shows in the list.
  const mappable = hasMap && shops.length > 0;

  return (
    <TabScreen
      title={t('discover.title')}
      scroll={false}
      actions={
        mappable && (
          <Button
            variant="soft"
            small
            icon={prefersMap ? 'list' : 'map'}
            label={t(prefersMap ? 'discover.showList' : 'discover.showMap')}
            onPress={() => setPrefersMap(!prefersMap)}
          />
        )
      }
      toolbar={
        <SearchField
          label={t('discover.search')}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      {mappable && prefersMap ? (
        <ShopMap shops={shops} here={place.here} paging={query.paging} />
      ) : (
        <ShopList
          shops={shops}
          query={query}
          place={place}
          name={name}
          onClearName={() => setTyped('')}
        />
      )}
    </TabScreen>
  );
}
