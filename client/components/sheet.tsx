import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { FormScroll } from './form-scroll';
import { IconButton } from './icon-button';
import { CanFocusContext } from './input';
import { Layer } from './layer';
import { Row, Stack } from './layout';
import { getAnimationDuration } from './reduced-motion';
import { frame } from './screen-styles';
import { Text } from './text';
import { useConfirmDiscard } from './use-confirm';
import { isKeyboardOpen, useBottomInset } from './use-keyboard';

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

function createSlideAnimation(
  progress: Animated.Value,
  toValue: 0 | 1,
): Animated.CompositeAnimation {
  return Animated.timing(progress, {
    toValue,
    duration: getAnimationDuration(toValue ? 240 : 160),
    easing: Easing.bezier(0.2, 0, 0, 1),
    useNativeDriver: Platform.OS !== 'web',
  });
}

function SheetPanel({
  title,
  subtitle,
  footer,
  scroll = true,
  tall = !scroll,
  children,
  progress,
  onRequestClose,
}: SheetProps & {
  progress: Animated.Value;
  onRequestClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { height } = useWindowDimensions();
  // Android opens no keyboard for a field that is focused as its modal appears.
  const [canFocus, setCanFocus] = useState(Platform.OS !== 'android');
  useEffect(() => {
    createSlideAnimation(progress, 1).start(() => setCanFocus(true));
    return () => progress.stopAnimation();
  }, [progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <View style={[styles.container, { paddingTop: top + space.xl }]}>
      <Animated.View style={[styles.scrim, { opacity: progress }]} />
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={() =>
          isKeyboardOpen() ? Keyboard.dismiss() : onRequestClose()
        }
        style={styles.backdrop}
      />
      <Animated.View
        testID="sheet"
        style={[
          frame.column,
          styles.sheet,
          tall && styles.tall,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <Stack gap="none" grow style={styles.titles}>
            <Text
              variant="section"
              role="heading"
              aria-level={2}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                color="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          <IconButton
            icon="x"
            variant="plain"
            label={t('common.close')}
            onPress={onRequestClose}
          />
        </Row>
        <CanFocusContext value={canFocus}>
          {scroll ? (
            <FormScroll
              style={!tall && styles.fitContent}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScroll>
          ) : (
            <View style={frame.fill}>{children}</View>
          )}
        </CanFocusContext>
        {footer ? (
          <View style={[frame.footer, frame.footerContent]}>{footer}</View>
        ) : null}
      </Animated.View>
    </View>
  );
}

/** A form or a detail that slides up. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, dirty, onClose } = props;
  const confirmDiscard = useConfirmDiscard();
  const [progress] = useState(() => new Animated.Value(0));

  async function requestClose(): Promise<void> {
    if (dirty && !(await confirmDiscard())) return;
    Keyboard.dismiss();
    createSlideAnimation(progress, 0).start(({ finished }) => {
      if (!finished) return;
      onClose();
      // Slides back in if `onClose` keeps it mounted to show an earlier step.
      createSlideAnimation(progress, 1).start();
    });
  }

  return (
    <Layer label={title} onRequestClose={requestClose}>
      <SheetPanel
        {...props}
        progress={progress}
        onRequestClose={requestClose}
      />
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: {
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
  // Under Yoga, a ScrollView's default `flexGrow: 1` stretches the sheet to full height.
  fitContent: { flexGrow: 0 },
  header: {
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.gutter },
});
