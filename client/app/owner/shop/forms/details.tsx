import { formatPhone } from '@aprumo/domain/format/phone';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/button';
import { Stack } from '../../../../components/layout';
import { TextField } from '../../../../components/text-field';
import { PhoneField } from '../../../../components/typed-fields';
import { useMe } from '../../../../hooks/use-me';
import type { FieldsProps, ShopForm } from './shop-form';

type Name = { name: string };
type Phone = { phone: string };
type Details = Name & Phone & { description: string };

function NameFields({
  draft,
  change,
  errorOf,
  onSubmit,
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
      autoFocus={Boolean(onSubmit)}
      onSubmitEditing={onSubmit}
    />
  );
}

function PhoneFields({
  draft,
  change,
  errorOf,
  onSubmit,
}: FieldsProps<Phone>): ReactElement {
  const { t } = useTranslation();
  return (
    <PhoneField
      label={t('shop.phone')}
      value={draft.phone}
      onChangeText={(phone) => change({ phone })}
      error={errorOf('phone')}
      autoFocus={Boolean(onSubmit)}
      onSubmitEditing={onSubmit}
    />
  );
}

/** The shop's phone is public, so the account's phone is suggested and never prefilled. */
function PhoneFieldsWithSuggestion(props: FieldsProps<Phone>): ReactElement {
  const { t } = useTranslation();
  const phone = formatPhone(useMe().data?.phone ?? '');
  return (
    <Stack>
      <PhoneFields {...props} />
      {phone !== '' && props.draft.phone === '' && (
        <Button
          label={t('shop.useOwnPhone', { phone })}
          variant="soft"
          small
          onPress={() => props.change({ phone })}
        />
      )}
    </Stack>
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
  Fields: PhoneFieldsWithSuggestion,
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
