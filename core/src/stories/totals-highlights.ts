import { getItem } from '../collections';
import { joinWords } from '../format-text';
import type { SkinsResult, VegasResult, WolfResult } from '../formats/result';
import { NET_DOUBLE_BOGEY } from '../formats/scored-ball';
import { createSubject, describeCountingScore, findCountingBall, joinSentences, type Narrator } from './narrator';
import { capitalizeFirst, spellCount, spellNumber } from './phrasing';
import type { TotalsFacts, TotalsResult } from './totals-facts';

const MAX_NAMED_COUNT = 3;
const NET_BIRDIE_POINTS = 3;

function findIndexOfMax(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

function describeSkins({ round, nameHole, pickPhrase }: Narrator, result: SkinsResult): string {
  const { holes, carrySharerIds, carriedSkinCount, standings } = result;
  const potIndex = findIndexOfMax(holes.map((hole) => (hole.winnerId === null ? 0 : hole.skinCount)));
  const { winnerId, skinCount } = getItem(holes, potIndex);
  const sentences: string[] = [];
  if (winnerId === null) sentences.push('Not one hole was won outright.');
  else if (skinCount > 1) {
    const { name } = createSubject(round, [winnerId]);
    const pot = spellCount(skinCount, 'skin');
    sentences.push(
      pickPhrase(
        `The biggest pot won was ${pot}, which ${name} scooped at ${nameHole(potIndex)}.`,
        `${capitalizeFirst(pot)} were riding on ${nameHole(potIndex)}, and ${name} took the lot.`,
      ),
    );
  }
  if (carrySharerIds.length > 0) {
    const carry = carriedSkinCount === 1 ? 'skin was' : `${spellCount(carriedSkinCount, 'skin')} were`;
    sentences.push(`The last ${carry} never won and had to be split ${spellNumber(carrySharerIds.length)} ways.`);
  }
  const blankIds = standings.filter(({ total }) => total === 0).flatMap(({ playerIds }) => playerIds);
  if (blankIds.length > 0 && blankIds.length <= MAX_NAMED_COUNT) {
    sentences.push(`${createSubject(round, blankIds).name} went home without a skin.`);
  }
  return joinSentences(sentences);
}

function describeWolf({ round, nameHole }: Narrator, { holes }: WolfResult): string {
  const loneHoles = holes.filter((hole) => hole.partnerId === null);
  if (loneHoles.length === 0) return 'No wolf dared to go alone.';
  const wins = loneHoles.filter((hole) => hole.winnerIds.includes(hole.wolfId));
  const listHoles = (listed: typeof holes): string =>
    joinWords(listed.map((hole) => `${createSubject(round, [hole.wolfId]).name} at ${nameHole(holes.indexOf(hole))}`));
  if (loneHoles.length === 1) {
    return `The only lone wolf was ${listHoles(loneHoles)}, and it ${wins.length === 1 ? 'paid off' : 'did not pay'}.`;
  }
  const attempts = `The wolf went alone on ${spellCount(loneHoles.length, 'hole')}`;
  if (wins.length === 0) return `${attempts} and went hungry every time.`;
  const winners = wins.length <= MAX_NAMED_COUNT ? `: ${listHoles(wins)}` : '';
  return `${attempts} and won ${spellNumber(wins.length)}${winners}.`;
}

function describeVegas({ round, nameHole }: Narrator, { match, holes }: VegasResult): string {
  const holeIndex = findIndexOfMax(holes.map(([first, second]) => Math.abs(first.value - second.value)));
  const [first, second] = getItem(holes, holeIndex);
  if (first.value === second.value) return 'The two numbers matched on every hole.';
  const [winner, loser] = first.value < second.value ? [first, second] : [second, first];
  const { name } = createSubject(round, getItem(match.sides, winner === first ? 0 : 1));
  const numbers = `${winner.value} against ${loser.isFlipped ? 'a flipped ' : ''}${loser.value}`;
  return `The biggest swing came at ${nameHole(holeIndex)}, where ${numbers} was worth ${spellCount(loser.value - winner.value, 'point')} to ${name}.`;
}

function describeStableford(narrator: Narrator, { contenders }: TotalsFacts): string {
  const { name, gains, balls } = getItem(contenders, 0);
  const holeIndex = findIndexOfMax(gains);
  const points = getItem(gains, holeIndex);
  if (points < NET_BIRDIE_POINTS) return '';
  const score = describeCountingScore(narrator, balls, holeIndex);
  const consistency = gains.every((gain) => gain > 0) ? ', and scored on every hole' : '';
  return `${name} banked ${spellCount(points, 'point')} at ${narrator.nameHole(holeIndex)} with ${score}${consistency}.`;
}

function describeStrokePlay(narrator: Narrator, { contenders }: TotalsFacts): string {
  const runnerUp = contenders[1];
  if (!runnerUp) return '';
  const holeIndex = findIndexOfMax(runnerUp.gains.map((gain) => -gain));
  if (getItem(runnerUp.gains, holeIndex) > -NET_DOUBLE_BOGEY || !findCountingBall(runnerUp.balls, holeIndex)) return '';
  const score = describeCountingScore(narrator, runnerUp.balls, holeIndex);
  return narrator.pickPhrase(
    `No hole hurt ${runnerUp.name} more than ${narrator.nameHole(holeIndex)}, with ${score}.`,
    `${runnerUp.name} could have done without ${score} at ${narrator.nameHole(holeIndex)}.`,
  );
}

/** Tells what is particular to the game: its pots, lone wolves, numbers or stand-out holes. It may be empty. */
export function describeHighlights(narrator: Narrator, result: TotalsResult, facts: TotalsFacts): string {
  switch (result.kind) {
    case 'skins':
      return describeSkins(narrator, result);
    case 'wolf':
      return describeWolf(narrator, result);
    case 'vegas':
      return describeVegas(narrator, result);
    case 'ranked':
      return facts.scoring === 'stableford' ? describeStableford(narrator, facts) : describeStrokePlay(narrator, facts);
  }
}
