import type { EventMember } from '../events/event';
import type { EventSettings } from '../events/settings';
import type { Contest } from './contests';
import { createEmptyTally, roundEventPoints, type RoundTallies } from './tally';

export type MembersByPlayerId = ReadonlyMap<string, EventMember>;

/** By team id or member id: 1 for a win, 0 for a half and −1 for a loss. */
type Outcomes = Map<string, number>;

export function listTeamIds(playerIds: readonly string[], members: MembersByPlayerId): string[] {
  return [...new Set(playerIds.flatMap((playerId) => members.get(playerId)?.teamId ?? []))];
}

/** First alone is a win, and a shared first is a half. */
function getOutcome(isFirst: boolean, firstCount: number): number {
  if (!isFirst) return -1;
  return firstCount === 1 ? 1 : 0;
}

export function getMemberOutcomes({ entrants }: Contest, members: MembersByPlayerId): Outcomes {
  const firstCount = entrants.filter((entrant) => entrant.rank === 1).length;
  const outcomes: Outcomes = new Map();
  for (const { playerIds, rank } of entrants) {
    for (const member of playerIds.flatMap((playerId) => members.get(playerId) ?? []))
      outcomes.set(member.id, getOutcome(rank === 1, firstCount));
  }
  return outcomes;
}

/** Teams are compared by their best entrants. The result is empty within one team, or when a side mixes teams. */
export function getTeamOutcomes({ entrants }: Contest, members: MembersByPlayerId): Outcomes {
  const bestRanks = new Map<string, number>();
  for (const { playerIds, rank } of entrants) {
    const [teamId, ...otherTeamIds] = listTeamIds(playerIds, members);
    if (otherTeamIds.length > 0) return new Map();
    if (teamId !== undefined) bestRanks.set(teamId, Math.min(rank, bestRanks.get(teamId) ?? rank));
  }
  if (bestRanks.size < 2) return new Map();
  const topRank = Math.min(...bestRanks.values());
  const firstCount = [...bestRanks.values()].filter((rank) => rank === topRank).length;
  return new Map([...bestRanks].map(([teamId, rank]) => [teamId, getOutcome(rank === topRank, firstCount)]));
}

export function tallyOutcomes(contestOutcomes: readonly Outcomes[], { winPts, halvePts }: EventSettings): RoundTallies {
  const tallies: RoundTallies = {};
  for (const outcomes of contestOutcomes) {
    for (const [id, outcome] of outcomes) {
      const tally = (tallies[id] ??= createEmptyTally());
      if (outcome > 0) tally.wins++;
      else if (outcome === 0) tally.halves++;
      else tally.losses++;
      tally.points = roundEventPoints(tally.wins * winPts + tally.halves * halvePts);
    }
  }
  return tallies;
}
