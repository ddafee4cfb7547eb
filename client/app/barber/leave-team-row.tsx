import type { Workplace } from '@aprumo/domain/api/auth';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '../../components/list-row';
import { useLeaveTeam } from './use-leave-team';

export function LeaveTeamRow({ shop }: { shop: Workplace }): ReactElement {
  const { label, busy, onPress } = useLeaveTeam(shop);
  return (
    <RowGroup>
      <ListRow
        icon="user-minus"
        tone="danger"
        title={label}
        subtitle={shop.name}
        disabled={busy}
        onPress={onPress}
      />
    </RowGroup>
  );
}
