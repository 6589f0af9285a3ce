import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Choice } from './choice-group';
import { Text } from './text';
import { createThemedStyles, SLANT, SPACING } from './theme';
import { Touchable } from './touchable';

interface BandTabsProps<Value> {
  label: string;
  tabs: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.band },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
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

/** Tabs on a navy band. They share its width, and scroll when they don't fit. */
export function BandTabs<Value>({ label, tabs, value, onChange }: BandTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <Text variant="label" color={isSelected ? 'onBand' : 'onBandMuted'}>
                {tab.label}
              </Text>
              {isSelected && <View style={styles.marker} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
