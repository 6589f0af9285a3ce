import { match as matchPattern } from 'ts-pattern';
import { listRoundBalls } from '../rounds/ball';
import { isRankedMatch, type Match } from '../rounds/match';
import { createPlayerCards } from '../rounds/player-card';
import type { PublicRound } from '../rounds/round';
import { isHoleComplete } from '../rounds/scorecard';
import { scoreMatchPlay } from './match-play';
import { scoreRankedMatch } from './ranked-match';
import type { MatchResult, Points, RoundResult, RoundStatus } from './result';
import { createScoredBalls, type ScoredBall } from './scored-ball';
import { scoreSkins } from './skins';
import { STABLEFORD_RULES } from './stableford';
import { STROKE_PLAY_RULES } from './stroke-play';
import { scoreVegas } from './vegas';
import { scoreWolf } from './wolf';

function scoreMatch(round: PublicRound, anyMatch: Match, balls: ScoredBall[]): MatchResult {
  return matchPattern(anyMatch)
    .returnType<MatchResult>()
    .with({ format: 'singles' }, { format: 'bestBall' }, { format: 'nassau' }, { format: 'alternateShot' }, (match) =>
      scoreMatchPlay(round, match, balls),
    )
    .with({ format: 'skins' }, (match) => scoreSkins(round, match, balls))
    .with({ format: 'wolf' }, (match) => scoreWolf(round, match, balls))
    .with({ format: 'vegas' }, (match) => scoreVegas(round, match, balls))
    .with({ format: 'stableford' }, (match) => scoreRankedMatch(round, match, balls, STABLEFORD_RULES))
    .with({ format: 'strokePlay' }, (match) => scoreRankedMatch(round, match, balls, STROKE_PLAY_RULES))
    .with({ format: 'scramble' }, { format: 'shamble' }, (match) =>
      isRankedMatch(match)
        ? scoreRankedMatch(round, match, balls, STROKE_PLAY_RULES)
        : scoreMatchPlay(round, match, balls),
    )
    .exhaustive();
}

function isCardComplete(round: PublicRound): boolean {
  const balls = listRoundBalls(round);
  return balls.length > 0 && round.holes.every((hole) => isHoleComplete(round, balls, hole));
}

function getRoundStatus(round: PublicRound, matches: readonly MatchResult[]): RoundStatus {
  if (!round.isStarted) return 'setup';
  if (round.ending !== null) return 'final';
  return matches.every((result) => result.isFinal) && isCardComplete(round) ? 'final' : 'live';
}

/** Scores `match` on the round's card, whether or not it is one of `round.matches`. */
export function scoreSingleMatch(round: PublicRound, match: Match): MatchResult {
  return scoreMatch(round, match, createScoredBalls(round, match, createPlayerCards(round)));
}

/** Derives every stroke, status, press and settlement from the card. */
export function scoreRound(round: PublicRound): RoundResult {
  const cards = createPlayerCards(round);
  const matches = round.matches.map((match) => scoreMatch(round, match, createScoredBalls(round, match, cards)));
  const courseHandicaps: Record<string, number> = {};
  const points: Points = {};
  for (const [playerId, card] of cards) {
    courseHandicaps[playerId] = card.courseHandicap;
    points[playerId] = matches.reduce((total, result) => total + (result.points[playerId] ?? 0), 0);
  }
  return { status: getRoundStatus(round, matches), courseHandicaps, matches, points };
}
