import { getItem } from '../collections';
import { joinWords } from '../format-text';
import { MARGIN_SCALES } from '../rivalries/margins';
import { FORMATS, type Match } from '../rounds/match';
import type { Lede } from './match-play-lede';
import { conjugatePresent, type Narrator } from './narrator';
import { capitalizeFirst, spellCount, spellNumber } from './phrasing';
import type { Entrant, TotalsFacts } from './totals-facts';

const MAX_NAMED_COUNT = 3;
/** Fractions of `routMargin`. */
const COMEBACK_FRACTION = 0.4;
const NARROW_FRACTION = 0.2;

/** Returns "the skins" or "the Stableford". */
export function nameGame({ format }: Match): string {
  const { name } = FORMATS[format];
  if (format === 'wolf' || format === 'vegas') return `the ${name} game`;
  return `the ${format === 'stableford' ? name : name.toLowerCase()}`;
}

/** Names a few players or one team, and counts any more: "Ann and Bob", "two teams". */
export function nameEntrants(entrants: readonly Entrant[]): string {
  const hasTeams = entrants.some((entrant) => entrant.isPlural);
  if (entrants.length > (hasTeams ? 1 : MAX_NAMED_COUNT))
    return spellCount(entrants.length, hasTeams ? 'team' : 'player');
  return joinWords(entrants.map((entrant) => entrant.name));
}

export function spellMargin({ scoring }: TotalsFacts, margin: number): string {
  return spellCount(margin, MARGIN_SCALES[scoring].unit);
}

export function isComeback({ margins, routMargin, winners }: TotalsFacts): boolean {
  return winners.length === 1 && -Math.min(...margins) >= routMargin * COMEBACK_FRACTION;
}

/** Returns " with 38 points" or " on a net 2 under par". Vegas has only a margin. */
function formatTotalSuffix(match: Match, facts: TotalsFacts, { total, penalty }: Entrant): string {
  if (facts.scoring === 'vegas' || penalty === 'withdrawal') return '';
  if (facts.scoring !== 'strokes') return ` with ${spellMargin(facts, total)}`;
  const toPar = total === 0 ? 'level par' : `${Math.abs(total)} ${total > 0 ? 'over' : 'under'} par`;
  return ` on ${match.handicapMode === 'gross' ? '' : 'a net '}${toPar}`;
}

function writeTiedLede({ round }: Narrator, match: Match, facts: TotalsFacts): Lede {
  const { winners } = facts;
  const names = nameEntrants(winners);
  const total = formatTotalSuffix(match, facts, getItem(winners, 0));
  return {
    headline: `Nothing between ${names} in ${nameGame(match)}`,
    text: `${capitalizeFirst(nameGame(match))} at ${round.courseName} ended with ${names} tied at the top${total}.`,
  };
}

function writeWinnerHeadline({ pickPhrase }: Narrator, game: string, facts: TotalsFacts, winner: Entrant): string {
  const { margins, holeCount, routMargin } = facts;
  const margin = getItem(margins, holeCount);
  const conjugate = (verb: string): string => conjugatePresent(winner, verb);
  if (holeCount > 1 && getItem(margins, holeCount - 1) <= 0) {
    return pickPhrase(`${conjugate('steal')} ${game} at the death`, `${conjugate('leave')} it late in ${game}`);
  }
  if (isComeback(facts)) {
    return pickPhrase(`${conjugate('come')} from behind to take ${game}`, `${conjugate('turn')} ${game} around`);
  }
  if (margin >= routMargin)
    return pickPhrase(`${conjugate('run')} away with ${game}`, `${conjugate('clean')} up in ${game}`);
  if (margin <= routMargin * NARROW_FRACTION) {
    return pickPhrase(`${conjugate('edge')} ${game}`, `${conjugate('hang')} on in ${game}`);
  }
  return pickPhrase(`${conjugate('come')} out on top in ${game}`, `${conjugate('pocket')} ${game}`);
}

/** Writes the headline and the opening sentence. */
export function writeTotalsLede(narrator: Narrator, match: Match, facts: TotalsFacts): Lede {
  const { winners, contenders, margins, holeCount, routMargin } = facts;
  if (winners.length > 1) return writeTiedLede(narrator, match, facts);

  const winner = getItem(winners, 0);
  const game = nameGame(match);
  const win = `${winner.name} won ${game} at ${narrator.round.courseName}${formatTotalSuffix(match, facts, winner)}`;
  if (contenders.length === 1) {
    return { headline: `${conjugatePresent(winner, 'stay')} the course in ${game}`, text: `${win}.` };
  }

  const margin = getItem(margins, holeCount);
  const runnersUp = nameEntrants(contenders.filter((entrant) => entrant.rank === 2));
  const isUnitNamed = facts.scoring !== 'vegas' && facts.scoring !== 'strokes';
  const marginText = isUnitNamed ? spellNumber(margin) : spellMargin(facts, margin);
  let gap = `${marginText} ahead of`;
  if (margin >= routMargin) gap = `a full ${marginText} clear of`;
  else if (margin <= routMargin * NARROW_FRACTION) gap = `just ${gap}`;
  return { headline: writeWinnerHeadline(narrator, game, facts, winner), text: `${win}, ${gap} ${runnersUp}.` };
}
