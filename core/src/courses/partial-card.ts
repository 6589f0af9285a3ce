/** One value a hole, in hole order. Null is an unknown value. */
type HoleValues = (number | null)[];

/** What is known of a course's pars and hole handicaps. */
export interface PartialCard {
  pars: HoleValues;
  holeHandicaps: HoleValues;
}

export interface PartialTee extends PartialCard {
  id: string;
  name: string;
  rating: number | null;
  slope: number | null;
}

/** Nine holes have a par or rating up to about 40, and eighteen par 3s have one of about 50 or more. */
const MAX_NINE_HOLE_TOTAL = 45;

function fillHoleGaps(values: HoleValues, fallbackValues: HoleValues): HoleValues {
  return Array.from({ length: 18 }, (_, index) => values[index] ?? fallbackValues[index] ?? null);
}

/** Returns an 18-hole card with the values of `card`, and those of `fallbackCard` where `card` has none. */
export function fillCardGaps(card: PartialCard, fallbackCard: PartialCard): PartialCard {
  return {
    pars: fillHoleGaps(card.pars, fallbackCard.pars),
    holeHandicaps: fillHoleGaps(card.holeHandicaps, fallbackCard.holeHandicaps),
  };
}

function countKnownValues({ pars, holeHandicaps }: PartialCard): number {
  return [...pars, ...holeHandicaps].filter((value) => value !== null).length;
}

/** Drops an empty back nine when `parOrRating` is that of nine holes; otherwise the back nine is only unknown. */
export function trimNineHoleCard({ pars, holeHandicaps }: PartialCard, parOrRating: number | null): PartialCard {
  const hasBackNine = countKnownValues({ pars: pars.slice(9), holeHandicaps: holeHandicaps.slice(9) }) > 0;
  if (hasBackNine || parOrRating === null || parOrRating > MAX_NINE_HOLE_TOTAL) return { pars, holeHandicaps };
  return { pars: pars.slice(0, 9), holeHandicaps: holeHandicaps.slice(0, 9) };
}

/** Returns the numbers of the holes that share their hole handicap with another hole. */
export function listRepeatedHandicapHoles(holeHandicaps: HoleValues): number[] {
  return holeHandicaps.flatMap((value, index) =>
    value !== null && holeHandicaps.indexOf(value) !== holeHandicaps.lastIndexOf(value) ? [index + 1] : [],
  );
}

/**
 * Clubs with 27 holes rank each nine on its own. When both nines use the same nine values, returns the usual 18-hole
 * ranking, odd on the front and even on the back; otherwise null.
 */
export function combineNineRankings(holeHandicaps: HoleValues): number[] | null {
  const values = holeHandicaps.filter((value) => value !== null);
  const [front, back] = [values.slice(0, 9), values.slice(9)];
  if ([front, back, values].some((part) => new Set(part).size !== 9)) return null;
  const getRank = (value: number): number => front.filter((other) => other <= value).length;
  return [...front.map((value) => 2 * getRank(value) - 1), ...back.map((value) => 2 * getRank(value))];
}

export function hasFullCard({ pars, holeHandicaps }: PartialCard): boolean {
  return !pars.includes(null) && !holeHandicaps.includes(null) && listRepeatedHandicapHoles(holeHandicaps).length === 0;
}

/** True when no hole has two different known pars. */
export function haveMatchingPars(left: PartialCard, right: PartialCard): boolean {
  return left.pars.every((par, index) => par === null || par === (right.pars[index] ?? par));
}

export function haveSameCard(left: PartialCard, right: PartialCard): boolean {
  return left.pars.join() === right.pars.join() && left.holeHandicaps.join() === right.holeHandicaps.join();
}
