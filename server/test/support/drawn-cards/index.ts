import type { ScorecardLabels } from '../../../src/scorecard-reader/labels';
import { createPrinter, drawArtwork } from './artwork';
import { type CardValues, pickValues } from './content';
import { placeCells, ROW_HEIGHT } from './layout';
import { type CardOptions, pickOptions, PLAIN_CARD } from './options';
import { photographArtwork } from './photo';
import { Random } from './random';

export { type CardOptions, PLAIN_CARD };

const DOCUMENT_WIDTH = 900;

/** Returns the `values` that a photo in `layout` shows. */
function createVisibleLabels(
  { pars, holeHandicaps, tees, players }: CardValues,
  { layout }: CardOptions,
): ScorecardLabels {
  const isHoleVisible = (index: number) =>
    layout !== 'ratings' && layout !== (index < 9 ? 'backNineCrop' : 'nineHoles');
  const maskHoles = (values: number[]) =>
    pars.map((_, index) => (isHoleVisible(index) ? (values[index] ?? null) : null));
  const hasRowLabels = layout !== 'backNineCrop';
  return {
    pars: maskHoles(pars),
    holeHandicaps: maskHoles(holeHandicaps),
    tees: hasRowLabels ? tees.map(({ name, rating, slope }) => ({ name, rating, slope })) : [],
    players: players
      .map(({ name, scores }) => ({ name: hasRowLabels ? name : null, scores: maskHoles(scores) }))
      .filter(({ scores }) => scores.some((score) => score !== null)),
  };
}

/** Draws a JPEG of a scorecard, with the values on it. `seed` decides everything that `overrides` leaves open. */
export async function drawCard(seed: number, overrides: Partial<CardOptions> = {}) {
  const random = new Random(seed);
  const options = { ...pickOptions(random), ...overrides };
  const values = pickValues(random, options);
  const artwork = drawArtwork(random, options, placeCells(random, options, values));
  return {
    image: await photographArtwork(random, options, artwork),
    labels: createVisibleLabels(values, options),
    options,
  };
}

/** Draws a JPEG of a ruled table that is no scorecard. */
export function drawTable(rows: string[][]) {
  const random = new Random(1);
  const printText = createPrinter(random);
  const elements = rows.flatMap((texts, rowIndex) =>
    texts.map((text, columnIndex) => {
      const width = DOCUMENT_WIDTH / texts.length;
      const [x, y] = [columnIndex * width, rowIndex * ROW_HEIGHT];
      const border = `<rect x="${x}" y="${y}" width="${width}" height="${ROW_HEIGHT}" fill="white" stroke="black"/>`;
      return border + printText(text, { x, y, width, height: ROW_HEIGHT });
    }),
  );
  return photographArtwork(random, PLAIN_CARD, {
    svg: elements.join(''),
    width: DOCUMENT_WIDTH,
    height: rows.length * ROW_HEIGHT,
  });
}
