import type { PastWalkIn } from '@aprumo/domain/api/agenda';
import { formatDate } from '@aprumo/domain/format/days';
import { formatPhone } from '@aprumo/domain/format/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components/list-row';
import { useApiQuery } from '../../hooks/use-api-query';
import { useSettled } from '../../hooks/use-settled';
import { useWorkplace } from '../../hooks/use-workplace';

interface WalkInSuggestionsProps {
  typed: string;
  onPick: (person: PastWalkIn) => void;
}

const MIN_QUERY_LENGTH = 2;
/** More rows would push the services off a small screen. */
const MAX_SUGGESTIONS = 3;

export function WalkInSuggestions({
  typed,
  onPick,
}: WalkInSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const q = useSettled(typed.trim());
  const enabled = q.length >= MIN_QUERY_LENGTH;
  const { data } = useApiQuery(
    'GET /shops/:shopId/walk-ins',
    { params: { shopId }, query: { q } },
    { enabled, keepPrevious: true },
  );
  if (!enabled || !data?.items.length) return null;
  return (
    <RowGroup>
      {data.items.slice(0, MAX_SUGGESTIONS).map((person) => (
        <ListRow
          key={`${person.name}${person.phone}`}
          icon="user"
          title={person.name}
          subtitle={
            person.phone
              ? formatPhone(person.phone)
              : t('agenda.walkIn.lastVisit', {
                  date: formatDate(person.lastDate),
                })
          }
          chevron={false}
          onPress={() => onPick(person)}
        />
      ))}
    </RowGroup>
  );
}
