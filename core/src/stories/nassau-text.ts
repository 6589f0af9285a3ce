import { joinWords } from '../format-text';
import { formatBetMargin } from '../formats/bets';
import { getLeadingSide } from '../formats/match-play';
import type { Bet, MatchPlayResult } from '../formats/result';
import { createSubject, joinSentences, type Narrator } from './narrator';
import { capitalizeFirst, spellNumber } from './phrasing';

type SideNamer = (payout: number) => string;

function formatMarginSuffix(bet: Bet): string {
  return bet.isDecided ? ` ${formatBetMargin(bet).toLowerCase()}` : '';
}

function describeNines({ round, pickPhrase }: Narrator, nameSide: SideNamer, front: Bet, back: Bet): string | null {
  const [frontName, backName] =
    round.holes[0] === 1 ? ['the front', 'the back'] : ['the first nine', 'the second nine'];
  const frontResult = frontName + formatMarginSuffix(front);
  const backResult = backName + formatMarginSuffix(back);
  if (front.payout !== 0 && front.payout === back.payout) {
    return pickPhrase(
      `Both nines of the Nassau went to ${nameSide(front.payout)}: ${frontResult} and ${backResult}.`,
      `In the Nassau, ${nameSide(front.payout)} took ${frontResult} and ${backResult}.`,
    );
  }
  const describeNine = (bet: Bet, name: string, result: string): string[] => {
    if (bet.payout !== 0) return [`${nameSide(bet.payout)} took ${result}`];
    return bet.isDecided ? [`${name} was halved`] : [];
  };
  const clauses = [...describeNine(front, frontName, frontResult), ...describeNine(back, backName, backResult)];
  return clauses.length === 0
    ? null
    : `${pickPhrase('In the Nassau', 'As for the nines')}, ${clauses.join(', while ')}.`;
}

function describePresses(narrator: Narrator, nameSide: SideNamer, presses: readonly Bet[]): string | null {
  const [firstPress] = presses;
  if (!firstPress) return null;
  if (presses.length === 1) {
    const outcome = firstPress.payout === 0 ? 'paid nobody' : `went to ${nameSide(firstPress.payout)}`;
    return `The only press, from ${narrator.nameHole(firstPress.startIndex)}, ${outcome}.`;
  }
  const shares = [1, -1].flatMap((payout) => {
    const wonCount = presses.filter((press) => press.payout === payout).length;
    return wonCount === 0 ? [] : `${spellNumber(wonCount)} went to ${nameSide(payout)}`;
  });
  return `${capitalizeFirst(spellNumber(presses.length))} presses were opened: ${joinWords(shares) || 'none paid'}.`;
}

/** Tells how the bets other than the overall one ended. Returns an empty string when there are none. */
export function describeNassau(narrator: Narrator, { match, bets }: MatchPlayResult): string {
  const nameSide: SideNamer = (payout) => createSubject(narrator.round, getLeadingSide(match.sides, payout)).name;
  const front = bets.find((bet) => bet.segment === 'front');
  const back = bets.find((bet) => bet.segment === 'back');
  const presses = bets.filter((bet) => bet.origin !== 'original');
  return joinSentences([
    front && back ? describeNines(narrator, nameSide, front, back) : null,
    describePresses(narrator, nameSide, presses),
  ]);
}
