import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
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

/** Clears a pinned button or the tab bar. */
const LIFT = 88;

export function ToastView(): ReactElement {
  const toast = useOverlays((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      toast.untilMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const failed = toast?.kind === 'error';
  return (
    // Mounted even while empty, so that it knows of a keyboard that is already open.
    <KeyboardAvoidingView behavior="padding" style={styles.place}>
      {toast && (
        <Row
          role={failed ? 'alert' : 'status'}
          style={[
            styles.toast,
            failed && styles.failed,
            { marginBottom: insets.bottom + LIFT },
          ]}
        >
          <Icon
            name={failed ? 'alert-circle' : 'check-circle'}
            color="inverse"
          />
          <Text weight="medium" color="inverse">
            {toast.text}
          </Text>
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: 0,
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
