import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type Space } from '../theme/tokens';
import { BottomInset } from './bottom-inset';
import { FormScroll } from './form-scroll';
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
  /** A tab bar below already clears the home bar and the keyboard. */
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
  const column = !wide && frame.column;
  const body = [column, padded && frame.padded, { gap: space[gap] }];
  return (
    <View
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
        <FormScroll
          ref={scrollRef}
          refreshControl={refreshControl}

          contentContainerStyle={[frame.content, body]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[frame.fill, body]}>{children}</View>
      )}
      <View style={Boolean(footer) && frame.footer}>
        {footer ? (
          <View style={[frame.column, frame.footerContent]}>{footer}</View>
        ) : null}
        {!aboveTabs && <BottomInset />}
      </View>
    </View>
  );
}
