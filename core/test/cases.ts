/** Converts between the scoring-case notation (docs/testing.md) and the product's types. It runs without jest. */
import { createBall, createMatch, createRange, getItem, getWinChance, PICKED_UP, scoreRound } from '../src/index';
import type { Cell, Ending, Format, Match, MatchResult, Press, Round, Tee, WolfPick } from '../src/index';

const MATCH_ID = 'match';

export interface GivenMatch {
  format: Format;
  sides?: string[][];
  players?: string[];
  presses?: Omit<Press, 'matchId'>[];
  picks?: string;
  [option: string]: unknown;
}

export interface Given {
  tees: Record<string, Omit<Tee, 'id' | 'name'>>;
  holes?: number[];
  players: { name: string; index: number; tee?: string; withdrawn?: boolean }[];
  scores?: Record<string, string>;
  match: GivenMatch;
  ended?: Ending;
}

function splitTokens(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function toMatch({ format, sides, players, presses: _presses, picks: _picks, ...options }: GivenMatch): Match {
  const definedOptions = Object.entries(options).filter(([, value]) => value !== undefined && value !== null);
  return {
    ...createMatch(MATCH_ID, format, sides ?? (players ?? []).map((name) => [name])),
    ...Object.fromEntries(definedOptions),
  };
}

function toCells(line: string, holes: number[]): Record<number, Cell> {
  const cells: Record<number, Cell> = {};
  splitTokens(line).forEach((token, holeIndex) => {
    if (token === '-') return;
    const gross = token === 'X' ? PICKED_UP : Number(token);
    cells[getItem(holes, holeIndex)] = { gross, updatedAt: 0, opId: 'given', enteredBy: null };
  });
  return cells;
}

function toWolfPicks({ picks, players = [] }: GivenMatch, holes: number[]): WolfPick[] {
  return splitTokens(picks ?? '').flatMap((token, holeIndex) => {
    if (token === '-') return [];
    const wolfId = getItem(players, holeIndex % players.length);
    return [
      { matchId: MATCH_ID, hole: getItem(holes, holeIndex), wolfId, partnerId: token === 'alone' ? null : token },
    ];
  });
}

/** Names serve as ids. */
export function toRound(given: Given): Round {
  const holes = given.holes ?? createRange(1, getItem(Object.values(given.tees), 0).pars.length);
  const tees = Object.entries(given.tees).map(([name, tee]) => ({ ...tee, id: name, name }));
  return {
    id: 'round',
    ownerId: null,
    courseId: 'course',
    courseName: 'Test course',
    date: '2027-01-01',
    eventId: null,
    tees,
    holes,
    players: given.players.map(({ name, index, tee, withdrawn }) => ({
      id: name,
      name,
      handicapIndex: index,
      teeId: tee ?? getItem(tees, 0).id,
      group: 1,
      isWithdrawn: withdrawn ?? false,
      userId: null,
      guestId: null,
    })),
    matches: [toMatch(given.match)],
    scores: Object.fromEntries(
      Object.entries(given.scores ?? {}).map(([ballName, line]) => [
        createBall(ballName.split('+')).id,
        toCells(line, holes),
      ]),
    ),
    presses: (given.match.presses ?? []).map((press) => ({ ...press, matchId: MATCH_ID })),
    wolfPicks: toWolfPicks(given.match, holes),
    concessions: [],
    isStarted: true,
    ending: given.ended ?? null,
  };
}

function toBets(result: MatchResult) {
  if (result.kind !== 'matchPlay') return undefined;
  return result.bets.map(({ segment, startHole, lead, isDecided }) => ({ segment, startHole, lead, final: isDecided }));
}

function toTotals(result: MatchResult) {
  if (!('standings' in result)) return undefined;
  return Object.fromEntries(
    result.standings.flatMap(({ playerIds, total }) => playerIds.map((playerId) => [playerId, total])),
  );
}

export function outcomeOf(given: Given) {
  const round = toRound(given);
  const { courseHandicaps, matches } = scoreRound(round);
  const result = getItem(matches, 0);
  return {
    courseHandicaps,
    strokes: Object.fromEntries(result.balls.map((ball) => [ball.playerIds.join('+'), ball.strokes.join(' ')])),
    final: result.isFinal,
    status: result.kind === 'matchPlay' ? result.status : result.headline,
    bets: toBets(result),
    chance: result.kind === 'matchPlay' ? getWinChance(round, result) : undefined,
    totals: toTotals(result),
    points: result.points,
  };
}
