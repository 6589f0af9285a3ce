import { sumNumbers } from '@golf/core';
import { CHARACTERS } from './models';
import type { Frame } from './recognition';

const BLANK = '';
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

/** The probability of each symbol of a number cell at one time step. */
export type NumberFrame = Map<string, number>;

export function createNumberFrame(frame: Frame): NumberFrame {
  return new Map(
    SYMBOL_CLASSES.map(({ symbol, classIndex, lookAlikeIndexes }) => [
      symbol,
      (frame[classIndex] ?? 0) + LOOK_ALIKE_WEIGHT * sumNumbers(lookAlikeIndexes.map((index) => frame[index] ?? 0)),
    ]),
  );
}

/** The CTC forward algorithm: the total probability of all alignments of `text` with `frames`. */
export function getTextProbability(frames: NumberFrame[], text: string): number {
  const states = [BLANK, ...[...text].flatMap((symbol) => [symbol, BLANK])];
  let forward: number[] = states.map((_, index) => (index === 0 ? 1 : 0));
  for (const frame of frames) {
    const previous = forward;
    forward = states.map((symbol, index) => {
      const skipped = symbol === states[index - 2] ? 0 : (previous[index - 2] ?? 0);
      return ((previous[index] ?? 0) + (previous[index - 1] ?? 0) + skipped) * (frame.get(symbol) ?? 0);
    });
  }
  return sumNumbers(forward.slice(-2));
}
