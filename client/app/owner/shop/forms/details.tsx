import { formatPhone } from '@aprumo/domain/format/phone';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../../components/layout';
import { TextField } from '../../../../components/text-field';
import { PhoneField } from '../../../../components/typed-fields';
import type { FieldsProps, ShopForm } from './shop-form';

type Name = { name: string };
type Phone = { phone: string };
type Details = Name & Phone & { description: string };

function NameFields({
  draft,
  change,
  errorOf,
}: FieldsProps<Name>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('shop.name')}
      placeholder={t('shop.nameExample')}
      icon="scissors"
      value={draft.name}
      onChangeText={(name) => change({ name })}
      error={errorOf('name')}
      maxLength={limits.nameLength}
      autoCapitalize="words"
    />
  );
}

function PhoneFields({
  draft,
  change,
  errorOf,
}: FieldsProps<Phone>): ReactElement {
  const { t } = useTranslation();
  return (
    <PhoneField
      label={t('shop.phone')}
      value={draft.phone}
      onChangeText={(phone) => change({ phone })}
      error={errorOf('phone')}
    />
  );
}

function DetailsFields(props: FieldsProps<Details>): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <NameFields {...props} />
      <PhoneFields {...props} />
      <TextField
        label={t('shop.description')}
        hint={t('shop.descriptionHint')}
        value={props.draft.description}
        onChangeText={(description) => props.change({ description })}
        error={props.errorOf('description')}
        optional
        multiline
        numberOfLines={6}
      />
    </Stack>
  );
}

export const nameForm: ShopForm<Name> = {
  valuesOf: (shop) => ({ name: shop?.name ?? '' }),
  read: (value) => ({ ok: true, value }),
  Fields: NameFields,
  paths: ['name'],
};

export const phoneForm: ShopForm<Phone> = {
  valuesOf: (shop) => ({ phone: formatPhone(shop?.phone ?? '') }),
  read: (value) => ({ ok: true, value }),
  Fields: PhoneFields,
  paths: ['phone'],
};

export const detailsForm: ShopForm<Details> = {
  valuesOf: (shop) => ({
    ...nameForm.valuesOf(shop),
    ...phoneForm.valuesOf(shop),
    description: shop?.description ?? '',
  }),
  read: (value) => ({ ok: true, value }),
  Fields: DetailsFields,
  paths: ['name', 'phone', 'description'],
};
