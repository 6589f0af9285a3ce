import { getItem, requireDefined, sumNumbers } from '../collections';
import type { Tee } from '../courses/tee';
import { COURSE_HANDICAP_DENOMINATOR, getCourseHandicapNumerator, roundFraction } from '../handicaps/course-handicap';
import { rankHoleHandicaps } from '../handicaps/stroke-allocation';
import { getGrossScores } from './ball';
import { getTee, type Gross, type Player, type PublicRound } from './round';

interface TeeLayout {
  /** In playing order, like `holeRanks`. */
  pars: number[];
  holeRanks: number[];
  totalPar: number;
}

/** A player's figures that are the same in every match of the round. */
export interface PlayerCard extends TeeLayout {
  player: Player;
  courseHandicap: number;
  courseHandicapNumerator: number;
  /** The entries of the player's own ball. */
  grossScores: Gross[];
}

function createTeeLayout(tee: Tee, holes: readonly number[]): TeeLayout {
  const pars = holes.map((hole) => getItem(tee.pars, hole - 1));
  const holeRanks = rankHoleHandicaps(holes.map((hole) => getItem(tee.holeHandicaps, hole - 1)));
  return { pars, holeRanks, totalPar: sumNumbers(pars) };
}

/** Returns the cards by player id. */
export function createPlayerCards(round: PublicRound): Map<string, PlayerCard> {
  const layoutsByTee = new Map<Tee, TeeLayout>();
  const cards = new Map<string, PlayerCard>();
  for (const player of round.players) {
    const tee = getTee(round, player.teeId);
    const layout = layoutsByTee.get(tee) ?? createTeeLayout(tee, round.holes);
    layoutsByTee.set(tee, layout);
    const courseHandicapNumerator = getCourseHandicapNumerator(player.handicapIndex, tee, round.holes.length);
    cards.set(player.id, {
      player,
      pars: layout.pars,
      holeRanks: layout.holeRanks,
      totalPar: layout.totalPar,
      courseHandicap: roundFraction(courseHandicapNumerator, COURSE_HANDICAP_DENOMINATOR),
      courseHandicapNumerator,
      grossScores: getGrossScores(round, player.id),
    });
  }
  return cards;
}

export function getPlayerCard(cards: ReadonlyMap<string, PlayerCard>, playerId: string): PlayerCard {
  return requireDefined(cards.get(playerId), 'the card of playerId');
}
