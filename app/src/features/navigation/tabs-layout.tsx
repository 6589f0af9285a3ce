import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, MAX_CONTENT_WIDTH, SLANT, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'rounds', label: 'Rounds', icon: Flag },
  { name: 'events', label: 'Events', icon: Trophy },
  { name: 'friends', label: 'Friends', icon: Users },
  { name: 'profile', label: 'Profile', icon: CircleUser },
];

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.band },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  marker: { position: 'absolute', top: 0, width: 36, height: 4, backgroundColor: colors.accent, transform: SLANT },
}));

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'onBandMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isSelected && <View style={styles.marker} />}
              <Icon glyph={icon} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
