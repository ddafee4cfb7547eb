import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  palettes,
  radii,
  shadows,
  sizes,
  space,
} from '../../theme/tokens';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useOverlays } from './store';

const SHOWN_MS = { success: 3500, error: 6000 };

/** At the top, where neither the keyboard nor the main action is. */
export function ToastView(): ReactElement | null {
  const toast = useOverlays((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      SHOWN_MS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.kind === 'error';
  return (
    <View style={[styles.place, { top: insets.top + space.sm }]}>
      <Row
        role={failed ? 'alert' : 'status'}
        style={[styles.toast, failed && styles.failed]}
      >
        <Icon name={failed ? 'alert-circle' : 'check-circle'} color="inverse" />
        <Text weight="medium" color="inverse">
          {toast.text}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.heading,
    boxShadow: shadows.raised,
  },
  failed: { backgroundColor: palettes.danger.main },
});
