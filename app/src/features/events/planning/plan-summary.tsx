import {
  findGroupIndex,
  findPlannedPlayerId,
  getPlannedPerson,
  getPlannedRoundTitle,
  getTeeTime,
  hasSides,
  joinNames,
} from '@golf/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../account/context';
import { formatDate, getTodayDate } from '../../../ui/format-date';
import { formatTime } from '../../../ui/format-time';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { RoundStatusTag } from '../../rounds/round-card';
import type { PlanProps } from '../event-gate';
import { getGameName } from '../event-text';

const styles = StyleSheet.create({ summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });

/** Returns the user's tee time and match, like "8:10 · You & Sam v Kit & Jo". */
function describeOwnGame({ event, plan }: PlanProps, userId: string): string {
  if (plan.groups.length === 0) return 'No matchups yet';
  const playerId = findPlannedPlayerId(event, plan, userId);
  if (playerId === undefined) return 'You’re not in this round';

  const listNames = (memberIds: string[]): string[] =>
    memberIds.filter((id) => id !== playerId).map((id) => getPlannedPerson(event, plan, id).name);
  const groupIndex = findGroupIndex(plan, playerId);
  const teeTime = getTeeTime(plan, groupIndex);
  const sides = plan.matchups
    .filter((matchup) => matchup.sides.flat().includes(playerId))
    .flatMap((matchup) => matchup.sides);
  const ownSide = hasSides(plan.format) ? sides.find((side) => side.includes(playerId)) : undefined;
  const lineup = ownSide
    ? `${joinNames(['You', ...listNames(ownSide)])} v ${joinNames(listNames(sides.filter((side) => !side.includes(playerId)).flat()))}`
    : joinNames(['You', ...listNames(plan.groups[groupIndex]?.memberIds ?? [])]);
  return teeTime === null ? lineup : `${formatTime(teeTime)} · ${lineup}`;
}

export function PlanStatusTag({ plan }: Pick<PlanProps, 'plan'>): ReactNode {
  if (plan.roundStatus !== null) return <RoundStatusTag status={plan.roundStatus} />;
  if (plan.isSkipped) return <Tag label="Skipped" />;
  return plan.date === getTodayDate() && <Tag label="Today" tone="sideB" />;
}

/** Opens the round's tee sheet. */
export function PlanSummary({ event, plan }: PlanProps): ReactNode {
  const { userId } = useAccount();
  const isOver = plan.isSkipped || plan.roundStatus === 'final';
  return (
    <Touchable role="link" onPress={() => router.push(`/event/${event.id}/plan/${plan.id}`)} style={styles.summary}>
      <Column gap="xxs" isFlexible>
        <Text variant="label" color="textMuted">
          {getPlannedRoundTitle(event, plan.id)} · {formatDate(plan.date)}
        </Text>
        <Text variant="title" color={plan.isSkipped ? 'textMuted' : 'text'}>
          {getGameName(plan)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {plan.courseName}
        </Text>
        {!isOver && <Text variant="caption">{describeOwnGame({ event, plan }, userId)}</Text>}
      </Column>
      <PlanStatusTag plan={plan} />
      <Icon glyph={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
}
