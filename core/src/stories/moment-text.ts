import { createRange, getItem } from '../collections';
import { joinWords } from '../format-text';
import { COMEBACK_DEFICIT, type MatchPlayFacts, type StorySide } from './match-play-facts';
import type { Moment } from './match-play-moments';
import { capitalizeScore, conjugateWas, describeCountingScore, type Narrator } from './narrator';
import { capitalizeFirst, formatOrdinal, spellNumber } from './phrasing';

const MAX_LISTED_HOLE_COUNT = 3;

/** The parts from which the sentence about a run of won holes is assembled. */
interface RunParts {
  side: StorySide;
  holeCount: number;
  firstHole: string;
  /** "the 7th", "the 7th and 8th" or "four in a row from the 7th". */
  holes: string;
  /** The score that won the first of the holes. */
  score: string;
  leadBefore: number;
  leadAfter: number;
  /** "to go 2 up". */
  effect: string;
}

function describeEffect({ pickPhrase }: Narrator, moment: Moment, leadBefore: number, leadAfter: number): string {
  if (leadAfter < 0) {
    return pickPhrase(`to get back to ${-leadAfter} down`, `to cut the gap to ${spellNumber(-leadAfter)}`);
  }
  if (leadAfter === 0) return pickPhrase('to square the match', 'to draw level');
  if (leadBefore < 0 && moment.outcome > 0) return `to turn ${-leadBefore} down into ${leadAfter} up`;
  if (leadAfter === 1) return moment.isGoAhead ? 'to go ahead for good' : pickPhrase('to go 1 up', 'to edge ahead');
  if (leadBefore <= 0) return `to go ${leadAfter} up`;
  return pickPhrase(`to go ${leadAfter} up`, `to stretch the lead to ${spellNumber(leadAfter)}`);
}

function getRunParts(narrator: Narrator, facts: MatchPlayFacts, moment: Moment): RunParts {
  const { startIndex, endIndex, outcome } = moment;
  const side = outcome > 0 ? facts.protagonist : facts.opponent;
  const holeCount = endIndex - startIndex;
  const firstHole = narrator.nameHole(startIndex);
  const ordinals = createRange(startIndex, endIndex - 1).map((index) =>
    formatOrdinal(getItem(narrator.round.holes, index)),
  );
  const leadBefore = getItem(facts.leads, startIndex) * outcome;
  const leadAfter = getItem(facts.leads, endIndex) * outcome;
  return {
    side,
    holeCount,
    firstHole,
    holes:
      holeCount > MAX_LISTED_HOLE_COUNT
        ? `${spellNumber(holeCount)} in a row from ${firstHole}`
        : `the ${joinWords(ordinals)}`,
    score: describeCountingScore(narrator, side.balls, startIndex),
    leadBefore,
    leadAfter,
    effect: describeEffect(narrator, moment, leadBefore, leadAfter),
  };
}

function describeOpening({ pickPhrase }: Narrator, { startIndex }: Moment, parts: RunParts): string {
  const { side, holeCount, firstHole, holes, score, effect } = parts;
  if (startIndex === 0 && holeCount > 1) {
    return pickPhrase(
      `${side.name} came out fast and won the first ${spellNumber(holeCount)} holes.`,
      `${conjugateWas(side)} ${holeCount} up after ${spellNumber(holeCount)}, having opened with ${score}.`,
      `The first ${spellNumber(holeCount)} holes went straight to ${side.name}.`,
    );
  }
  if (startIndex >= 2) {
    const halves = `the first ${spellNumber(startIndex)} holes`;
    const win = holeCount > 1 ? `${holes} ${effect}` : `${holes} with ${score}`;
    return pickPhrase(
      `${capitalizeFirst(halves)} were halved before ${side.name} took ${win}.`,
      `Nothing separated them over ${halves}, and then ${side.name} won ${win}.`,
    );
  }
  if (holeCount > 1) {
    return pickPhrase(
      `${side.name} made the early running, winning ${holes}.`,
      `${side.name} settled first and took ${holes}.`,
    );
  }
  return pickPhrase(
    `${side.name} struck first, with ${score} at ${firstHole}.`,
    `${capitalizeScore(score)} at ${firstHole} gave ${side.name} the early lead.`,
    `${side.name} got on the board first, taking ${firstHole} with ${score}.`,
    `First blood went to ${side.name}, thanks to ${score} at ${firstHole}.`,
    `It took ${score} at ${firstHole} to put ${side.name} in front.`,
  );
}

