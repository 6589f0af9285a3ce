import { getItem, requireDefined } from '@golf/core';
import type { Random } from './random';

/** Pen strokes in a box of `GLYPH_WIDTH` by `GLYPH_HEIGHT`, with the common ways to write each character. */
const STROKES: Record<string, string[]> = {
  '0': ['M5,0 C-1,1 0,14 5,14 C10,14 10,0 4,1'],
  '1': ['M5,0 L5,14', 'M6,0 Q5,7 4,14', 'M2,3 L6,0 L5,14'],
  '2': ['M1,3 C3,-2 12,0 7,7 L1,14 L10,13', 'M1,2 C8,-3 10,5 5,12 C0,18 -2,6 10,14'],
  '3': ['M1,2 C8,-3 12,5 4,6 C13,7 9,17 1,13', 'M1,0 L8,0 L4,6 C12,5 10,17 1,13'],
  '4': ['M2,0 L1,7 L9,7 M8,0 L7,14', 'M7,0 L0,9 L10,9 M7,0 L7,14', 'M2,0 Q-1,10 8,6 M8,0 L8,14'],
  '5': [
    'M9,0 L2,0 L1,6 C12,3 11,17 1,13',
    'M2,1 L2,6 C11,5 10,16 1,13 M3,1 L11,0',
    'M9,0 C0,0 0,5 4,6 C12,8 8,16 1,13',
  ],
  '6': ['M8,0 C0,2 -1,14 5,14 C11,14 11,4 2,9', 'M6,0 C1,5 0,14 5,14 C12,12 8,3 4,13'],
  '7': ['M0,1 L9,0 L4,14', 'M1,3 L1,0 L9,0 Q6,7 5,14', 'M0,0 L9,0 L4,14 M3,7 L10,7'],
  '8': [
    'M8,2 C4,-3 -3,3 5,7 C13,12 3,17 1,12 Q2,8 8,2',
    'M5,0 C0,0 0,6 5,6 C10,6 10,0 5,0 M5,6 C-1,7 0,14 5,14 C10,14 11,7 5,6',
  ],
  '9': ['M8,1 C0,-3 -2,11 8,5 M8,1 L7,14', 'M8,2 C2,-4 -3,10 8,6 M8,1 C10,10 8,16 2,13'],
  '-': ['M1,7 L9,7'],
  '+': ['M1,7 L9,7 M5,3 L5,11'],
  A: ['M0,14 L5,0 L10,14 M2,9 L8,9'],
  E: ['M9,0 L1,0 L1,14 L9,14 M1,7 L7,7'],
  L: ['M1,0 L1,14 L9,14'],
  M: ['M0,14 L1,0 L5,9 L9,0 L10,14'],
  N: ['M1,14 L1,0 L9,14 L9,0'],
  O: ['M5,0 C-2,1 -1,14 5,14 C11,14 12,0 4,0'],
  P: ['M1,14 L1,0 C12,-1 12,8 1,8'],
  S: ['M9,2 C3,-3 -3,4 5,7 C13,10 7,17 1,12'],
  T: ['M0,0 L10,0 M5,0 L5,14'],
  U: ['M1,0 C-1,19 11,19 9,0'],
};
const ENCLOSURE_STROKES = {
  circle: 'M6,-4 C-9,-4 -9,18 5,18 C19,18 19,-5 3,-3',
  square: 'M-5,-3 L15,-3 L15,17 L-5,17 L-5,-4',
};
const GLYPH_WIDTH = 10;
const GLYPH_HEIGHT = 14;
const GLYPH_ADVANCE = 11.5;

export type Enclosure = keyof typeof ENCLOSURE_STROKES;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns a function that writes in one person's hand, as SVG. `messiness` runs from 0 to 1. */
export function createWriter(random: Random, messiness: number) {
  const colour = random.pickItem(['#777', '#555', '#222', '#27408b']);
  const penWidth = random.getNumber(1.6, 3);
  const slant = random.getNumber(-0.1, 0.3) * messiness;
  const size = random.getNumber(0.5, 0.72);
  const styles = new Map(Object.entries(STROKES).map(([character, paths]) => [character, random.pickItem(paths)]));
  const getJitter = (radius: number) => random.getOffset(radius * (0.5 + messiness / 2));

  return (text: string, cell: Rectangle, enclosure?: Enclosure) => {
    const fittingScale = Math.min(
      (cell.height * (enclosure ? 0.52 : size)) / GLYPH_HEIGHT,
      (0.85 * cell.width) / (text.length * GLYPH_ADVANCE),
    );
    const [xScale, yScale] = [fittingScale * (0.95 + getJitter(0.15)), fittingScale * (1 + getJitter(0.16))];
    const centerX = cell.x + cell.width / 2 + getJitter(0.13) * Math.min(cell.width, cell.height);
    const centerY = cell.y + cell.height * (0.5 + getJitter(0.13));
    const [xSkew, ySkew] = [slant + getJitter(0.12), getJitter(0.12) / text.length];
    const placeStroke = (path: string, offset: number) =>
      path.replace(/-?\d+,-?\d+/g, (pair) => {
        const coordinates = pair.split(',').map(Number);
        const x = getItem(coordinates, 0) - GLYPH_WIDTH / 2 + offset + getJitter(0.9);
        const y = getItem(coordinates, 1) - GLYPH_HEIGHT / 2 + getJitter(0.9);
        return `${centerX + (x - xSkew * y) * xScale},${centerY + (y + ySkew * x) * yScale}`;
      });
    const paths = [...text].map((character, index) =>
      placeStroke(
        requireDefined(styles.get(character), `strokes for "${character}"`),
        (index - (text.length - 1) / 2) * GLYPH_ADVANCE,
      ),
    );
    if (enclosure) paths.push(placeStroke(ENCLOSURE_STROKES[enclosure], 0));
    return `<path d="${paths.join(' ')}" fill="none" stroke="${colour}" stroke-width="${penWidth}" stroke-opacity="${random.getNumber(0.75, 1)}" stroke-linecap="round" stroke-linejoin="round"/>`;
  };
}
