import { setupParts, type SetupPart } from '@aprumo/domain/shop-setup';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Row, Stack } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useConfirmDiscard } from '../../../components/use-confirm';
import { colors, palettes, radii, space } from '../../../theme/tokens';
import { nav } from '../../navigation/nav';
import { useLeaveGuard } from '../../navigation/use-leave-guard';

interface StepFrameProps {
  part: SetupPart;
  dirty?: boolean;
  /** Left out on the first step, where back leaves the wizard. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({
  part,
  dirty = false,
  onBack,
  footer,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const index = setupParts.indexOf(part);
  useLeaveGuard(dirty, onBack);

  async function goBack(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onBack?.();
  }

  function exitWizard(): void {
    nav.restart('customer');
    // With unsaved changes, the leave guard opens its dialog instead.
    if (!dirty) toast.success(t('wizard.draftSaved'));
  }

  return (
    <Screen
      title={t('wizard.title')}
      subtitle={t('wizard.step', {
        number: index + 1,
        total: setupParts.length,
      })}
      onBack={onBack && goBack}
      action={
        onBack && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('wizard.later')}
            onPress={exitWizard}
          />
        )
      }
      footer={footer}
      gap="gutter"
    >
      <Row gap="sm">
        {setupParts.map((stepPart, stepIndex) => (
          <View
            key={stepPart}
            style={[
              styles.dot,
              stepIndex <= index && styles.reached,
              stepIndex === index && styles.current,
            ]}
          />
        ))}
      </Row>
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {t(`wizard.${part}.title`)}
        </Text>
        <Text color="secondary">{t(`wizard.${part}.hint`)}</Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  reached: { backgroundColor: palettes.shop.main },
  current: { width: space.xl },
});
