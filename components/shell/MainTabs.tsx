import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, Text, Touch, type IconName } from '@/components/ui';
import { RADIUS, SPACE, themedStyles } from '@/lib/theme';

import { guardScreen } from './ScreenBoundary';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Caches', icon: 'cube-outline' },
  { route: 'map', label: 'Map', icon: 'map-outline' },
  { route: 'download', label: 'Download', icon: 'cloud-download-outline' },
  { route: 'settings', label: 'Settings', icon: 'options-outline' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      {TABS.map(({ route, label, icon }) => {
        const isActive = state.routes[state.index]?.name === route;
        const ink = isActive ? 'accentInk' : 'inkSoft';
        return (
          <Touch
            key={route}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={ink} />
            <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.25}>
              {label}
            </Text>
            <View style={[styles.mark, !isActive && styles.unseen]} />
          </Touch>
        );
      })}
    </View>
  );
}

export function MainTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACE.sm },
  mark: { width: 20, height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  unseen: { opacity: 0 },
}));
