import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useBottomInset } from '../use-keyboard';
import { useOverlays } from './store';

/** Clears a pinned button or the tab bar. */
const BOTTOM_OFFSET = 88;

export function ToastView(): ReactElement | null {
  const toast = useOverlays((state) => state.toast);
  const bottom = useBottomInset() + BOTTOM_OFFSET;
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      toast.untilMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.kind === 'error';
  return (
    <View style={[styles.container, { bottom }]}>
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
  container: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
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
