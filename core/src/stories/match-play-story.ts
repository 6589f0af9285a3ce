import { createRange, getItem } from '../collections';
import type { MatchPlayResult } from '../formats/result';
import { describeBestScore } from './best-score-text';
import { getMatchPlayFacts, type MatchPlayFacts, type StorySide } from './match-play-facts';
import { writeMatchPlayLede } from './match-play-lede';
import { listMoments } from './match-play-moments';
import { describeMoment, describeSkippedHoles } from './moment-text';
import { capitalizeScore, conjugateWas, describeCountingScore, findCountingBall, joinSentences } from './narrator';
import type { Narrator, StoryText } from './narrator';
import { describeNassau } from './nassau-text';
import { capitalizeFirst, spellNumber } from './phrasing';

const NOTABLE_STROKE_HOLE_COUNT = 3;

function describeClosingHalf(narrator: Narrator, { protagonist, opponent, holesPlayed }: MatchPlayFacts): string {
  const hole = narrator.nameHole(holesPlayed - 1);
  if (!findCountingBall(protagonist.balls, holesPlayed - 1)) return `Nobody finished ${hole}, and the half ended it.`;
  const score = describeCountingScore(narrator, protagonist.balls, holesPlayed - 1);
  return narrator.pickPhrase(
    `${opponent.name} had to win ${hole}, but ${protagonist.name} halved it with ${score}, and that was that.`,
    `A half at ${hole} was all ${protagonist.name} needed, and ${score} supplied it.`,
  );
}

/** Tells the hole on which the overall bet was decided, which the protagonist won or halved. */
function describeCloseOut(narrator: Narrator, facts: MatchPlayFacts): string {
  const { pickPhrase } = narrator;
  const { protagonist, leads, holesPlayed, finalLead, bet } = facts;
  const leadBefore = getItem(leads, holesPlayed - 1);
  if (finalLead === leadBefore && finalLead > 0) return describeClosingHalf(narrator, facts);

  const hole = narrator.nameHole(holesPlayed - 1);
  if (finalLead === leadBefore) return `They came to ${hole} all square and left it that way.`;
  const score = describeCountingScore(narrator, protagonist.balls, holesPlayed - 1);
  if (leadBefore < 0)
    return `${conjugateWas(protagonist)} 1 down on ${hole} tee and won it with ${score} to save the half.`;
  if (leadBefore === 0) {
    return pickPhrase(
      `With everything riding on ${hole}, ${protagonist.name} won it with ${score}.`,
      `It all came down to ${hole}, where ${score} won it for ${protagonist.name}.`,
    );
  }
  return pickPhrase(
    `${protagonist.name} closed it out at ${hole} with ${score}.`,
    `The end came at ${hole}, which ${protagonist.name} won with ${score}.`,
    `${capitalizeFirst(spellNumber(leadBefore))} up with ${spellNumber(bet.holesLeft + 1)} to play, ${protagonist.name} finished the job with ${score} at ${hole}.`,
    `${capitalizeScore(score)} at ${hole} sealed it for ${protagonist.name}.`,
  );
}

/** Tells the match in playing order, as passages of a sentence or two. */
function listPassages(narrator: Narrator, facts: MatchPlayFacts): string[] {
  const moments = listMoments(facts);
  const passages = moments.map((moment, index) => {
    const previous = moments[index - 1];
    const skipped = describeSkippedHoles(narrator, facts, previous?.endIndex ?? 0, moment.startIndex);
    const isSameSide = skipped === null && previous?.outcome === moment.outcome;
    return joinSentences([skipped, describeMoment(narrator, facts, moment, isSameSide)]);
  });
  if (!facts.bet.isDecided) return passages;
  const skipped = describeSkippedHoles(
    narrator,
    facts,
    moments[moments.length - 1]?.endIndex ?? 0,
    facts.holesPlayed - 1,
  );
  return [...passages, joinSentences([skipped, describeCloseOut(narrator, facts)])];
}

/** Counts the winner's holes that gross scores would not have won, when each side has one ball. */
function describeStrokeHoles({ pickPhrase }: Narrator, facts: MatchPlayFacts): string | null {
  const { protagonist, opponent, leads, holesPlayed, finalLead } = facts;
  if (finalLead <= 0 || protagonist.balls.length > 1 || opponent.balls.length > 1) return null;
  const getGross = ({ balls }: StorySide, holeIndex: number): number =>
    Number(getItem(balls, 0).grossScores[holeIndex]);
  const wonIndexes = createRange(0, holesPlayed - 1).filter(
    (index) => getItem(leads, index + 1) > getItem(leads, index),
  );
  const strokeHoleCount = wonIndexes.filter(
    (index) => getGross(protagonist, index) >= getGross(opponent, index),
  ).length;
  if (strokeHoleCount < NOTABLE_STROKE_HOLE_COUNT) return null;
  const share = strokeHoleCount === wonIndexes.length ? 'all' : spellNumber(strokeHoleCount);
  const holes = `${share} of the ${spellNumber(wonIndexes.length)} holes that ${protagonist.name} won in the match`;
  return pickPhrase(
    `The handicap earned its keep: ${holes} needed a stroke.`,
    `One for the bar: strokes decided ${holes}.`,
  );
}

export function writeMatchPlayStory(narrator: Narrator, result: MatchPlayResult): StoryText {
  const facts = getMatchPlayFacts(narrator.round, result);
  const { headline, text } = writeMatchPlayLede(narrator, facts);
  const passages = listPassages(narrator, facts);
  const splitIndex = Math.max(Math.ceil(passages.length / 2), 2);
  const aside = describeBestScore(narrator, result.balls) ?? describeStrokeHoles(narrator, facts);

  return {
    headline,
    paragraphs: [
      text,
      joinSentences(passages.slice(0, splitIndex)),
      joinSentences(passages.slice(splitIndex)),
      joinSentences([describeNassau(narrator, result), aside]),
    ],
  };
}
