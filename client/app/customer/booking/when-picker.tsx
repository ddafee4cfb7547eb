import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { IconRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Section } from '../../../components/section';
import { wordError } from '../../../locales/wording';
import { appendZoneName } from '../appointments/visit-words';
import { DayStrip } from './day-strip';
import { NoRoomCard } from './no-room-card';
import { TimeGrid } from './time-grid';
import type { BookingChoice } from './use-booking-choice';

interface WhenPickerProps {
  shop: ShopProfile;
  choice: BookingChoice;
  hasServices: boolean;
  heldStart?: string;
  fullDayOffer?: ReactNode;
}

/** All 30 days arrive in one reply, so changing day waits for nothing. */
export function WhenPicker({
  shop,
  choice,
  hasServices,
  heldStart,
  fullDayOffer,
}: WhenPickerProps): ReactElement {
  const { t } = useTranslation();
  const { availability, day } = choice;
  // Against a rule, such as too long a visit: trying again would not help.
  const refused = availability.error?.status === 422;
  return (
    <Section
      title={t('booking.when.title')}
      hint={
        day &&
        appendZoneName(
          capitalize(formatRelativeDay(day.date, shop.today)),
          day.utcOffsetMin,
        )
      }
    >
      {refused && (
        <Banner tone="warning" message={wordError(availability.error)} />
      )}
      {hasServices && !refused && (
        <QueryView query={availability}>
          {({ days }) =>
            day && (
              <Stack aria-busy={availability.isPlaceholderData}>
                <DayStrip
                  shop={shop}
                  days={days}
                  value={day}
                  onChange={choice.chooseDay}
                />
                <TimeGrid
                  day={day}
                  value={choice.slot?.time}
                  heldStart={heldStart}
                  onChange={choice.chooseTime}
                />
                <NoRoomCard shop={shop} days={days} day={day} choice={choice}>
                  {day.state === 'full' && fullDayOffer}
                </NoRoomCard>
              </Stack>
            )
          }
        </QueryView>
      )}
      {!hasServices && (
        <IconRow icon="clock" color="secondary">
          {t('booking.when.needsService')}
        </IconRow>
      )}
    </Section>
  );
}
