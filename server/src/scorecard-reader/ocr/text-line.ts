import { type Box, sliceBox } from '../imaging/geometry';
import { getMean } from '../statistics';

export interface RecognizedCharacter {
  text: string;
  probability: number;
  /** From 0 at the region's left edge to 1 at its right edge. */
  position: number;
}

export interface TextLine {
  box: Box;
  text: string;
  /** One for each code unit of `text`. */
  characters: RecognizedCharacter[];
}

export function joinCharacters(characters: RecognizedCharacter[]): string {
  return characters.map(({ text }) => text).join('');
}

/** A part of a `TextLine`. */
export interface TextSpan {
  text: string;
  box: Box;
  /** The probability of its least certain letter or digit. */
  probability: number;
}

/** Returns the `length` characters of `line` from `startIndex`. */
export function getSpan(line: TextLine, startIndex: number, length: number): TextSpan {
  const characters = line.characters.slice(startIndex, startIndex + length);
  const positions = characters.map(({ position }) => position);
  const [start, end] = [Math.min(...positions), Math.max(...positions)];
  return {
    text: joinCharacters(characters),
    box: sliceBox(line.box, (start + end) / 2, (end - start) * line.box.width + line.box.height / 2),
    probability: Math.min(...characters.filter(({ text }) => /\w/.test(text)).map(({ probability }) => probability)),
  };
}

export function getMeanProbability(characters: RecognizedCharacter[]): number {
  return getMean(characters.map(({ probability }) => probability));
}
