import type { Appointment } from '@aprumo/domain/api/appointments';
import type { Home } from '@aprumo/domain/api/home';
import { firstName } from '@aprumo/domain/format/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { DayGroupItem } from '../../../components/day-group-item';
import { IconRow } from '../../../components/detail-rows';
import { QueryView } from '../../../components/query-view';
import { TabScreen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { useMe } from '../../../hooks/use-me';
import { useHome } from '../../../hooks/use-team';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { NoticeBell } from '../../notices/notice-bell';
import { useVisitSheet } from '../../visit/use-visit-sheet';
import { VisitRow } from '../../visit/visit-row';
import { InviteSheet } from '../team/invite-sheet';
import { Activity } from './activity';
import { Attention } from './attention';
import { DayFigures } from './day-figures';
import { QuickActions } from './quick-actions';
import { SetupSteps } from './setup-steps';

function NextVisits({
  home,
  onOpen,
}: {
  home: Home;
  onOpen: (visit: Appointment) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  return (
    <Section
      title={t('home.next')}
      action={{
        label: t('home.seeAgenda'),
        onPress: () => nav.go('Agenda', { date: today }),
      }}
    >
      {home.next.map((visit, index) => (
        <DayGroupItem
          key={visit.id}
          date={visit.date}
          previousDate={home.next[index - 1]?.date ?? today}
          today={today}
        >
          <VisitRow visit={visit} showBarber onPress={() => onOpen(visit)} />
        </DayGroupItem>
      ))}
      {home.next.length === 0 && (
        <Card>
          <IconRow icon="calendar" color="secondary">
            {t('home.nobodyNext')}
          </IconRow>
        </Card>
      )}
    </Section>
  );
}

export function OwnerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { shop } = useWorkplace();
  const name = firstName(useMe().data?.name ?? '');
  const homeQuery = useHome();
  const { openVisit, visitSheet } = useVisitSheet();
  const [inviting, setInviting] = useState(false);
  const openInvite = (): void => setInviting(true);
  return (
    <TabScreen
      title={name ? t('home.greeting', { name }) : t('home.greetingPlain')}
      subtitle={shop.name}
      actions={<NoticeBell />}
      onRefresh={homeQuery.refetch}
    >
      <QueryView query={homeQuery}>
        {(home) => {
          // Before its first visit, a new shop's figures are all zeros.
          const hasVisits = !home.setup.some(
            ({ step, done }) => step === 'visit' && !done,
          );
          return (
            <>
              {hasVisits && <DayFigures home={home} />}
              <Attention counts={home.attention} />
              {hasVisits && <NextVisits home={home} onOpen={openVisit} />}
              <SetupSteps steps={home.setup} onInvite={openInvite} />
              <QuickActions onInvite={openInvite} />
              <Activity events={home.activity} onOpen={openVisit} />
            </>
          );
        }}
      </QueryView>
      {visitSheet}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </TabScreen>
  );
}
