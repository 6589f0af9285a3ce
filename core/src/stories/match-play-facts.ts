import { getItem } from '../collections';
import { countBetHoles, getOverallBet } from '../formats/bets';
import type { Bet, MatchPlayResult } from '../formats/result';
import { getSideBalls, type ScoredBall } from '../formats/scored-ball';
import { MARGIN_SCALES } from '../rivalries/margins';
import type { PublicRound } from '../rounds/round';
import { listWinChances } from '../win-chance/bet-chance';
import { createSubject, type Subject } from './narrator';

export const COMEBACK_DEFICIT = 2;

export interface StorySide extends Subject {
  balls: ScoredBall[];
}

export type MatchPlayPlot =
  'void' | 'conceded' | 'settled' | 'halved' | 'comeback' | 'rout' | 'lastHole' | 'neverBehind' | 'ordinary';

/** The overall bet from the viewpoint of the protagonist, to whom every lead and chance here belongs. */
export interface MatchPlayFacts {
  plot: MatchPlayPlot;
  /** The winner; without one, the leader of a void match, or else the side that was behind last. */
  protagonist: StorySide;
  opponent: StorySide;
  bet: Bet;
  holesPlayed: number;
  /** The lead after each number of holes, starting with 0 on the first tee. */
  leads: number[];
  /** The win chance, parallel to `leads`. */
  chances: number[];
  finalLead: number;
  largestDeficit: number;
  leadChangeCount: number;
}

function listLeads(holeOutcomes: readonly number[]): number[] {
  const leads = [0];
  holeOutcomes.forEach((outcome, holeIndex) => leads.push(getItem(leads, holeIndex) + outcome));
  return leads;
}

/** Counts the times that the lead passed from one side to the other. */
function countLeadChanges(leads: readonly number[]): number {
  const signs = leads.filter((lead) => lead !== 0).map(Math.sign);
  return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

function getPlot(round: PublicRound, result: MatchPlayResult, bet: Bet, largestDeficit: number): MatchPlayPlot {
  if (result.isVoid) return 'void';
  if (!bet.isDecided) return result.concession ? 'conceded' : 'settled';
  if (bet.lead === 0) return 'halved';
  if (largestDeficit >= COMEBACK_DEFICIT) return 'comeback';
  if (bet.holesLeft === 0) return 'lastHole';
  if (Math.abs(bet.lead) >= MARGIN_SCALES.matchPlay.routMargin - Number(round.holes.length === 9)) return 'rout';
  return largestDeficit === 0 ? 'neverBehind' : 'ordinary';
}

export function getMatchPlayFacts(round: PublicRound, result: MatchPlayResult): MatchPlayFacts {
  const bet = getOverallBet(result.bets);
  const holesPlayed = countBetHoles(bet);
  const firstSideLeads = listLeads(result.holeOutcomes.slice(0, holesPlayed));
  const lastNonZeroLead = firstSideLeads.filter((lead) => lead !== 0).pop() ?? -1;
  const isFirstSide = (bet.payout || bet.lead || -lastNonZeroLead) > 0;
  const createSide = (sideIndex: number): StorySide => {
    const playerIds = getItem(result.match.sides, sideIndex);
    return { ...createSubject(round, playerIds), balls: getSideBalls(result.balls, playerIds) };
  };

  const leads = firstSideLeads.map((lead) => (isFirstSide ? lead : 0 - lead));
  const largestDeficit = 0 - Math.min(...leads);
  return {
    plot: getPlot(round, result, bet, largestDeficit),
    protagonist: createSide(isFirstSide ? 0 : 1),
    opponent: createSide(isFirstSide ? 1 : 0),
    bet,
    holesPlayed,
    leads,
    chances: listWinChances(round, result).map((chance) => (isFirstSide ? chance : 1 - chance)),
    finalLead: getItem(leads, holesPlayed),
    largestDeficit,
    leadChangeCount: countLeadChanges(leads),
  };
}
