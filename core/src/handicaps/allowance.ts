import { FORMATS, type Match } from '../rounds/match';

const SCRAMBLE_ALLOWANCES: Record<number, number[]> = { 2: [35, 15], 3: [30, 20, 10], 4: [25, 20, 15, 10] };
const TEAM_NASSAU_ALLOWANCE = 90;

/** Returns one percentage for each player of a ball, lowest course handicap first. */
export function getAllowances(match: Match, ballPlayerCount: number): number[] {
  const { allowancePct } = match;
  if (typeof allowancePct === 'number') return new Array<number>(ballPlayerCount).fill(allowancePct);
  if (allowancePct?.length === ballPlayerCount) return allowancePct;
  return getDefaultAllowances(match, ballPlayerCount);
}

export function getDefaultAllowances(match: Match, ballPlayerCount: number): number[] {
  const scrambleAllowances = match.format === 'scramble' ? SCRAMBLE_ALLOWANCES[ballPlayerCount] : undefined;
  if (scrambleAllowances) return scrambleAllowances;
  if (match.format === 'nassau' && match.sides.some((side) => side.length > 1)) return [TEAM_NASSAU_ALLOWANCE];
  return new Array<number>(ballPlayerCount).fill(FORMATS[match.format].allowancePct);
}
