import type { ReactNode } from 'react';
import { BandTabs } from '../../ui/band-tabs';
import { memoByValue } from '../../ui/memo-by-value';

interface GroupTabsProps {
  groups: number[];
  selectedGroup: number;
  onSelect(group: number): void;
}

/** Renders nothing for a single playing group. */
export const GroupTabs = memoByValue(function GroupTabs({
  groups,
  selectedGroup,
  onSelect,
}: GroupTabsProps): ReactNode {
  if (groups.length < 2) return null;
  const tabs = groups.map((group) => ({ value: group, label: `Group ${group}` }));
  return <BandTabs label="Playing groups" tabs={tabs} value={selectedGroup} onChange={onSelect} />;
});
