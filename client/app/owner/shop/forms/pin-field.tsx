import type { City } from '@aprumo/domain/api/shops';
import { formatDistance } from '@aprumo/domain/format/numbers';
import type { Point } from '@aprumo/domain/geo';
import { doubtfulPinKm } from '@aprumo/domain/shop-setup';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/badge';
import { Banner } from '../../../../components/banner';
import { Button } from '../../../../components/button';
import { Card } from '../../../../components/card';
import { Field } from '../../../../components/field';
import { LocationWarning } from '../../../../components/location-warning';
import { Text } from '../../../../components/text';
import { useHasMap } from '../../../../components/map-view';
import { useService } from '../../../../services/services';
import { radii } from '../../../../theme/tokens';
import { PinMap, PinSheet } from './pin-sheet';

interface PinFieldProps {
  city: City;
  /** Null while the city's own point stands in. */
  value: Point | null;
  onChange: (pin: Point) => void;
  error?: string;
}

export function PinField({
  city,
  value,
  onChange,
  error,
}: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const position = useService('location');
  const [picking, setPicking] = useState(false);
  const locate = useMutation({
    mutationFn: () => position.locate(),
    onSuccess: ({ point }) => point && onChange(point),
  });
  const failure = locate.data?.failure;
  const farKm = value && doubtfulPinKm(city, value);

  function picked(pin: Point): void {
    onChange(pin);
    locate.reset();
    setPicking(false);
  }

  return (
    <Field label={t('shop.pin.label')} error={error}>
      <Card>
        {value && hasMap && (
          <View style={styles.map}>
            <PinMap city={city} around={value} pin={value} />
          </View>
        )}
        <Badge
          label={t(value ? 'shop.pin.exact' : 'shop.pin.approximate')}
          tone={value ? 'success' : 'warning'}
          icon={value ? 'check' : 'map-pin'}
        />
        {!value && (
          <Text color="secondary">{t('shop.pin.approximateHint')}</Text>
        )}
        {farKm !== null && (
          <Banner
            tone="warning"
            message={t('shop.pin.far', {
              distance: formatDistance(farKm * 1000),
              city: city.name,
            })}
          />
        )}
        {failure && <LocationWarning failure={failure} />}
        <Button
          label={t('shop.pin.here')}
          icon="navigation"
          variant="soft"
          small
          busy={locate.isPending}
          onPress={() => locate.mutate()}
        />
        {hasMap && (
          <Button
            label={t('shop.pin.onMap')}
            icon="map"
            variant="outline"
            small
            onPress={() => setPicking(true)}
          />
        )}
      </Card>
      {picking && (
        <PinSheet
          city={city}
          saved={value}
          onPick={picked}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 132, borderRadius: radii.sm, overflow: 'hidden' },
});
