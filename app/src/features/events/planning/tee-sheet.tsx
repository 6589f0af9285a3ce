import {
  getTeeTime,
  hasSides,
  isSamePerson,
  listCurrentMembers,
  listPlayingMemberIds,
  type EventMember,
  type PlannedGroup,
} from '@golf/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../ui/format-time';
import { Icon } from '../../../ui/icon';
import { Column, Panel } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import type { PlanProps } from '../event-gate';
import { MatchupCard, type TeeSheetActions } from './matchup-card';
import { PlannedPlayerRow } from './planned-player-row';
import { TeeSheetCell } from './tee-sheet-cell';

interface TeeSheetProps extends PlanProps {
  /** Omit for a read-only sheet. */
  actions?: TeeSheetActions;
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

function GroupPanel({
  group,
  groupIndex,
  ...props
}: TeeSheetProps & { group: PlannedGroup; groupIndex: number }): ReactNode {
  const styles = useStyles();
  const { event, plan, actions } = props;
  const teeTime = getTeeTime(plan, groupIndex);
  const groupName = `Group ${groupIndex + 1}`;
  const allMatchups = plan.matchups.filter(({ sides }) => sides.length === 2);
  // A match that spans groups is shown once, under the group of its first player.
  const matchups = allMatchups.filter(({ sides }) => group.memberIds.some((id) => id === sides[0]?.[0]));
  const shownIds = matchups.flatMap(({ sides }) => sides.flat());
  const isUnmatched = (memberId: string): boolean =>
    !plan.matchups.some(({ sides }) => sides.flat().includes(memberId));
  if (group.memberIds.length === 0) return null;
  return (
    <Panel role="group" aria-label={groupName}>
      <TeeSheetCell
        label={
          teeTime === null ? `${groupName}: set a tee time` : `${groupName} ${formatTime(teeTime)}: change the tee time`
        }
        style={styles.header}
        onPress={actions && (() => actions.onSelectGroup(groupIndex))}
      >
        <Column isFlexible>
          <Text variant="label" color="textMuted">
            {groupName}
          </Text>
        </Column>
        {actions && <Icon glyph={Clock} color="textMuted" size={18} />}
        {teeTime !== null && <Text variant="title">{formatTime(teeTime)}</Text>}
      </TeeSheetCell>
      {matchups.map((matchup) => (
        <MatchupCard key={matchup.id} {...props} matchup={matchup} groupIndex={groupIndex} />
      ))}
      {group.memberIds
        .filter((memberId) => !shownIds.includes(memberId))
        .map((memberId) => (
          <PlannedPlayerRow
            key={memberId}
            event={event}
            plan={plan}
            memberId={memberId}
            note={isUnmatched(memberId) ? 'No match' : undefined}
            onSelect={actions?.onSelectPlayer}
          />
        ))}
    </Panel>
  );
}

export function TeeSheet(props: TeeSheetProps): ReactNode {
  const { event, plan, actions } = props;
  const playingIds = listPlayingMemberIds(plan);
  const ungroupedMembers = listCurrentMembers(event).filter((member) => !playingIds.includes(member.id));
  const describeUngroupedMember = (member: EventMember): string | undefined => {
    if (plan.absentMemberIds.includes(member.id)) return 'Can’t play';
    if (plan.substitutes.some((substitute) => isSamePerson(substitute, member))) return 'Playing as a substitute';
    if (event.scoringMode === 'teamMatch' && member.teamId === null) return 'Not on a team';
    return plan.groups.length > 0 ? 'Bye' : undefined;
  };
  return (
    <>
      {plan.groups.length > 0 && (
        <Section title="Tee sheet">
          {actions && (
            <Text variant="caption" color="textMuted">
              Tap a player{hasSides(plan.format) && ', a match’s “v”'} or a tee time to change it.
            </Text>
          )}
          {plan.groups.map((group, groupIndex) => (
            <GroupPanel key={groupIndex} {...props} group={group} groupIndex={groupIndex} />
          ))}
        </Section>
      )}
      {ungroupedMembers.length > 0 && (
        <Section title={plan.groups.length > 0 ? 'Not playing' : 'Players'}>
          <Panel>
            {ungroupedMembers.map((member) => (
              <PlannedPlayerRow
                key={member.id}
                event={event}
                plan={plan}
                memberId={member.id}
                note={describeUngroupedMember(member)}
                onSelect={actions?.onSelectPlayer}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
