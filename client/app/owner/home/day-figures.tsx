import type { Home } from '@aprumo/domain/api/home';
import { addDays } from '@aprumo/domain/days';
import { formatCount, formatPercent } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../../components/figure-tile';
import { Grid } from '../../../components/layout';
import { nav } from '../../navigation/nav';

export function DayFigures({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { visits, completed, occupancyPct } = home.today;
  const openDay = (ahead: number): void =>
    nav.go('Agenda', { date: addDays(home.date, ahead) });
  return (
    <Grid>
      <FigureTile
        icon="calendar"
        label={t('home.today')}
        value={formatCount(visits)}
        hint={t('home.visits', { count: visits })}
        onPress={() => openDay(0)}
      />
      <FigureTile
        icon="pie-chart"
        tone="customer"
        label={t('home.occupancy')}
        value={occupancyPct === null ? '–' : formatPercent(occupancyPct)}
        hint={t(
          occupancyPct === null ? 'home.closedHint' : 'home.occupancyHint',
        )}
        onPress={() => nav.go('Team')}
      />
      <FigureTile
        icon="check"
        tone="completed"
        label={t('home.completed')}
        value={formatCount(completed)}
        hint={t('home.completedHint')}
        onPress={() => openDay(0)}
      />
      <FigureTile
        icon="sunrise"
        tone="warning"
        label={t('home.tomorrow')}
        value={formatCount(home.visitsTomorrow)}
        hint={t('home.visits', { count: home.visitsTomorrow })}
        onPress={() => openDay(1)}
      />
    </Grid>
  );
}
