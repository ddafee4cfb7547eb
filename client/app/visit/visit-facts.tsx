import type { VisitRecord } from '@aprumo/domain/api/agenda';
import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatPhone } from '@aprumo/domain/format/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Banner } from '../../components/banner';
import { IconRow } from '../../components/detail-rows';
import { Row, Stack } from '../../components/layout';
import { useWorkplace } from '../../hooks/use-workplace';
import { ContactButtons } from './contact-buttons';
import { visitLook } from './visit-look';

interface VisitFactsProps {
  visit: Appointment;
  earlier?: VisitRecord['earlier'];
}

const sourceIcons = {
  app: 'smartphone',
  link: 'link',
  manual: 'home',
} as const;

export function VisitFacts({ visit, earlier }: VisitFactsProps): ReactElement {
  const { t } = useTranslation();
  const { now } = useWorkplace();
  const { customerPhone: phone, source } = visit;
  return (
    <Stack>
      <Row gap="sm" wrap>
        <Badge {...visitLook(visit, now)} />
        {earlier && earlier.noShows > 0 && (
          <Badge
            label={t('visit.earlierNoShows', { count: earlier.noShows })}
            icon="user-x"
            tone="danger"
          />
        )}
        {earlier && earlier.completed > 0 && (
          <Badge
            label={t('visit.earlierVisits', { count: earlier.completed })}
            tone="neutral"
          />
        )}
      </Row>
      <Row gap="sm">
        <Stack gap="xs" grow>
          <IconRow icon="scissors">{visit.barberName}</IconRow>
          <IconRow icon={sourceIcons[source]}>
            {t(`visit.source.${source}`)}
          </IconRow>
          {phone ? <IconRow icon="phone">{formatPhone(phone)}</IconRow> : null}
        </Stack>
        {phone ? <ContactButtons phone={phone} /> : null}
      </Row>
      {visit.flag && (
        <Banner tone="warning" message={t(`visit.flag.${visit.flag}`)} />
      )}
      {visit.note ? (
        <Banner
          tone="warning"
          icon="message-square"
          title={t('visit.note')}
          message={visit.note}
        />
      ) : null}
    </Stack>
  );
}
