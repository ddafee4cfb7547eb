import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatDuration } from '@aprumo/domain/format/numbers';
import { limits } from '@aprumo/domain/limits';
import { wholeWeek } from '@aprumo/domain/schedule/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarberPhotoField } from '../../../components/barber-photo-field';
import { CheckRow, SwitchRow } from '../../../components/choice-rows';
import { FieldError } from '../../../components/field';
import { RowGroup } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { TextField } from '../../../components/text-field';
import { WeekHoursEditor } from '../../../components/week-hours-editor';
import { BarberSheet, type EditingBarber } from './barber-sheet';

type SettingSheetProps = EditingBarber & { shop: ShopProfile };

export function ProfileSheet(props: EditingBarber): ReactElement {
  const { t } = useTranslation();
  const { id, photo, displayName } = props.barber;
  return (
    <BarberSheet
      {...props}
      title={t('team.barber.profile')}
      initial={{ displayName }}
    >
      {(draft, change, fieldError) => (
        <>
          <BarberPhotoField barberId={id} photo={photo} />
          <TextField
            label={t('team.barber.name')}
            hint={t('team.barber.nameHint')}
            autoCapitalize="words"
            maxLength={limits.nameLength}
            value={draft.displayName}
            error={fieldError('displayName')}
            onChangeText={(typed) => change({ displayName: typed })}
          />
        </>
      )}
    </BarberSheet>
  );
}

export function ServicesSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services } = props.shop;
  return (
    <BarberSheet
      {...props}
      title={t('team.services.title')}
      initial={{ serviceIds: props.barber.serviceIds }}
    >
      {({ serviceIds }, change, fieldError) => {
        const selectedIds = serviceIds ?? services.map(({ id }) => id);
        return (
          <>
            <SwitchRow
              flush
              title={t('team.services.all')}
              subtitle={t('team.services.allHint')}
              value={!serviceIds}
              onChange={(all) =>
                change({ serviceIds: all ? null : selectedIds })
              }
            />
            {fieldError('serviceIds') ? (
              <FieldError error={t('team.services.chooseOne')} />
            ) : null}
            <RowGroup>
              {services.map(({ id, name, durationMin }) => (
                <CheckRow
                  key={id}
                  title={name}
                  subtitle={formatDuration(durationMin)}
                  value={selectedIds.includes(id)}
                  onChange={(isSelected) =>
                    change({
                      serviceIds: isSelected
                        ? [...selectedIds, id]
                        : selectedIds.filter((other) => other !== id),
                    })
                  }
                />
              ))}
            </RowGroup>
          </>
        );
      }}
    </BarberSheet>
  );
}

export function HoursSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { barber, shop } = props;
  const ownWeek = wholeWeek(barber.hours ?? shop.hours);
  return (
    <BarberSheet
      {...props}
      title={t('team.hours.title')}
      initial={{ hours: barber.hours }}
    >
      {({ hours }, change) => (
        <>
          <SwitchRow
            flush
            title={t('team.hours.shop')}
            subtitle={hours ? undefined : t('team.hours.shopHint')}
            value={!hours}
            onChange={(same) => change({ hours: same ? null : ownWeek })}
          />
          {hours && (
            <>
              <Text color="secondary">{t('team.hours.ownHint')}</Text>
              <WeekHoursEditor
                of="barber"
                value={hours}
                onChange={(week) => change({ hours: week })}
              />
            </>
          )}
        </>
      )}
    </BarberSheet>
  );
}
