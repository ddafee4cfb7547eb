import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type Space } from '../theme/tokens';
import { BannerContext } from './screen-context';
import { frame } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

export interface BodyProps {
  children: ReactNode;
  /** False around a list or a map, which then fills the screen unpadded. */
  scroll?: boolean;
  padded?: boolean;
  gap?: Space;
  /** Uses the whole of a wide window instead of a centred column. */
  wide?: boolean;
  /** Stays under the title, such as a search field. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
}

interface ScreenFrameProps extends BodyProps {
  bar: ReactNode;
  /** A tab bar below already clears the home bar. */
  aboveTabs?: boolean;
}

export function ScreenFrame({
  bar,
  aboveTabs,
  children,
  scroll = true,
  padded = scroll,
  gap = padded ? 'xl' : 'none',
  wide,
  toolbar,
  footer,
  onRefresh,
  scrollRef,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = use(BannerContext);
  const refreshControl = useRefreshControl(onRefresh);
  const bottom = aboveTabs ? 0 : insets.bottom;
  const column = !wide && frame.column;
  const body = [column, padded && frame.padded, { gap: space[gap] }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that room is not needed twice.
      keyboardVerticalOffset={-bottom}
      style={[
        frame.page,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[frame.header, { paddingTop: insets.top }]}>
        <View style={column}>
          {bar}
          {toolbar ? <View style={frame.toolbar}>{toolbar}</View> : null}
        </View>
      </View>
      {banner}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[frame.content, body]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[frame.fill, body]}>{children}</View>
      )}
      <View
        style={[Boolean(footer) && frame.footer, { paddingBottom: bottom }]}
      >
        {footer ? (
          <View style={[frame.column, frame.footerContent]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
