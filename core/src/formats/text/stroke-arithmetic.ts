import { getItem, sumNumbers } from '../../collections';
import { formatCount } from '../../format-text';
import { getAllowances } from '../../handicaps/allowance';
import { COURSE_HANDICAP_DENOMINATOR, getIndexTenths } from '../../handicaps/course-handicap';
import { isDifferenceRoundedOnce } from '../../handicaps/match-handicaps';
import type { Match } from '../../rounds/match';
import { createPlayerCards, getPlayerCard, type PlayerCard } from '../../rounds/player-card';
import { getTee, type PublicRound } from '../../rounds/round';
import type { MatchResult } from '../result';
import type { ScoredBall } from '../scored-ball';

interface ArithmeticStep {
  label: string;
  text: string;
}

/** Uses two decimals, or more where two would show an exact half that `value` is not. */
function formatOperand(value: number): string {
  const shortValue = Number(value.toFixed(2));
  const shownValue = Math.abs(shortValue % 1) === 0.5 ? Number(value.toFixed(6)) : shortValue;
  return String(shownValue).replace('-', '−');
}

function formatRounding(unroundedValue: number, roundedValue: number): string {
  const [unroundedText, roundedText] = [formatOperand(unroundedValue), formatOperand(roundedValue)];
  return unroundedText === roundedText ? roundedText : `${unroundedText}, so ${roundedText}`;
}

function getUnroundedCourseHandicap(card: PlayerCard): number {
  return card.courseHandicapNumerator / COURSE_HANDICAP_DENOMINATOR;
}

function explainCourseHandicap(round: PublicRound, card: PlayerCard): ArithmeticStep {
  const tee = getTee(round, card.player.teeId);
  const holeCount = round.holes.length;
  const index = formatOperand(getIndexTenths(card.player.handicapIndex, holeCount) / 10);
  const indexTerm = `${holeCount === 9 ? 'Half index' : 'Index'} ${index} × slope ${tee.slope} ÷ 113`;
  const ratingTerm = `(rating ${tee.rating.toFixed(1)} − par ${sumNumbers(tee.pars)})`;
  const outcome = formatRounding(getUnroundedCourseHandicap(card), card.courseHandicap);
  return {
    label: `${card.player.name}’s course handicap`,
    text: `${indexTerm} + ${ratingTerm}${holeCount < tee.pars.length ? ' ÷ 2' : ''} = ${outcome}`,
  };
}

function explainPlayingHandicap(match: Match, ball: ScoredBall, cards: readonly PlayerCard[]): ArithmeticStep {
  const allowances = getAllowances(match, cards.length);
  const terms = cards
    .map((card) => (match.rounding === 'whs2024' ? getUnroundedCourseHandicap(card) : card.courseHandicap))
    .sort((left, right) => left - right)
    .map((handicap, index) => `${getItem(allowances, index)}% of ${formatOperand(handicap)}`);
  if (ball.parAdjustment > 0) terms.push(`${ball.parAdjustment} for the higher par`);
  const outcome = formatRounding(ball.unroundedPlayingHandicap, ball.playingHandicap);
  return { label: 'Playing handicap', text: `${terms.join(' + ')} = ${outcome}` };
}

function explainDifference(result: MatchResult, ball: ScoredBall): ArithmeticStep {
  const key = isDifferenceRoundedOnce(result.match) ? 'unroundedPlayingHandicap' : 'playingHandicap';
  const lowest = Math.min(...result.balls.map((other) => other[key]));
  const lowestText = lowest < 0 ? `(${formatOperand(lowest)})` : formatOperand(lowest);
  return {
    label: 'Off the low',
    text: `${formatOperand(ball[key])} − ${lowestText} = ${formatRounding(ball[key] - lowest, ball.strokeCount)}`,
  };
}

function explainAllocation(round: PublicRound, ball: ScoredBall): ArithmeticStep {
  const strokesOnEveryHole = Math.min(...ball.strokes.map(Math.abs));
  const extraHoles = round.holes
    .filter((_hole, index) => Math.abs(getItem(ball.strokes, index)) > strokesOnEveryHole)
    .sort((left, right) => left - right);
  const parts = [
    strokesOnEveryHole > 0 && `${formatCount(strokesOnEveryHole, 'stroke')} on every hole`,
    extraHoles.length > 0 && `${strokesOnEveryHole > 0 ? 'one more on' : 'On'} ${extraHoles.join(', ')}`,
  ];
  return { label: ball.strokeCount > 0 ? 'Strokes' : 'Strokes given back', text: parts.filter(Boolean).join(', and ') };
}

/** Lists the steps from the handicap indexes of the ball's players to its strokes in a net match. */
export function explainStrokes(round: PublicRound, result: MatchResult, ball: ScoredBall): ArithmeticStep[] {
  const { match } = result;
  const cardsByPlayerId = createPlayerCards(round);
  const cards = ball.playerIds.map((id) => getPlayerCard(cardsByPlayerId, id));
  const steps = [
    ...cards.map((card) => explainCourseHandicap(round, card)),
    explainPlayingHandicap(match, ball, cards),
  ];
  if (match.handicapMode === 'netOffLow') steps.push(explainDifference(result, ball));
  if (ball.strokeCount !== 0) steps.push(explainAllocation(round, ball));
  return steps;
}
