import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '../../components/use-confirm';

/**
 * Asks before a screen with unsaved work is left, by any way out. With
 * `stepBack`, going back calls that instead of leaving.
 */
export function useLeaveGuard(dirty: boolean, stepBack?: () => void): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(
    dirty || stepBack !== undefined,
    async ({ data: { action } }) => {
      if (dirty && !(await confirmDiscard())) return;
      if (stepBack && ['GO_BACK', 'POP'].includes(action.type)) stepBack();
      else navigation.dispatch(action);
    },
  );
}
