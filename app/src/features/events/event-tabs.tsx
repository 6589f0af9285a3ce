import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, SLANT, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const EVENT_TABS = ['Standings', 'Schedule', 'People', 'Expenses'] as const;

export type EventTab = (typeof EVENT_TABS)[number];

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, backgroundColor: colors.band },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  marker: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.sm,
    right: SPACING.sm,
    height: 4,
    backgroundColor: colors.accent,
    transform: SLANT,
  },
}));

export function EventTabs({
  selectedTab,
  onSelect,
}: {
  selectedTab: EventTab;
  onSelect(tab: EventTab): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Event" style={styles.bar}>
      {EVENT_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={styles.tab}
        >
          <Text variant="label" color={tab === selectedTab ? 'onBand' : 'onBandMuted'} maxFontSizeMultiplier={1.25}>
            {tab}
          </Text>
          {tab === selectedTab && <View style={styles.marker} />}
        </Touchable>
      ))}
    </View>
  );
}
