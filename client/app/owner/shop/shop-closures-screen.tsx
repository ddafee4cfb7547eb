import {
  formatLongDay,
  formatPeriod,
  formatRelativeDay,
} from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import {
  closedPeriods,
  type ClosedPeriod,
} from '@aprumo/domain/schedule/closures';
import type { Holiday } from '@aprumo/domain/api/closures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { ListRow, RowGroup } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { showErrorToast } from '../../../components/show-error-toast';
import { toast } from '../../../components/toast';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useScheduleWrite } from '../../../hooks/use-schedule-write';
import { useShopSetup } from '../../../hooks/use-shop-setup';
import { useWorkplace } from '../../../hooks/use-workplace';
import { FlaggedBanner } from '../team/flagged-banner';
import { ClosureSheet } from './closure-sheet';

function ClosedRow({ from, to, reason }: ClosedPeriod): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const reopen = useApiMutation('DELETE /shops/:shopId/closures', {
    onSuccess: () => toast.success(t('shop.closures.reopened')),
    onError: showErrorToast,
  });
  const days =
    from === to ? capitalize(formatLongDay(from)) : formatPeriod(from, to);
  return (
    <ListRow
      title={reason || t('hours.shop.closed')}
      subtitle={days}
      right={
        <Button
          label={t('shop.closures.reopen')}
          aria-label={t('shop.closures.reopenOn', { days })}
          variant="soft"
          small
          busy={reopen.isPending}
          onPress={() =>
            reopen.mutate({ params: { shopId }, query: { from, to } })
          }
        />
      }
    />
  );
}

function HolidayRow({ date, name }: Holiday): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const close = useScheduleWrite('POST /shops/:shopId/closures', {
    onSuccess: () => toast.success(t('shop.closures.saved')),
    onError: showErrorToast,
  });
  return (
    <ListRow
      title={name}
      subtitle={capitalize(formatRelativeDay(date, today))}
      right={
        <Button
          label={t('shop.closures.close')}
          aria-label={t('shop.closures.closeOn', { name })}
          variant="outline"
          tone="neutral"
          small
          busy={close.isPending}
          onPress={() =>
            close.mutate({
              params: { shopId },
              body: { from: date, to: date, reason: name },
            })
          }
        />
      }
    />
  );
}

export function ShopClosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const setup = useShopSetup(shopId);
  const holidays = useApiQuery('GET /shops/:shopId/holidays', {
    params: { shopId },
  });
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title={t('shop.closures.title')}
      onRefresh={() => Promise.all([setup.refetch(), holidays.refetch()])}
      footer={
        <Button
          label={t('shop.closures.add')}
          icon="plus"
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryView query={setup}>
        {({ closures }) => (
          <>
            <FlaggedBanner />
            <Section title={t('shop.closures.coming')}>
              {closures.length === 0 ? (
                <Banner
                  tone="neutral"
                  icon="calendar"
                  message={t('shop.closures.none')}
                />
              ) : (
                <RowGroup>
                  {closedPeriods(closures).map((period) => (
                    <ClosedRow key={period.from} {...period} />
                  ))}
                </RowGroup>
              )}
            </Section>
            <QueryView query={holidays}>
              {({ items }) =>
                items.length > 0 && (
                  <Section
                    title={t('shop.closures.holidays')}
                    hint={t('shop.closures.holidaysHint')}
                  >
                    <RowGroup>
                      {items.map((holiday) => (
                        <HolidayRow key={holiday.date} {...holiday} />
                      ))}
                    </RowGroup>
                  </Section>
                )
              }
            </QueryView>
          </>
        )}
      </QueryView>
      {adding && <ClosureSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
