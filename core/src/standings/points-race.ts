import { getItem } from '../collections';
import { rankWithdrawnLast } from '../formats/ranking';
import type { RankedResult } from '../formats/result';
import { STABLEFORD_RULES } from '../formats/stableford';
import type { MembersByPlayerId } from './outcomes';
import { createEmptyTally, type RoundTallies } from './tally';

interface StablefordCard {
  memberId: string;
  total: number;
  isWithdrawn: boolean;
}

/**
 * A member who is in several of `results` counts once, by the first. One who entered no hole is absent.
 * A live card is completed with net pars, so that it compares fairly with cards that are further on.
 */
function listCards(results: readonly RankedResult[], members: MembersByPlayerId): StablefordCard[] {
  const cards = new Map<string, StablefordCard>();
  for (const { standings, isFinal } of results) {
    for (const { playerIds, total, holeValues, holesPlayed, isWithdrawn } of standings) {
      const memberId = members.get(getItem(playerIds, 0))?.id;
      if (memberId === undefined || holesPlayed === 0 || cards.has(memberId)) continue;
      const holesLeft = isFinal || isWithdrawn ? 0 : holeValues.length - holesPlayed;
      cards.set(memberId, { memberId, total: total + holesLeft * STABLEFORD_RULES.getHoleValue(0), isWithdrawn });
    }
  }
  return [...cards.values()];
}

/** Ranks the members across a round's Stableford `results`. Tied members each get their shared rank's bonus. */
export function tallyStableford(
  results: readonly RankedResult[],
  members: MembersByPlayerId,
  bonuses: readonly number[],
): RoundTallies {
  const rankedCards = rankWithdrawnLast(listCards(results, members), (left, right) => right.total - left.total);
  return Object.fromEntries(
    rankedCards.map(({ memberId, total, rank }) => [
      memberId,
      { ...createEmptyTally(), points: total, bonus: bonuses[rank - 1] ?? 0, rank },
    ]),
  );
}
