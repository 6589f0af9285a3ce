import { sumNumbers } from '@golf/core';
import { CHARACTERS } from './characters';
import type { Frame } from './recognition';

const BLANK = '';
const MIN_PROBABILITY = 1e-5;
/** Limits how much a reading in which the model sees no character is amplified. */
const MIN_CHARACTER_PROBABILITY = 0.01;
/** The weight of a look-alike character, relative to the symbol itself. */
const LOOK_ALIKE_WEIGHT = 0.5;
/** The symbols of a number cell, each with the characters that the model confuses with it. */
const LOOK_ALIKES: Record<string, string> = {
  [BLANK]: ' .,\'"`·•°:_()（）[]、。，',
  '0': 'Oo〇DQΟ○',
  '1': 'lI|i/\\!①',
  '2': 'Zz②乙',
  '3': '③了',
  '4': 'YyHuU④千十牛廿',
  '5': 'Ss$',
  '6': 'bG',
  '7': 'T>子干于',
  '8': 'B&⑧',
  '9': 'gqa',
  '-': '一—~－',
  '+': '十t＋',
  '/': '|',
  E: 'e',
};

const SYMBOL_CLASSES = Object.entries(LOOK_ALIKES).map(([symbol, lookAlikes]) => ({
  symbol,
  classIndex: CHARACTERS.indexOf(symbol),
  lookAlikeIndexes: [...lookAlikes].map((character) => CHARACTERS.indexOf(character)),
}));

/** On handwriting the model spreads probability over thousands of Chinese characters, which cards do not have. */
const PLAUSIBLE_CLASS_INDEXES = CHARACTERS.flatMap((character, index) =>
  /^[ -~]?$/.test(character) || SYMBOL_CLASSES.some(({ lookAlikeIndexes }) => lookAlikeIndexes.includes(index))
    ? index
    : [],
);
const IMPLAUSIBLE_WEIGHT = 0.15;

/** The probability of each text that a number cell may hold. A missing text is improbable. */
export type TextProbabilities = Map<string, number>;

interface Alignment {
  text: string;
  lastSymbol: string;
  probability: number;
}

function sumClasses(frame: Frame, classIndexes: number[]): number {
  return sumNumbers(classIndexes.map((index) => frame[index] ?? 0));
}

function getSymbolProbabilities(frame: Frame): { symbol: string; probability: number }[] {
  const plausibleProbability = sumClasses(frame, PLAUSIBLE_CLASS_INDEXES);
  const total = plausibleProbability + IMPLAUSIBLE_WEIGHT * (1 - plausibleProbability);
  return SYMBOL_CLASSES.map(({ symbol, classIndex, lookAlikeIndexes }) => ({
    symbol,
    probability: ((frame[classIndex] ?? 0) + LOOK_ALIKE_WEIGHT * sumClasses(frame, lookAlikeIndexes)) / total,
  }));
}

function extendAlignments(alignments: Alignment[], frame: Frame): Alignment[] {
  const extended = new Map<string, Alignment>();
  for (const { symbol, probability: symbolProbability } of getSymbolProbabilities(frame)) {
    for (const alignment of alignments) {
      const probability = alignment.probability * symbolProbability;
      if (probability < MIN_PROBABILITY) continue;
      const text = symbol === alignment.lastSymbol ? alignment.text : alignment.text + symbol;
      const key = `${text} ${symbol}`;
      extended.set(key, { text, lastSymbol: symbol, probability: probability + (extended.get(key)?.probability ?? 0) });
    }
  }
  return [...extended.values()];
}

/** CTC prefix search over the symbols of numbers, given that `frames` hold at least one character. */
export function decodeNumber(frames: Frame[]): TextProbabilities {
  const alignments = frames.reduce(extendAlignments, [{ text: '', lastSymbol: BLANK, probability: 1 }]);
  const emptyProbability = alignments.find(({ text }) => text === '')?.probability ?? 0;
  const scale = 1 / Math.max(MIN_CHARACTER_PROBABILITY, 1 - emptyProbability);
  const probabilities: TextProbabilities = new Map();
  for (const { text, probability } of alignments) {
    if (text !== '') probabilities.set(text, probability * scale + (probabilities.get(text) ?? 0));
  }
  return probabilities;
}
