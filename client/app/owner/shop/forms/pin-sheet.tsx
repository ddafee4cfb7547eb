import type { Point } from '@aprumo/domain/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/button';
import { Sheet } from '../../../../components/sheet';
import {
  CITY_RADIUS_KM,
  MapView,
  STREET_RADIUS_KM,
} from '../../../../components/map-view';

interface PinMapProps {
  city: Point;
  /** Shows the streets around this point, or else the whole city. */
  around: Point | null;
  pin: Point | null;
  onPick?: (point: Point) => void;
}

export function PinMap({
  city,
  around,
  pin,
  onPick,
}: PinMapProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapView
      label={t('shop.pin.map')}
      center={around ?? city}
      radiusKm={around ? STREET_RADIUS_KM : CITY_RADIUS_KM}
      pins={pin ? [{ id: 'shop', title: t('shop.pin.title'), point: pin }] : []}
      still={!onPick}
      onPick={onPick}
    />
  );
}

interface PinSheetProps {
  city: Point;
  saved: Point | null;
  onPick: (pin: Point) => void;
  onClose: () => void;
}

export function PinSheet({
  city,
  saved,
  onPick,
  onClose,
}: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState(saved);
  return (
    <Sheet
      title={t('shop.pin.onMap')}
      subtitle={t('shop.pin.tapHint')}
      scroll={false}
      dirty={pin !== saved}
      onClose={onClose}
      footer={
        <Button
          label={t('shop.pin.confirm')}
          disabled={!pin}
          onPress={() => pin && onPick(pin)}
        />
      }
    >
      <PinMap city={city} around={saved} pin={pin} onPick={setPin} />
    </Sheet>
  );
}
