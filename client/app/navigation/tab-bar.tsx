import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomInset } from '../../components/bottom-inset';
import { Icon, type IconName } from '../../components/icon';
import { CountBubble } from '../../components/icon-button';
import { useHasOpenLayer } from '../../components/overlays/store';
import { frame } from '../../components/screen-styles';
import { Tap } from '../../components/tap';
import { Text } from '../../components/text';
import { useKeyboardOpen } from '../../components/use-keyboard';
import { space } from '../../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { routes, type RouteName, type Tab } from './routes';

const icons: Record<Tab, IconName> = {
  discover: 'search',
  appointments: 'calendar',
  notices: 'bell',
  account: 'user',
  home: 'home',
  agenda: 'calendar',
  team: 'users',
  finance: 'dollar-sign',
  more: 'menu',
  history: 'clock',
  commissions: 'percent',
};

interface TabBarProps extends BottomTabBarProps {
  counts?: Partial<Record<Tab, number>>;
}

/** Tabs take the width of their labels: "Agendamentos" is long. */
export function TabBar({
  state,
  navigation,
  counts,
}: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const hasOpenLayer = useHasOpenLayer();
  // Hiding the tabs leaves more height for search results above the keyboard.
  const isHidden = useKeyboardOpen() && !hasOpenLayer;
  return (
    <View style={frame.footer}>
      <View
        testID="tab-bar"
        role="tablist"
        style={[frame.column, styles.tabs, isHidden && styles.hidden]}
      >
        {state.routes.map(({ key, name, params }, index) => {
          const { tab = 'more' } = routes[name as RouteName];
          const label = t(`navigation.tabs.${tab}`);
          const count = counts?.[tab] ?? 0;
          const selected = index === state.index;
          const color = selected ? 'accent' : 'secondary';
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={t('common.withCount', { label, count })}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={icons[tab]} size={24} color={color} />
                <CountBubble count={count} />
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
      <BottomInset />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
  hidden: { display: 'none' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
  },
  icon: { paddingHorizontal: space.sm },
});
