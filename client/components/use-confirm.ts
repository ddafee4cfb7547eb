import { use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AccentContext } from '../theme/accent';
import { useOverlays, type Question } from './overlays/store';

/** Asks in the app's own dialog, and resolves to whether the user confirmed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const accent = use(AccentContext);
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          useOverlays.setState({ question: null });
          resolve(confirmed);
        };
        Keyboard.dismiss();
        useOverlays.getState().question?.answer(false);
        useOverlays.setState({ question: { ...question, accent, answer } });
      }),
    [accent],
  );
}

/** Asks before dropping what was typed. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
}
