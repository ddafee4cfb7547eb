import { formatCity } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { CityField } from '../../../components/city-field';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { LocationWarning } from '../../../components/location-warning';
import { Text } from '../../../components/text';
import type { SearchPlace } from '../../../hooks/use-search-place';

function usePlaceName({ here, city }: SearchPlace): string | undefined {
  const { t } = useTranslation();
  return here ? t('discover.place.nearYou') : city && formatCity(city);
}

/** Says where the shops below are, and is the way to change that. */
export function PlaceStrip({ place }: { place: SearchPlace }): ReactElement {
  const { t } = useTranslation();
  const name = usePlaceName(place);
  return (
    <Card tone="accent" padding="md" onPress={() => place.setChoosing(true)}>
      <Row gap="sm">
        <Icon
          name={place.city ? 'map-pin' : 'navigation'}
          size={16}
          color="accent"
        />
        <Text variant="label" color="heading" numberOfLines={1} grow>
          {name ?? t('discover.place.locating')}
        </Text>
        <Text variant="label" color="accent">
          {t('discover.place.change')}
        </Text>
      </Row>
    </Card>
  );
}

export function PlaceChooser({ place }: { place: SearchPlace }): ReactElement {
  const { t } = useTranslation();
  const current = usePlaceName(place);
  const { failure, locating } = place;
  return (
    <Stack gap="lg">
      <Card
        tone="accent"
        padding="md"
        aria-busy={locating}
        onPress={place.locate}
      >
        <Row>
          <Icon name="navigation" color="accent" />
          <Stack gap="none" grow>
            <Text variant="label" color="accent">
              {t(
                locating
                  ? 'discover.place.locating'
                  : 'discover.place.useLocation',
              )}
            </Text>
            <Text variant="caption" weight="regular" color="body">
              {t('discover.place.reason')}
            </Text>
          </Stack>
        </Row>
      </Card>
      <CityField
        value={null}
        onChange={(city) => city && place.chooseCity(city)}
      />
      {failure && <LocationWarning failure={failure} />}
      {current && (
        <Button
          variant="plain"
          small
          label={t('discover.place.keep', { place: current })}
          onPress={() => place.setChoosing(false)}
        />
      )}
    </Stack>
  );
}
