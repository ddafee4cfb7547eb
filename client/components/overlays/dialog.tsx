import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, space } from '../../theme/tokens';
import { Button } from '../button';
import { Stack } from '../layout';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';
import type { OpenQuestion } from './store';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  accent,
  answer,
}: OpenQuestion): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const box = useRef<View>(null);
  useEffect(() => box.current?.focus(), []);
  useAnnouncement(title);
  return (
    <ScrollView
      style={styles.scrim}
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={box}
        tabIndex={-1}
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.box, { marginTop: top, marginBottom: bottom }]}
      >
        <Stack gap="sm">
          <Text variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text variant="lead">{message}</Text> : null}
        </Stack>
        <Stack gap="sm">
          <Button
            label={confirmLabel ?? t('common.confirm')}
            tone={danger ? 'danger' : accent}
            onPress={() => answer(true)}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('common.back')}
              variant="outline"
              tone="neutral"
              onPress={() => answer(false)}
            />
          )}
        </Stack>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  box: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: space.xl,
    padding: space.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
