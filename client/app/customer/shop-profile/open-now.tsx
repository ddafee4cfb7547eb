import { weekdayOf } from '@aprumo/domain/days';
import { formatShortDate, weekdayName } from '@aprumo/domain/format/days';
import type { OpenState } from '@aprumo/domain/schedule/hours';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text';

function nextChange(t: TFunction, { open, until }: OpenState): string | null {
  if (!until) return null;
  const { date, time, inDays } = until;
  if (open) return t('shopProfile.closesAt', { time });
  if (inDays === 0) return t('shopProfile.opensToday', { time });
  if (inDays === 1) return t('shopProfile.opensTomorrow', { time });
  const day = inDays < 7 ? weekdayName(weekdayOf(date)) : formatShortDate(date);
  return t('shopProfile.opensOn', { day, time });
}

interface OpenNowProps {
  state: OpenState;
  variant?: 'body' | 'caption';
}

export function OpenNow({ state, variant }: OpenNowProps): ReactElement {
  const { t } = useTranslation();
  const change = nextChange(t, state);
  return (
    <Text variant={variant}>
      <Text
        variant={variant}
        weight="semibold"
        color={state.open ? 'success' : 'warning'}
      >
        {t(state.open ? 'shopProfile.open' : 'shopProfile.closed')}
      </Text>
      {change && ` · ${change}`}
    </Text>
  );
}
