import { brazilianClocks } from '@aprumo/domain/brazilian-zones';
import type { DayHours } from '@aprumo/domain/schedule/hours';
import {
  openDayCount,
  usualWeek,
  wholeWeek,
} from '@aprumo/domain/schedule/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/banner';
import { CheckRow } from '../../../../components/choice-rows';
import { RowGroup } from '../../../../components/list-row';
import { Section } from '../../../../components/section';
import { WeekHoursEditor } from '../../../../components/week-hours-editor';
import type { FieldsProps, ShopChanges, ShopForm } from './shop-form';

interface Hours {
  hours: DayHours[];
}

/** `timezone` is set only once the owner picks another. */
interface HoursAndZone extends Hours, Pick<ShopChanges, 'timezone'> {
  utcOffsetMin?: number;
}

function HoursFields({ draft, change }: FieldsProps<Hours>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {openDayCount(draft.hours) === 0 && (
        <Banner tone="danger" message={t('shop.noOpenDay')} />
      )}
      <WeekHoursEditor
        value={draft.hours}
        onChange={(hours) => change({ hours })}
      />
    </>
  );
}

function HoursAndZoneFields(props: FieldsProps<HoursAndZone>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HoursFields {...props} />
      <Section title={t('shop.zone.title')} hint={t('shop.zone.hint')}>
        <RowGroup>
          {brazilianClocks.map(({ name, timezone, utcOffsetMin }) => (
            <CheckRow
              key={timezone}
              radio
              title={t('shop.zone.clock', { name })}
              subtitle={t('shop.zone.offset', { hours: -utcOffsetMin / 60 })}
              value={utcOffsetMin === props.draft.utcOffsetMin}
              onChange={(chosen) =>
                chosen && props.change({ timezone, utcOffsetMin })
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export const hoursForm: ShopForm<Hours> = {
  valuesOf: (shop) => ({
    hours: shop?.hours.length ? wholeWeek(shop.hours) : usualWeek,
  }),
  read: (value) =>
    openDayCount(value.hours) > 0
      ? { ok: true, value }
      : { ok: false, problems: { hours: { code: 'required' } } },
  Fields: HoursFields,
  paths: [],
};

export const hoursAndZoneForm: ShopForm<HoursAndZone> = {
  valuesOf: (shop) => ({
    ...hoursForm.valuesOf(shop),
    utcOffsetMin: shop?.utcOffsetMin,
  }),
  read: ({ utcOffsetMin, ...changes }) => hoursForm.read(changes),
  Fields: HoursAndZoneFields,
  paths: [],
};
