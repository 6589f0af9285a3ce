import { createRange, getItem, sumNumbers } from '@golf/core';
import type { Enclosure } from './handwriting';
import type { CardOptions } from './options';
import type { Random } from './random';

const TEE_COLOURS = { Black: '#222222', Blue: '#1c4f9c', White: '#ffffff', Gold: '#e6c15a', Red: '#b8232f' };
const PLAYER_NAMES = ['Ann', 'Tom', 'Lee', 'Sam'];
const SCORES_TO_PAR = [-1, 0, 0, 0, 0, 1, 1, 1, 1, 1, 2, 2, 2, 3, 4];

export interface Row {
  label: string;
  rating?: string;
  /** One for each of 18 holes; a missing text is a blank cell. */
  texts: string[];
  enclosures?: (Enclosure | undefined)[];
  /** OUT, IN and the total. */
  sums?: string[];
  fill?: string;
  isHandwritten?: boolean;
  hasDiscs?: boolean;
}

export type CardValues = ReturnType<typeof pickValues>;

export function pickValues(random: Random, options: CardOptions) {
  const pars = [0, 1].flatMap(() => random.shuffleItems([3, 3, 4, 4, 4, 4, 5, 4, random.pickItem([3, 4, 5, 5])]));
  const step = options.layout === 'nineHoles' && random.getBoolean() ? 1 : 2;
  const holeHandicaps = random
    .shuffleItems([0, step - 1])
    .flatMap((offset) => random.shuffleItems(createRange(1, 9)).map((rank) => step * rank - offset));
  const firstRating = sumNumbers(pars) * 10 + random.getInteger(-5, 25);
  const firstSlope = random.getInteger(122, 142);
  const tees = Object.entries(TEE_COLOURS)
    .slice(random.getInteger(0, 2))
    .map(([name, fill], index) => ({
      name,
      fill,
      rating: (firstRating - 17 * index - random.getInteger(0, 9)) / 10,
      slope: firstSlope - 5 * index - random.getInteger(0, 3),
      yardages: pars.map((par) => 175 * par - 330 - 18 * index + random.getInteger(-25, 25)),
    }));
  const players = PLAYER_NAMES.slice(0, options.playerCount).map((name) => ({
    name,
    scores: pars.slice(0, options.playedHoleCount).map((par) => par + random.pickItem(SCORES_TO_PAR)),
  }));
  return { pars, holeHandicaps, tees, players };
}

function formatSums(values: number[]) {
  const [front, back] = [values.slice(0, 9), values.slice(9)];
  return (back.length === 9 ? [front, back, values] : [front]).map((part) => String(sumNumbers(part)));
}

function createPlayerRows(random: Random, options: CardOptions, { pars, players }: CardValues): Row[] {
  const [hasSums, plusSign, puttsLabel] = [
    random.getBoolean(0.7),
    random.pickItem(['', '+']),
    random.pickItem(['', 'PUTTS']),
  ];
  const formatDifference = (difference: number) => `${difference > 0 ? plusSign : ''}${difference}`;
  const enclosureByDifference: Record<number, Enclosure> = options.hasEnclosures ? { [-1]: 'circle', 1: 'square' } : {};
  const rows = players.flatMap(({ name, scores }): Row[] => {
    const differences = scores.map((score, index) => score - getItem(pars, index));
    const cells =
      options.notation === 'toPar'
        ? { texts: differences.map(formatDifference) }
        : { texts: scores.map(String), enclosures: differences.map((difference) => enclosureByDifference[difference]) };
    const scoreRow = { label: name.toUpperCase(), ...cells, sums: hasSums ? formatSums(scores) : [] };
    const puttRow = { label: puttsLabel, texts: scores.map(() => String(random.pickItem([1, 2, 2, 2, 3]))) };
    return options.extraRows === 'putts' ? [scoreRow, puttRow] : [scoreRow];
  });
  const [first, second] = players;
  if (options.extraRows === 'matchStatus' && first && second) {
    const outcomes = first.scores.map((score, index) => Math.sign(getItem(second.scores, index) - score));
    const leads = outcomes.map((_, index) => sumNumbers(outcomes.slice(0, index + 1)));
    rows.push({ label: '', texts: leads.map((lead) => (lead === 0 ? 'AS' : formatDifference(lead))) });
  }
  const blankRows = createRange(rows.length, random.getInteger(3, 6)).map(() => ({ label: '', texts: [] }));
  return [...rows, ...blankRows].map((row) => ({ ...row, isHandwritten: true }));
}

export function createTeeRows(random: Random, { tees }: CardValues): Row[] {
  const separator = random.pickItem(['/', '/', ' / ']);
  return tees.map(({ name, fill, rating, slope, yardages }) => ({
    label: name,
    rating: `${rating.toFixed(1)}${separator}${slope}`,
    texts: yardages.map(String),
    sums: formatSums(yardages),
    fill,
  }));
}

/** Returns the card's rows in one of the orders that courses print them in. */
export function createRows(random: Random, options: CardOptions, values: CardValues): Row[] {
  const { pars, holeHandicaps } = values;
  const fill = random.pickItem(['#1f5c3a', '#1b2a4a', '#d9d2b8', '#c5dcc0', '#ffffff']);
  const womensPars = pars.map((par) => (par === 4 && random.getBoolean(0.25) ? 5 : par));
  const addWomensTexts = (texts: string[], womensTexts: string[]) =>
    texts.map((text, index) =>
      options.womensValues === 'afterSlash' && womensTexts[index] !== text ? `${text}/${womensTexts[index]}` : text,
    );
  const handicapLabel = random.pickItem(['Handicap', 'HANDICAP', 'HCP', 'Hdcp', 'Index', 'S.I.']);
  const prefix = options.womensValues === 'ownRows' ? "Men's " : '';

  const hole = {
    label: 'HOLE',
    texts: createRange(1, 18).map(String),
    sums: ['OUT', 'IN', 'TOT'],
    fill,
    hasDiscs: options.hasHoleNumberDiscs,
  };
  const par = {
    label: `${prefix}${random.pickItem(['Par', 'PAR'])}`,
    texts: addWomensTexts(pars.map(String), womensPars.map(String)),
    sums: addWomensTexts(formatSums(pars), formatSums(womensPars)),
    fill,
  };
  const handicap = { label: `${prefix}${handicapLabel}`, texts: holeHandicaps.map(String) };
  const womensRows =
    options.womensValues === 'ownRows'
      ? [
          { label: "Ladies' Par", texts: womensPars.map(String), sums: formatSums(womensPars) },
          {
            label: `Ladies' ${handicapLabel}`,
            texts: [0, 9].flatMap((start) => random.shuffleItems(handicap.texts.slice(start, start + 9))),
          },
        ]
      : [];
  const tees = createTeeRows(random, values);
  const players = createPlayerRows(random, options, values);
  return random.pickItem<Row[]>([
    [hole, ...tees, par, handicap, ...players, ...womensRows],
    [hole, ...tees, ...players.slice(0, 2), par, ...players.slice(2), handicap, ...womensRows],
    [hole, ...tees.slice(0, -1), handicap, ...players, par, ...tees.slice(-1), ...womensRows],
    [
      ...tees.slice(0, -1),
      handicap,
      ...players.slice(0, 4),
      hole,
      par,
      ...players.slice(4),
      ...tees.slice(-1),
      ...womensRows,
    ],
  ]);
}
