import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRange, requireDefined } from '@golf/core';
import { createLabels } from '../../src/scorecard-reader/labels';
import { readScorecard } from '../../src/scorecard-reader/read-scorecard';
import { type CardOptions, drawCard, drawTable, PLAIN_CARD } from '../support/drawn-cards';
import { compareReading, isWrong } from './compare-reading';

const TIMEOUT_MS = 150_000;
const HARD_CARD = { ...PLAIN_CARD, playerCount: 2, difficulty: 0.8 };

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'scorecard-reader-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function readImage(image: Buffer) {
  const imagePath = join(directory, 'photo.jpg');
  await writeFile(imagePath, image);
  return readScorecard(imagePath);
}

test(
  'reads the values and names of a neat card exactly',
  async () => {
    const { image, labels } = await drawCard(1, { ...PLAIN_CARD, playerCount: 3, playedHoleCount: 14 });
    expect(createLabels(requireDefined(await readImage(image), 'a reading'))).toEqual(labels);
  },
  TIMEOUT_MS,
);

describe.each<[string, number, Partial<CardOptions>]>([
  [
    'an upside-down card with circles, squares and putts',
    2,
    { quarterTurnCount: 2, hasEnclosures: true, extraRows: 'putts' },
  ],
  [
    'stacked nines with "4/5" pars, turned by EXIF',
    3,
    { layout: 'stacked', womensValues: 'afterSlash', quarterTurnCount: 1, hasExifOrientation: true },
  ],
  ["holes running down the page, with women's columns", 4, { layout: 'vertical', womensValues: 'ownRows' }],
  [
    'a sideways back nine without labels, scored against par',
    5,
    { layout: 'backNineCrop', notation: 'toPar', quarterTurnCount: 3 },
  ],
  [
    'nine holes numbered in discs, with match status',
    6,
    { layout: 'nineHoles', hasHoleNumberDiscs: true, ruling: 'scoreRows', extraRows: 'matchStatus' },
  ],
])('%s', (_title, seed, options) => {
  let comparison: ReturnType<typeof compareReading>;

  beforeAll(async () => {
    const { image, labels } = await drawCard(seed, { ...HARD_CARD, ...options });
    comparison = compareReading(labels, await readImage(image));
  }, TIMEOUT_MS);

  test('has no wrong printed cell', () => {
    expect([...comparison.holes, ...comparison.tees].filter(isWrong)).toEqual([]);
  });

  test('has at least 90% of its scores right', () => {
    expect(comparison.scores.filter(isWrong).length / comparison.scores.length).toBeLessThanOrEqual(0.1);
  });
});

test(
  'reads only tees from the side that holds the ratings',
  async () => {
    const { image, labels } = await drawCard(7, { ...HARD_CARD, layout: 'ratings' });
    expect(createLabels(requireDefined(await readImage(image), 'a reading'))).toEqual(labels);
  },
  TIMEOUT_MS,
);

test(
  'returns null for a multiplication table, although its columns are numbered 1 to 9',
  async () => {
    const rows = createRange(1, 5).map((row) => createRange(1, 9).map((column) => String(row * column)));
    expect(await readImage(await drawTable([['Multiplication table'], ...rows]))).toBeNull();
  },
  TIMEOUT_MS,
);

test('rejects a file that is not an image', async () => {
  await expect(readImage(Buffer.from('not an image'))).rejects.toThrow('unsupported image format');
});
