import type { City, ShopProfile } from '@aprumo/domain/api/shops';
import type { Point } from '@aprumo/domain/geo';
import { limits } from '@aprumo/domain/limits';
import { readForm } from '@aprumo/domain/typed/form';
import { accepted, refused } from '@aprumo/domain/typed/parsed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CityField } from '../../../../components/city-field';
import { Stack } from '../../../../components/layout';
import { TextField } from '../../../../components/text-field';
import { PinField } from './pin-field';
import type { FieldsProps, ShopForm } from './shop-form';

interface Address {
  city: City | null;
  address: string;
  district: string;
  pin: Point | null;
  pinCityId?: number;
}

/** A pin counts only for the city in which it was set. */
const pinOf = ({ pin, pinCityId, city }: Address): Point | null =>
  pinCityId === city?.id ? pin : null;

function AddressFields({
  draft,
  change,
  errorOf,
}: FieldsProps<Address>): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <CityField
        value={draft.city}
        onChange={(city) => change({ city })}
        error={!draft.city && errorOf('cityId') ? t('city.choose') : undefined}
      />
      <TextField
        label={t('shop.address')}
        placeholder={t('shop.addressExample')}
        icon="map-pin"
        value={draft.address}
        onChangeText={(address) => change({ address })}
        error={errorOf('address')}
        maxLength={limits.addressLength}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField
        label={t('shop.district')}
        value={draft.district}
        onChangeText={(district) => change({ district })}
        error={errorOf('district')}
        maxLength={limits.nameLength}
        autoCapitalize="words"
        optional
      />
      {draft.city && (
        <PinField
          city={draft.city}
          value={pinOf(draft)}
          onChange={(pin) => change({ pin, pinCityId: draft.city?.id })}
          error={(errorOf('lat') ?? errorOf('lng')) && t('shop.pin.abroad')}
        />
      )}
    </Stack>
  );
}

function savedPin({ pinExact, lat, lng }: ShopProfile): Point | null {
  return pinExact && lat !== null && lng !== null ? { lat, lng } : null;
}

export const addressForm: ShopForm<Address> = {
  valuesOf: (shop) => ({
    city: shop?.city ?? null,
    address: shop?.address ?? '',
    district: shop?.district ?? '',
    pin: shop ? savedPin(shop) : null,
    pinCityId: shop?.city?.id,
  }),
  read: (values) =>
    readForm((field) => ({
      cityId: field(
        'cityId',
        values.city ? accepted(values.city.id) : refused('required'),
      ),
      address: values.address,
      district: values.district,
      ...pinOf(values),
    })),
  Fields: AddressFields,
  paths: ['address', 'district', 'lat', 'lng'],
};
