import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row } from '../../ui/layout';
import { memoByValue } from '../../ui/memo-by-value';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface GroupTabsProps {
  groups: number[];
  selectedGroup: number;
  onSelect(group: number): void;
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.band },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 3,
    borderBottomColor: colors.band,
  },
  selected: { borderBottomColor: colors.accent },
}));

/** Renders nothing for a single playing group. */
export const GroupTabs = memoByValue(function GroupTabs({
  groups,
  selectedGroup,
  onSelect,
}: GroupTabsProps): ReactNode {
  const styles = useStyles();
  if (groups.length < 2) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row gap="xxs" role="tablist" aria-label="Playing groups">
        {groups.map((group) => (
          <Touchable
            key={group}
            role="tab"
            aria-selected={group === selectedGroup}
            onPress={() => onSelect(group)}
            style={[styles.tab, group === selectedGroup && styles.selected]}
          >
            <Text variant="label" color={group === selectedGroup ? 'onBand' : 'onBandMuted'}>
              Group {group}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
});
