import type { GolfEvent } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SLANT } from '../../ui/theme';
import { TEAM_FILLS } from './team-colors';

const styles = StyleSheet.create({ mark: { width: 6, height: 24, transform: SLANT } });

/** Returns undefined when the member has no team. */
export function findTeamFill(event: GolfEvent, memberId: string | undefined): string | undefined {
  const teamId = event.members.find(({ id }) => id === memberId)?.teamId;
  const team = event.teams.find(({ id }) => id === teamId);
  return team && TEAM_FILLS[team.color];
}

export function TeamMark({ event, memberId }: { event: GolfEvent; memberId: string }): ReactNode {
  const backgroundColor = findTeamFill(event, memberId);
  return backgroundColor !== undefined && <View style={[styles.mark, { backgroundColor }]} />;
}
