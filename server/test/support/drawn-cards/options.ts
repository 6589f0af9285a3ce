import type { Random } from './random';

export interface CardOptions {
  /** `backNineCrop` is a photo of holes 10 to 18 without row labels; `ratings` is the card's other side. */
  layout: 'sideBySide' | 'stacked' | 'vertical' | 'nineHoles' | 'backNineCrop' | 'ratings';
  /** From 0, for a blank card, to 4. */
  playerCount: number;
  playedHoleCount: number;
  notation: 'gross' | 'toPar';
  extraRows: 'none' | 'putts' | 'matchStatus';
  /** Circles for birdies and squares for bogeys. */
  hasEnclosures: boolean;
  womensValues: 'none' | 'ownRows' | 'afterSlash';
  /** Which rows have ruled lines. */
  ruling: 'all' | 'scoreRows';
  hasHoleNumberDiscs: boolean;
  /** From 0, for neat writing on a flat scan, to 1, for a hurried hand, tilt, a fold, shadow and blur. */
  difficulty: number;
  quarterTurnCount: number;
  /** True when EXIF data says how to turn the photo upright. */
  hasExifOrientation: boolean;
}

/** A flat, neat, blank card. */
export const PLAIN_CARD: CardOptions = {
  layout: 'sideBySide',
  playerCount: 0,
  playedHoleCount: 18,
  notation: 'gross',
  extraRows: 'none',
  hasEnclosures: false,
  womensValues: 'none',
  ruling: 'all',
  hasHoleNumberDiscs: false,
  difficulty: 0,
  quarterTurnCount: 0,
  hasExifOrientation: false,
};

export function pickOptions(random: Random): CardOptions {
  return {
    layout: random.getBoolean(0.45)
      ? 'sideBySide'
      : random.pickItem(['stacked', 'stacked', 'vertical', 'vertical', 'nineHoles', 'backNineCrop', 'ratings']),
    playerCount: random.getInteger(0, 4),
    playedHoleCount: random.pickItem([18, 18, 18, 18, 14, 9]),
    notation: random.getBoolean(0.2) ? 'toPar' : 'gross',
    extraRows: random.pickItem(['none', 'none', 'putts', 'matchStatus']),
    hasEnclosures: random.getBoolean(0.4),
    womensValues: random.pickItem(['none', 'ownRows', 'afterSlash']),
    ruling: random.getBoolean(0.2) ? 'scoreRows' : 'all',
    hasHoleNumberDiscs: random.getBoolean(0.12),
    difficulty: random.getNumber(0.3, 1),
    quarterTurnCount: random.pickItem([0, 0, 0, 1, 2, 3]),
    hasExifOrientation: random.getBoolean(0.3),
  };
}
