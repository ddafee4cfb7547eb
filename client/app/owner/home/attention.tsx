import type { Home } from '@aprumo/domain/api/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { nav } from '../../navigation/nav';

const MATTERS = [
  { key: 'flaggedVisits', icon: 'alert-triangle', to: 'FlaggedVisits' },
  { key: 'openVisits', icon: 'clock', to: 'OpenVisits' },
  { key: 'expiredInvites', icon: 'mail', to: 'Team' },
  { key: 'pendingInvites', icon: 'send', to: 'Team' },
] as const;

export function Attention({
  counts,
}: {
  counts: Home['attention'];
}): ReactElement | null {
  const { t } = useTranslation();
  const matters = MATTERS.filter(({ key }) => counts[key] > 0);
  if (matters.length === 0 && !counts.noBarbers) return null;
  return (
    <Section title={t('home.attention.title')}>
      <RowGroup>
        {counts.noBarbers && (
          <ListRow
            icon="user-x"
            tone="danger"
            title={t('home.attention.noBarbers')}
            subtitle={t('home.attention.noBarbersHint')}
            onPress={() => nav.go('Team')}
          />
        )}
        {matters.map(({ key, icon, to }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="warning"
            title={t(`home.attention.${key}`, { count: counts[key] })}
            onPress={() => nav.go(to)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
