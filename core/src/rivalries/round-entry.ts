import { getItem } from '../collections';
import { countMatchHoles, formatBetMargin, getOverallBet } from '../formats/bets';
import type { MatchPlayResult, MatchResult, RoundResult } from '../formats/result';
import { NET_DOUBLE_BOGEY } from '../formats/scored-ball';
import { allocateStrokes } from '../handicaps/stroke-allocation';
import { getMatchPlayerIds, type Format } from '../rounds/match';
import { createPlayerCards, getPlayerCard, type PlayerCard } from '../rounds/player-card';
import { PICKED_UP, type Round, type RoundPlayer } from '../rounds/round';
import { getScoring, type Scoring } from './margins';

/** Totals of a player's own ball. A pick-up counts as net double bogey. */
export interface CardTotals {
  holeCount: number;
  gross: number;
  net: number;
  birdieCount: number;
}

interface TeamResult {
  rank: number;
  /** The figure whose difference between two teams is their margin; null when it did not decide the rank. */
  total: number | null;
  /** Match play only. */
  holesWon?: number;
  /** Match play only: "4&3", "2 UP" or "by concession". */
  marginText?: string;
}

/** One player's part in a final match. Two of them give the players' meeting. */
export interface MatchEntry extends TeamResult {
  /** The match's index in `round.matches`. */
  index: number;
  format: Format;
  scoring: Scoring;
  /** Equal for partners. */
  team: number;
  /** Against the whole field: 1 when first alone, 0 when first is shared, otherwise −1. */
  outcome: number;
  /** The player's points divided by the match's player count. The difference of two is what passed between them. */
  pointShare: number;
}

/** What one round contributes to all of one person's rivalries. */
export interface RoundEntry {
  card: CardTotals;
  matches: MatchEntry[];
}

/** Returns the id that identifies a player across rounds, or null for an anonymous player. */
export function findPersonId(player: RoundPlayer): string | null {
  return player.userId ?? player.guestId;
}

export function isCountedResult(result: MatchResult): boolean {
  return result.isFinal && !result.isVoid;
}

function sumCard({ grossScores, pars, holeRanks, courseHandicap }: PlayerCard): CardTotals {
  const strokes = allocateStrokes(courseHandicap, holeRanks);
  const totals = { holeCount: 0, gross: 0, net: 0, birdieCount: 0 };
  grossScores.forEach((entered, holeIndex) => {
    if (entered === null) return;
    const par = getItem(pars, holeIndex);
    const gross = entered === PICKED_UP ? par + NET_DOUBLE_BOGEY + getItem(strokes, holeIndex) : entered;
    totals.holeCount++;
    totals.gross += gross;
    totals.net += gross - getItem(strokes, holeIndex);
    if (gross < par) totals.birdieCount++;
  });
  return totals;
}

/** `sign` is 1 for the first side and −1 for the second. Holes played after every bet was decided do not count. */
function getMatchPlayResult(result: MatchPlayResult, sign: number): TeamResult {
  const bet = getOverallBet(result.bets);
  const endIndex = countMatchHoles(result.bets);
  const isDecidedByConcession = result.concession !== null && !bet.isDecided;
  return {
    rank: bet.payout === -sign ? 2 : 1,
    total: isDecidedByConcession ? null : Math.max(bet.lead * sign, 0),
    holesWon: result.holeOutcomes.slice(0, endIndex).filter((outcome) => outcome === sign).length,
    marginText: isDecidedByConcession ? 'by concession' : formatBetMargin(bet),
  };
}

function listTeamResults(result: MatchResult): (TeamResult & { playerIds: string[] })[] {
  if (result.kind === 'ranked') {
    return result.standings.map(({ playerIds, rank, total, isWithdrawn, hasPickUp }) => {
      const isRankedByTotal = !isWithdrawn && (result.match.format === 'stableford' || !hasPickUp);
      return { playerIds, rank, total: isRankedByTotal ? total : null };
    });
  }
  if ('standings' in result) return result.standings.map(({ playerIds, rank, total }) => ({ playerIds, rank, total }));

  return result.match.sides.map((playerIds, sideIndex) => {
    const sign = sideIndex === 0 ? 1 : -1;
    if (result.kind === 'matchPlay') return { playerIds, ...getMatchPlayResult(result, sign) };
    return { playerIds, rank: result.margin * sign < 0 ? 2 : 1, total: Math.max(result.margin * sign, 0) };
  });
}

/** Returns the entries by player id. */
function createMatchEntries(result: MatchResult, index: number): Map<string, MatchEntry> {
  const { match } = result;
  const teams = listTeamResults(result);
  const leaderOutcome = teams.filter(({ rank }) => rank === 1).length === 1 ? 1 : 0;
  const playerCount = getMatchPlayerIds(match).length;
  const entries = new Map<string, MatchEntry>();
  teams.forEach(({ playerIds, ...teamResult }, team) => {
    for (const playerId of playerIds) {
      entries.set(playerId, {
        index,
        format: match.format,
        scoring: getScoring(result),
        team,
        outcome: teamResult.rank === 1 ? leaderOutcome : -1,
        pointShare: (result.points[playerId] ?? 0) / playerCount,
        ...teamResult,
      });
    }
  });
  return entries;
}

/** Returns an entry, by person id, for everyone who played a final match that is not void. */
export function createRoundEntries(round: Round, result: RoundResult): Map<string, RoundEntry> {
  const entries = new Map<string, RoundEntry>();
  const countedMatches = result.matches.flatMap((matchResult, index) =>
    isCountedResult(matchResult) ? [createMatchEntries(matchResult, index)] : [],
  );
  if (countedMatches.length === 0) return entries;

  const cards = createPlayerCards(round);
  for (const player of round.players) {
    const personId = findPersonId(player);
    const matches = countedMatches.flatMap((matchEntries) => matchEntries.get(player.id) ?? []);
    if (personId === null || matches.length === 0) continue;
    entries.set(personId, { card: sumCard(getPlayerCard(cards, player.id)), matches });
  }
  return entries;
}
