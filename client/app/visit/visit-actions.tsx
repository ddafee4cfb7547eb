import type { Appointment } from '@aprumo/domain/api/appointments';
import type { VisitAction } from '@aprumo/domain/visit-actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/button';
import { Row } from '../../components/layout';
import { space } from '../../theme/tokens';
import type { StatusMoves } from './use-visit-status';

interface VisitActionsProps {
  visit: Appointment;
  status: StatusMoves;
  onMove: () => void;
  onReassign: () => void;
}

/** What the server allows on this visit now, other than completing it. */
export function VisitActions({
  visit,
  status,
  onMove,
  onReassign,
}: VisitActionsProps): ReactElement {
  const { t } = useTranslation();
  const buttons: [VisitAction, ButtonProps][] = [
    [
      'move',
      { label: t('visit.move.action'), icon: 'calendar', onPress: onMove },
    ],
    [
      'reassign',
      { label: t('visit.move.reassign'), icon: 'repeat', onPress: onReassign },
    ],
    [
      'no_show',
      {
        label: t('visit.noShow.action'),
        icon: 'user-x',
        tone: 'warning',
        onPress: status.markNoShow,
      },
    ],
    [
      'cancel',
      {
        label: t('visit.cancel.action'),
        icon: 'x-circle',
        tone: 'danger',
        onPress: status.cancel,
      },
    ],
    [
      'revert',
      {
        label: t('visit.revert.action'),
        icon: 'rotate-ccw',
        onPress: status.revert,
      },
    ],
  ];
  return (
    <Row gap="sm" align="stretch" wrap>
      {buttons
        .filter(([action]) => visit.actions.includes(action))
        .map(([action, button]) => (
          <Button
            key={action}
            variant="outline"
            small
            grow
            disabled={status.write.isPending}
            style={styles.half}
            {...button}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%', paddingHorizontal: space.xs },
});