function introduceTurningPoint({ pickPhrase }: Narrator, { firstHole, leadBefore }: RunParts): string {
  if (leadBefore <= -COMEBACK_DEFICIT) {
    return pickPhrase(
      `The match turned at ${firstHole}`,
      `The way back began at ${firstHole}`,
      `The fightback started at ${firstHole}`,
    );
  }
  if (leadBefore < 0) return pickPhrase(`The match turned at ${firstHole}`, `The turning point was ${firstHole}`);
  if (leadBefore === 0) return pickPhrase(`The break came at ${firstHole}`, `The key hole was ${firstHole}`);
  return pickPhrase(`The heaviest blow landed at ${firstHole}`, `The real damage came at ${firstHole}`);
}

function describeTurningPoint(narrator: Narrator, parts: RunParts): string {
  const { side, holeCount, score, effect } = parts;
  const introduction = introduceTurningPoint(narrator, parts);
  if (holeCount === 1) return `${introduction}, which ${side.name} won with ${score} ${effect}.`;
  const run = holeCount === 2 ? 'won that and the next' : `reeled off ${spellNumber(holeCount)} in a row`;
  return narrator.pickPhrase(
    `${introduction}: starting with ${score}, ${side.name} won ${spellNumber(holeCount)} straight ${effect}.`,
    `${introduction}. ${side.name} ${run} ${effect}.`,
  );
}

function describeRun({ pickPhrase }: Narrator, moment: Moment, parts: RunParts, isSameSide: boolean): string {
  const { side, holeCount, holes, score, effect, leadAfter, leadBefore } = parts;
  const win = holeCount === 1 ? `${holes} with ${score}` : holes;
  if (isSameSide) {
    const subject = side.isPlural ? 'The pair' : side.name;
    const continuation = leadBefore < 0 ? `kept coming, and won ${holes}` : `added ${holes}`;
    return pickPhrase(`${subject} ${continuation} ${effect}.`, `${subject} then took ${win} ${effect}.`);
  }
  if (leadBefore < 0) {
    const reply = moment.role === 'rally' ? 'would not go away, taking' : 'answered by taking';
    return pickPhrase(
      `${side.name} ${reply} ${win} ${effect}.`,
      `Back came ${side.name}, winning ${holes} ${effect}.`,
      `${side.name} hit back, winning ${win} ${effect}.`,
    );
  }
  if (moment.isGoAhead) return `${side.name} won ${win} ${effect}.`;
  const cause = holeCount === 1 ? `${capitalizeScore(score)} at` : 'Winning';
  return pickPhrase(`${side.name} took ${holes} ${effect}.`, `${cause} ${holes} put ${side.name} ${leadAfter} up.`);
}

/** `isSameSide` is true when the previous sentence was about the side that won these holes. */
export function describeMoment(narrator: Narrator, facts: MatchPlayFacts, moment: Moment, isSameSide: boolean): string {
  if (moment.role === 'halves') {
    const halves = `${spellNumber(moment.endIndex - moment.startIndex)} straight halves`;
    const firstHole = narrator.nameHole(moment.startIndex);
    return narrator.pickPhrase(
      `From ${firstHole} came ${halves}.`,
      `Nobody gave an inch through ${halves} from ${firstHole}.`,
    );
  }
  const parts = getRunParts(narrator, facts, moment);
  if (moment.role === 'opening') return describeOpening(narrator, moment, parts);
  return moment.role === 'turningPoint'
    ? describeTurningPoint(narrator, parts)
    : describeRun(narrator, moment, parts, isSameSide);
}

/**
 * Sums up the untold holes from `startIndex` to `endIndex` (exclusive), so that the next sentence follows from the
 * last. Returns null when they changed too little to confuse a reader.
 */
export function describeSkippedHoles(
  narrator: Narrator,
  facts: MatchPlayFacts,
  startIndex: number,
  endIndex: number,
): string | null {
  const { leads, protagonist, opponent } = facts;
  const leadBefore = getItem(leads, startIndex);
  const lead = getItem(leads, endIndex);
  const isSameLeader = Math.sign(lead) === Math.sign(leadBefore);
  const isMinorChange = isSameLeader && Math.abs(lead - leadBefore) === 1 && Math.abs(lead) > 1;
  if (lead === leadBefore || isMinorChange) return null;

  let holesPlayed = endIndex;
  while (leads[holesPlayed - 1] === lead) holesPlayed--;
  const hole = narrator.nameHole(holesPlayed - 1);
  if (lead === 0) {
    return narrator.pickPhrase(
      `It was all square again after ${hole}.`,
      `That lead was gone after ${hole}.`,
      `${conjugateWas(leadBefore > 0 ? opponent : protagonist)} back on terms after ${hole}.`,
    );
  }
  if (!isSameLeader)
    return `After ${hole} it was ${(lead > 0 ? protagonist : opponent).name} who led by ${spellNumber(Math.abs(lead))}.`;
  const change = Math.abs(lead) > Math.abs(leadBefore) ? 'grown' : 'shrunk';
  return `By ${hole} green the lead had ${change} to ${spellNumber(Math.abs(lead))}.`;
}
