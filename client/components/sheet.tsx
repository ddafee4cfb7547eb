import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Layer } from './layer';
import { Row, Stack } from './layout';
import { frame } from './screen-styles';
import { Text } from './text';
import { useConfirmDiscard } from './use-confirm';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Something typed would be lost, so closing asks first. */
  dirty?: boolean;
  footer?: ReactNode;
  /** False around a list or a map, which then fills a tall sheet unpadded. */
  scroll?: boolean;
  /** Keeps its full height while its content changes. */
  tall?: boolean;
  children: ReactNode;
}

function slide(
  shown: Animated.Value,
  toValue: 0 | 1,
): Animated.CompositeAnimation {
  return Animated.timing(shown, {
    toValue,
    duration: toValue ? 240 : 160,
    easing: Easing.bezier(0.2, 0, 0, 1),
    useNativeDriver: Platform.OS !== 'web',
  });
}

/** A form or a detail that slides up. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  scroll = true,
  tall = !scroll,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    slide(shown, 1).start();
    return () => shown.stopAnimation();
  }, [shown]);

  const close = async (): Promise<void> => {
    if (dirty && !(await confirmDiscard())) return;
    slide(shown, 0).start(({ finished }) => {
      if (!finished) return;
      onClose();
      // Comes back if its owner keeps it, to show an earlier step.
      slide(shown, 1).start();
    });
  };
  const translateY = shown.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <Layer label={title} onRequestClose={() => void close()}>
      <Animated.View style={[styles.scrim, { opacity: shown }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.place, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => void close()}
          style={styles.outside}
        />
        <Animated.View
          style={[
            frame.column,
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <Stack gap="none" grow>
              <Text
                variant="section"
                role="heading"
                aria-level={2}
                numberOfLines={2}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text color="secondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton
              icon="x"
              variant="plain"
              label={t('common.close')}
              onPress={close}
            />
          </Row>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={frame.fill}>{children}</View>
          )}
          {footer ? (
            <View style={[frame.footer, frame.footerContent]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  place: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  outside: {
    position: 'absolute',
    inset: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  tall: { flexGrow: 1 },
  header: {
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: space.lg, padding: space.gutter },
});
