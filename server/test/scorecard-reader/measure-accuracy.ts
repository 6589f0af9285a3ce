/**
 * `npm run -s scorecard:accuracy -- DIRECTORY` measures the reader on photos that each have a label file, such as
 * card.jpg and card.json. `npm run -s scorecard:accuracy -- 1001-1040` measures it on the drawn cards of those seeds.
 */
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRange } from '@golf/core';
import { readScorecard } from '../../src/scorecard-reader/read-scorecard';
import { countItems, getMedian } from '../../src/scorecard-reader/statistics';
import { drawCard } from '../support/drawn-cards';
import { type CellComparison, compareReading, isWrong } from './compare-reading';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;
const GROUP_TITLES = { holes: 'Pars and hole handicaps', tees: 'Ratings and slopes', scores: 'Handwritten scores' };
const GROUPS = ['holes', 'tees', 'scores'] as const;

function formatShare(count: number, total: number) {
  return total === 0 ? '-' : `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}

function formatAccuracy(cells: CellComparison[]) {
  return formatShare(cells.length - countItems(cells, isWrong), cells.length);
}

function formatFlagged(cells: CellComparison[]) {
  return formatShare(
    countItems(cells, ({ isDoubtful }) => isDoubtful),
    cells.length,
  );
}

async function measurePhoto(directory: string, fileName: string) {
  const labels = JSON.parse(await readFile(join(directory, fileName.replace(IMAGE_EXTENSION, '.json')), 'utf8'));
  const startTime = performance.now();
  const comparison = compareReading(labels, await readScorecard(join(directory, fileName)));
  const seconds = (performance.now() - startTime) / 1000;
  const accuracies = GROUPS.map((group) => `${group} ${formatAccuracy(comparison[group])}`);
  console.log(`${fileName}: ${accuracies.join(', ')}, ${seconds.toFixed(1)} s`);
  return { comparison, seconds };
}

async function measureDirectory(directory: string) {
  const fileNames = (await readdir(directory)).filter((fileName) => IMAGE_EXTENSION.test(fileName));
  if (fileNames.length === 0) throw new Error(`${directory} holds no JPEG, PNG or WebP file`);
  const results = [];
  for (const fileName of fileNames) results.push(await measurePhoto(directory, fileName));

  for (const group of GROUPS) {
    const cells = results.flatMap(({ comparison }) => comparison[group]);
    const flagged = `${formatFlagged(cells.filter(isWrong))} of wrong, ${formatFlagged(cells.filter((cell) => !isWrong(cell)))} of right`;
    console.log(`${GROUP_TITLES[group]}: ${formatAccuracy(cells)} right; flagged ${flagged}`);
  }
  const times = results.map(({ seconds }) => seconds);
  console.log(`Seconds a card: median ${getMedian(times).toFixed(1)}, maximum ${Math.max(...times).toFixed(1)}`);
}

async function measureDrawnCards(seeds: number[]) {
  const directory = await mkdtemp(join(tmpdir(), 'drawn-cards-'));
  try {
    for (const seed of seeds) {
      const { image, labels, options } = await drawCard(seed);
      await writeFile(join(directory, `${seed}-${options.layout}.jpg`), image);
      await writeFile(join(directory, `${seed}-${options.layout}.json`), JSON.stringify(labels));
    }
    await measureDirectory(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const source = process.argv[2];
const seedRange = source?.match(/^(\d+)-(\d+)$/);
if (seedRange) {
  await measureDrawnCards(createRange(Number(seedRange[1]), Number(seedRange[2])));
} else if (source) {
  await measureDirectory(source);
} else {
  console.error('Usage: npm run -s scorecard:accuracy -- DIRECTORY | FIRST_SEED-LAST_SEED');
  process.exitCode = 2;
}
