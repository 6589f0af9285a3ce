import { getItem } from '../collections';
import { describeBestScore } from './best-score-text';
import { conjugateWas, describeCountingScore, findCountingBall, joinSentences } from './narrator';
import type { Narrator, StoryText } from './narrator';
import { capitalizeFirst, spellCount } from './phrasing';
import { getMargin, getTotalsFacts, listLeaders, type TotalsFacts, type TotalsResult } from './totals-facts';
import { describeHighlights } from './totals-highlights';
import { isComeback, nameEntrants, nameGame, spellMargin, writeTotalsLede } from './totals-lede';

const MIN_HOLE_COUNT_FOR_HALFWAY = 8;
const CLOSING_HOLE_COUNT = 3;

function describeExclusions({ excluded, contenders }: TotalsFacts): string {
  const withdrawn = excluded.filter((entrant) => entrant.penalty === 'withdrawal');
  const pickedUp = excluded.filter((entrant) => entrant.penalty === 'pickUp');
  return joinSentences([
    pickedUp.length > 0 ? `Picking up put ${nameEntrants(pickedUp)} out of the running.` : null,
    withdrawn.length > 0 ? `The field lost ${nameEntrants(withdrawn)} to withdrawal.` : null,
    excluded.length > 0 && contenders.length > 1 ? 'The race that counted was between the rest.' : null,
  ]);
}

/** Tells the winner's largest deficit after a comeback, and otherwise who led at halfway. */
function describeMidRound(narrator: Narrator, facts: TotalsFacts): { holesPlayed: number; sentence: string } {
  const { contenders, margins, holeCount } = facts;
  if (isComeback(facts)) {
    const deficit = -Math.min(...margins);
    const holesPlayed = margins.lastIndexOf(-deficit);
    const gap = `${spellMargin(facts, deficit)} behind ${nameEntrants(listLeaders(contenders, holesPlayed))}`;
    const lowPoint = `${narrator.nameHole(holesPlayed - 1)}, ${conjugateWas(getItem(contenders, 0))} ${gap}`;
    return {
      holesPlayed,
      sentence: narrator.pickPhrase(`After ${lowPoint}.`, `It took some doing: after ${lowPoint}.`),
    };
  }
  const holesPlayed = Math.ceil(holeCount / 2);
  const leaders = listLeaders(contenders, holesPlayed);
  const leader = getItem(leaders, 0);
  const status =
    leaders.length > 1
      ? `${nameEntrants(leaders)} shared the lead`
      : `${leader.name} led by ${spellMargin(facts, getMargin(contenders, leader, holesPlayed))}`;
  return { holesPlayed, sentence: `After ${narrator.nameHole(holesPlayed - 1)}, ${status}.` };
}

function describeGoAhead(narrator: Narrator, facts: TotalsFacts, holeIndex: number): string {
  const { contenders, scoring, holeCount, margins } = facts;
  const winner = getItem(contenders, 0);
  const { name, balls } = winner;
  // In wolf and Vegas a partner's score may be what won the hole.
  const isOwnScore = scoring !== 'wolf' && scoring !== 'vegas' && findCountingBall(balls, holeIndex) !== undefined;
  const score = isOwnScore ? ` with ${describeCountingScore(narrator, balls, holeIndex)}` : '';
  const hole = narrator.nameHole(holeIndex);
  if (holeIndex === 0) return `${name} took the lead${score} at ${hole} and never gave it up.`;
  if (holeIndex === holeCount - 1) {
    const deficit = -getItem(margins, holeIndex);
    const status = deficit === 0 ? 'tied for the lead' : `${spellMargin(facts, deficit)} behind`;
    return `On ${hole} tee ${conjugateWas(winner)} ${status}, and snatched it there${score}.`;
  }
  return narrator.pickPhrase(
    `${name} went ahead for good${score} at ${hole}.`,
    `${name} hit the front${score} at ${hole} and stayed there.`,
  );
}

/** Tells how a lead that the winner held on the last tee fared over the closing holes. */
function describeFinish({ nameHole }: Narrator, facts: TotalsFacts, goAheadIndex: number): string | null {
  const { margins, holeCount, routMargin } = facts;
  if (goAheadIndex >= holeCount - CLOSING_HOLE_COUNT) return null;
  const largestMargin = Math.max(...margins.slice(goAheadIndex));
  if (largestMargin - getItem(margins, holeCount) >= routMargin / 3) {
    const peakHole = nameHole(margins.lastIndexOf(largestMargin) - 1);
    return `The cushion stood at ${spellMargin(facts, largestMargin)} after ${peakHole}, and some of it was needed.`;
  }
  const holeIndex = holeCount - CLOSING_HOLE_COUNT;
  return `On ${nameHole(holeIndex)} tee the gap was ${spellMargin(facts, getItem(margins, holeIndex))}, and nobody closed it.`;
}

/** Tells how the lead moved, in playing order. */
function describeLeadHistory(narrator: Narrator, facts: TotalsFacts): string {
  const { margins, holeCount, winners } = facts;
  if (margins.length === 0 || holeCount < MIN_HOLE_COUNT_FOR_HALFWAY) return '';
  const midRound = describeMidRound(narrator, facts);
  if (winners.length > 1) return midRound.sentence;
  const goAheadIndex = margins.map((margin) => margin > 0).lastIndexOf(false);
  return joinSentences([
    midRound.holesPlayed <= goAheadIndex ? midRound.sentence : null,
    describeGoAhead(narrator, facts, goAheadIndex),
    midRound.holesPlayed > goAheadIndex + 1 ? midRound.sentence : null,
    describeFinish(narrator, facts, goAheadIndex),
  ]);
}

export function writeTotalsStory(narrator: Narrator, result: TotalsResult): StoryText {
  const { round } = narrator;
  const { match } = result;
  const countedHoles = spellCount(result.holesCounted, 'hole');
  const bestScore = describeBestScore(narrator, result.balls);
  if (result.isVoid) {
    const stoppage = `${capitalizeFirst(nameGame(match))} at ${round.courseName} was called off with ${countedHoles} completed, and nobody won a thing.`;
    return { headline: `No result in ${nameGame(match)}`, paragraphs: [joinSentences([stoppage, bestScore])] };
  }

  const facts = getTotalsFacts(round, result);
  const { headline, text } = writeTotalsLede(narrator, match, facts);
  const earlyEnd =
    result.holesCounted < round.holes.length ? `The round ended early, so only ${countedHoles} counted.` : null;
  return {
    headline,
    paragraphs: [
      joinSentences([text, earlyEnd, describeExclusions(facts)]),
      describeLeadHistory(narrator, facts),
      joinSentences([describeHighlights(narrator, result, facts), bestScore]),
    ],
  };
}
