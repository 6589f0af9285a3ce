import { getItem } from '../collections';
import { joinWords } from '../format-text';
import { OUT_OF_HOLE, type ScoredBall } from '../formats/scored-ball';
import type { PublicRound } from '../rounds/round';
import { createPhrasePicker, formatOrdinal, type PhrasePicker } from './phrasing';
import { getShortName } from './short-name';

const SCORE_NAMES: Record<number, string> = {
  [-3]: 'an albatross',
  [-2]: 'an eagle',
  [-1]: 'a birdie',
  0: 'a par',
  1: 'a bogey',
  2: 'a double bogey',
};

/** A player or a side as the subject of a sentence. */
export interface Subject {
  playerIds: readonly string[];
  name: string;
  isPlural: boolean;
}

/** What every sentence of one story needs. */
export interface Narrator {
  round: PublicRound;
  pickPhrase: PhrasePicker;
  /** Returns "the 7th" for the hole at `holeIndex` in playing order. */
  nameHole(holeIndex: number): string;
}

export interface StoryText {
  headline: string;
  paragraphs: string[];
}

export function createNarrator(round: PublicRound, matchId: string): Narrator {
  return {
    round,
    pickPhrase: createPhrasePicker(matchId),
    nameHole: (holeIndex) => `the ${formatOrdinal(getItem(round.holes, holeIndex))}`,
  };
}

export function createSubject(round: PublicRound, playerIds: readonly string[]): Subject {
  return {
    playerIds,
    name: joinWords(playerIds.map((playerId) => getShortName(round, playerId))),
    isPlural: playerIds.length > 1,
  };
}

/** Returns "Ann was" or "Ann and Bob were". */
export function conjugateWas({ name, isPlural }: Subject): string {
  return `${name} ${isPlural ? 'were' : 'was'}`;
}

/** Returns "Ann beats" or "Ann and Bob beat". `verb` must take a plain -s. */
export function conjugatePresent({ name, isPlural }: Subject, verb: string): string {
  return `${name} ${verb}${isPlural ? '' : 's'}`;
}

/** Returns "a 7", "an 8" or "an 11". Valid below 100. */
export function prefixArticle(value: number): string {
  return `${value === 11 || value === 18 || String(value).startsWith('8') ? 'an' : 'a'} ${value}`;
}

/** Capitalizes a description from `describeCountingScore`, unless it starts with a name, which stays as typed. */
export function capitalizeScore(score: string): string {
  return score.replace(/^a(?=n? )/, 'A');
}

/** Joins the sentences that are not null into a paragraph. */
export function joinSentences(sentences: readonly (string | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns "a birdie" or "an 8" for a ball that was holed. */
export function describeGrossScore(ball: ScoredBall, holeIndex: number): string {
  const gross = Number(ball.grossScores[holeIndex]);
  return gross === 1 ? 'a hole in one' : (SCORE_NAMES[gross - getItem(ball.pars, holeIndex)] ?? prefixArticle(gross));
}

/** Returns the holed ball with the lowest net score, and among those the fewest strokes. */
export function findCountingBall(balls: readonly ScoredBall[], holeIndex: number): ScoredBall | undefined {
  return balls
    .filter((ball) => ball.netScores[holeIndex] !== OUT_OF_HOLE)
    .sort(
      (left, right) =>
        getItem(left.netScores, holeIndex) - getItem(right.netScores, holeIndex) ||
        getItem(left.strokes, holeIndex) - getItem(right.strokes, holeIndex),
    )[0];
}

/** Returns "a birdie", "a 5 for a net 4" or, for one ball of several, "Ann’s par". One of `balls` must be holed. */
export function describeCountingScore({ round }: Narrator, balls: readonly ScoredBall[], holeIndex: number): string {
  const ball = findCountingBall(balls, holeIndex);
  if (!ball) throw new Error(`Expected a holed ball at holeIndex ${holeIndex}`);
  const gross = Number(ball.grossScores[holeIndex]);
  const isNetScoreNamed = getItem(ball.strokes, holeIndex) > 0 && gross > getItem(ball.pars, holeIndex);
  const score = isNetScoreNamed
    ? `${prefixArticle(gross)} for a net ${getItem(ball.netScores, holeIndex)}`
    : describeGrossScore(ball, holeIndex);
  return balls.length > 1 ? `${createSubject(round, ball.playerIds).name}’s ${score.replace(/^an? /, '')}` : score;
}
