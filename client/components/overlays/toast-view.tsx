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
import { useBottomInset } from '../use-keyboard';
import { useOverlays } from './store';

/** Clears a pinned button or the tab bar. */
const BOTTOM_OFFSET = 88;

interface ToastViewProps {
  /** `top` keeps the toast off the fields of an open sheet. */
  edge: 'top' | 'bottom';
}

export function ToastView({ edge }: ToastViewProps): ReactElement | null {
  const toast = useOverlays((state) => state.toast);
  const top = useSafeAreaInsets().top + space.md;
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
    <View style={[styles.container, edge === 'top' ? { top } : { bottom }]}>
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
