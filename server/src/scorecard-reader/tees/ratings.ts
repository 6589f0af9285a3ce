import { getSpan, type TextLine, type TextSpan } from '../ocr/text-line';
import { findNeighbour } from './neighbours';

const DECIMAL_RATING = String.raw`[2-8]\d[.,]\d`;
const SLOPE = String.raw`(?<slope>1[0-4]\d|15[0-5]|[6-9]\d|5[5-9])`;
/** In order of trust. The recognizer drops spaces and decimal points, and can read the slash as a digit. */
const PAIR_PATTERNS = [
  String.raw`(?<![\d/.])${SLOPE} ?/ ?(?<rating>${DECIMAL_RATING})(?! ?/)`,
  String.raw`(?<rating>${DECIMAL_RATING})(?:\W{1,3}|\W*slope\W*(?:rating)?\W*)${SLOPE}(?![.,]\d)`,
  String.raw`(?<rating>${DECIMAL_RATING})[17il]??${SLOPE}(?!\d)`,
  String.raw`(?<rating>${DECIMAL_RATING})[017il]?(?=1)${SLOPE}`,
  String.raw`(?<![\d.,/])(?<rating>[367]\d\d?) ?/ ?(?=1)${SLOPE}`,
].map((pattern) => new RegExp(pattern, 'dgi'));
const LONE_RATING = new RegExp(String.raw`(?<!\d)${DECIMAL_RATING}(?!\d)`, 'g');
const LONE_SLOPE = new RegExp(String.raw`^\D*${SLOPE}(?:\D*$|\d{6})`, 'd');
/** How far a slope that is printed apart can be from its rating, in text heights. */
const MAX_SLOPE_DISTANCE = { beside: 12, below: 2.2 };

export interface RatingPair {
  rating: TextSpan;
  slope: TextSpan;
  /** The text before the pair on its line, back to the previous number. */
  prefix: string;
}

function getGroupSpan(line: TextLine, match: RegExpMatchArray, groupName: string): TextSpan {
  const [start, end] = match.indices?.groups?.[groupName] ?? [0, 0];
  return getSpan(line, start, end - start);
}

function getPrefix({ text }: TextLine, index: number): string {
  return text.slice(0, index).replace(/.*\d/, '');
}

/** Returns the pairs within `line`, and the ratings that are left without a slope. */
function parseLine(line: TextLine): { pairs: RatingPair[]; loneRatings: Omit<RatingPair, 'slope'>[] } {
  let remainingText = line.text;
  const pairs = PAIR_PATTERNS.flatMap((pattern) => {
    const matches = [...remainingText.matchAll(pattern)];
    remainingText = remainingText.replace(pattern, (text) => '_'.repeat(text.length));
    return matches.map((match) => ({
      rating: getGroupSpan(line, match, 'rating'),
      slope: getGroupSpan(line, match, 'slope'),
      prefix: getPrefix(line, match.index),
    }));
  });
  const loneRatings = [...remainingText.matchAll(LONE_RATING)].map((match) => ({
    rating: getSpan(line, match.index, match[0].length),
    prefix: getPrefix(line, match.index),
  }));
  return { pairs, loneRatings };
}

/** Finds each course rating on the page together with its slope. */
export function findRatingPairs(lines: TextLine[]): RatingPair[] {
  const parsedLines = lines.map(parseLine);
  const loneSlopes = lines.flatMap((line) => {
    const match = LONE_SLOPE.exec(line.text);
    return match ? getGroupSpan(line, match, 'slope') : [];
  });
  const joinedPairs = parsedLines
    .flatMap(({ loneRatings }) => loneRatings)
    .flatMap(({ rating, prefix }) => {
      const slope =
        findNeighbour(rating.box, loneSlopes, 'right', MAX_SLOPE_DISTANCE.beside) ??
        findNeighbour(rating.box, loneSlopes, 'below', MAX_SLOPE_DISTANCE.below) ??
        findNeighbour(rating.box, loneSlopes, 'left', MAX_SLOPE_DISTANCE.beside);
      return slope ? { rating, slope, prefix } : [];
    });
  return [...parsedLines.flatMap(({ pairs }) => pairs), ...joinedPairs];
}
