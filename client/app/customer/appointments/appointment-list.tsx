import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout';
import { PagedList } from '../../../components/paged-list';
import { QueryView } from '../../../components/query-view';
import { Screen, TabScreen } from '../../../components/screen';
import { BackContext } from '../../../components/screen-context';
import { Segmented } from '../../../components/segmented';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import { useMyVisits, type VisitsTab } from '../../../hooks/use-my-visits';
import { useWaitingEntries } from '../../../hooks/use-waiting-list';
import { AppointmentCard, type CardLinks } from './appointment-card';
import { WaitingCard, type WaitingCardProps } from './waiting-card';

const TABS: VisitsTab[] = ['upcoming', 'past'];

interface AppointmentListProps
  extends CardLinks, Pick<WaitingCardProps, 'onOpenBooking'> {
  /** Lists one shop's visits alone. */
  shopId?: string;
  /** The visit just booked, which comes first so that it is in view. */
  highlightId?: string;
  onBook: () => void;
}

export function AppointmentList({
  shopId,
  highlightId,
  onBook,
  onOpenBooking,
  ...links
}: AppointmentListProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<VisitsTab>('upcoming');
  const list = useMyVisits(tab, { shopId });
  const waitingEntries = useWaitingEntries(shopId);
  const Frame = use(BackContext) ? Screen : TabScreen;

  const visits = list.data ?? [];
  const highlightedVisit =
    tab === 'upcoming' && visits.find(({ id }) => id === highlightId);
  const items: (AppointmentWithShop | WaitingEntry)[] = [
    ...(highlightedVisit ? [highlightedVisit] : []),
    ...visits.filter((visit) => visit !== highlightedVisit),
    ...(tab === 'upcoming' ? waitingEntries : []),
  ];
  const captions = highlightedVisit
    ? [t('appointments.justBooked'), t('appointments.others')]
    : [];

  return (
    <Frame
      title={t('appointments.title')}
      scroll={false}
      toolbar={
        <Segmented
          options={TABS.map((value) => ({
            value,
            label: t(`appointments.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <QueryView query={list} fill>
        {() => (
          <PagedList
            key={tab}
            items={items}
            {...list.paging}
            renderItem={(item, index) => (
              <Stack gap="sm">
                {captions[index] ? (
                  <Text variant="label" color="secondary">
                    {captions[index]}
                  </Text>
                ) : null}
                {'status' in item ? (
                  <AppointmentCard
                    visit={item}
                    highlighted={item === highlightedVisit}
                    {...links}
                  />
                ) : (
                  <WaitingCard entry={item} onOpenBooking={onOpenBooking} />
                )}
              </Stack>
            )}
            empty={
              <Empty
                icon="calendar"
                title={t(`appointments.empty.${tab}.title`)}
                message={t(`appointments.empty.${tab}.message`)}
                action={{ label: t('booking.title'), onPress: onBook }}
              />
            }
          />
        )}
      </QueryView>
    </Frame>
  );
}
