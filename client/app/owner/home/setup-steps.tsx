import type { Home, SetupStep } from '@aprumo/domain/api/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/icon';
import { ListRow, RowGroup } from '../../../components/list-row';
import { ProgressBar } from '../../../components/progress-bar';
import { Section } from '../../../components/section';
import { nav } from '../../navigation/nav';

/** What a new shop has yet to set up. */
export function SetupSteps({
  steps,
  onInvite,
}: {
  steps: Home['setup'];
  onInvite: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (steps.length === 0) return null;

  const rows: Record<SetupStep, { icon: IconName; onPress: () => void }> = {
    team: { icon: 'user-plus', onPress: onInvite },
    photos: { icon: 'camera', onPress: () => nav.go('ShopGallery') },
    pin: { icon: 'map-pin', onPress: () => nav.go('ShopAddress') },
    description: { icon: 'edit-3', onPress: () => nav.go('ShopDetails') },
    visit: { icon: 'plus', onPress: () => nav.go('Agenda', { walkIn: true }) },
  };
  const left = steps.filter((step) => !step.done);
  const done = steps.length - left.length;
  return (
    <Section
      title={t('home.setup.title')}
      hint={t('home.setup.progress', { done, total: steps.length })}
    >
      <ProgressBar label={t('home.setup.title')} value={done / steps.length} />
      <RowGroup>
        {left.map(({ step }) => (
          <ListRow key={step} title={t(`home.setup.${step}`)} {...rows[step]} />
        ))}
      </RowGroup>
    </Section>
  );
}
