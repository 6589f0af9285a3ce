import { getItem } from '../collections';
import { rankRows } from '../formats/ranking';
import type { RankedResult } from '../formats/result';
import type { MembersByPlayerId } from './outcomes';
import { createEmptyTally, type RoundTallies } from './tally';

interface StablefordCard {
  memberId: string;
  total: number;
  isWithdrawn: boolean;
}

/** A member who is in several of `results` counts once, by the first. One who entered no hole is absent. */
function listCards(results: readonly RankedResult[], members: MembersByPlayerId): StablefordCard[] {
  const cards = new Map<string, StablefordCard>();
  for (const { playerIds, total, holesPlayed, isWithdrawn } of results.flatMap((result) => result.standings)) {
    const memberId = members.get(getItem(playerIds, 0))?.id;
    if (memberId !== undefined && holesPlayed > 0 && !cards.has(memberId))
      cards.set(memberId, { memberId, total, isWithdrawn });
  }
  return [...cards.values()];
}

/** Ranks the members across a round's Stableford `results`. Tied members each get their shared rank's bonus. */
export function tallyStableford(
  results: readonly RankedResult[],
  members: MembersByPlayerId,
  bonuses: readonly number[],
): RoundTallies {
  const rankedCards = rankRows(listCards(results, members), (left, right) =>
    left.isWithdrawn || right.isWithdrawn
      ? Number(left.isWithdrawn) - Number(right.isWithdrawn)
      : right.total - left.total,
  );
  return Object.fromEntries(
    rankedCards.map(({ memberId, total, rank }) => [
      memberId,
      { ...createEmptyTally(), points: total, bonus: bonuses[rank - 1] ?? 0, rank },
    ]),
  );
}
