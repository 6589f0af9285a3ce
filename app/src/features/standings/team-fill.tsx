import type { TeamColor } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES, SLANT } from '../../ui/theme';
import { TEAM_FILLS } from '../events/team-colors';

/** The fill behind `onSide` text. `color` is null for someone without a team. */
export function getTeamFill(color: TeamColor | null): string {
  return color === null ? PALETTES.dark.level : TEAM_FILLS[color];
}

/** Fills its parent with a slanted background in a team's colour. */
export function TeamFill({ color }: { color: TeamColor | null }): ReactNode {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: getTeamFill(color), transform: SLANT }]} />;
}
