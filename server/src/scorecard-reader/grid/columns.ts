import { createRange, sumNumbers } from '@golf/core';
import type { Mapping } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { findBest, getMedian, interpolateValues } from '../statistics';
import { HOLES_PER_NINE } from './hole-axis';
import type { Interval } from './interval';
import { findPeaks, type LineProfile, measureLineProfiles } from './line-profiles';
import { addWarps, createLineFamily, NO_WARP, scoreWarp, searchWarps, trackLines, type Warp } from './line-tracking';

const COLUMN_POSITIONS: Interval = { start: -3, end: 15 };
const HOLE_BOUNDARIES = createRange(0, HOLES_PER_NINE);
const COLUMN_LINES = createLineFamily(HOLE_BOUNDARIES.map((position) => ({ position, strength: 1 })));
/** Hole numbers are not always centred in their columns. */
const START_SHIFTS = [0, -0.12, 0.12, -0.26, 0.26];
const DIRECTION_RADIUS: Warp = { shift: 0.4, stretch: 0.16, bend: 0 };
const START_RADIUS: Warp = { shift: 0.1, stretch: 0.2, bend: 0.3 };
const SEARCH_STEP = 0.015;
/** Breaks ties towards the printed numbers' own geometry on a card without vertical lines. */
const DEVIATION_COST = 0.3;
/** Lines this many units from the hole numbers count half. */
const HALF_WEIGHT_DISTANCE = 8;
const TRACKING = { stiffness: 10, minStrength: 0.55 };
const SNAP_RADIUS = 0.2;
const SUM_COLUMN_WIDTH = { minimum: 0.75, usual: 1.3, maximum: 2.9 };
/** The strength of a boundary, relative to the median of the holes' boundaries. */
const MIN_RELATIVE_STRENGTH = 0.7;
/** The strength of a ruled band's lines, relative to the strongest band. */
const MIN_RULED_STRENGTH = 0.45;

function getDistanceWeight(offset: number): number {
  return 1 / (1 + (offset / HALF_WEIGHT_DISTANCE) ** 2);
}

/** Fits straight lines through a vanishing point, which bridges the coloured rows that have no vertical lines. */
function fitStraightLines(profiles: LineProfile[], startIndex: number): { start: Warp; direction: Warp } {
  const totalWeight = sumNumbers(profiles.map((_, index) => getDistanceWeight(index - startIndex)));
  const scoreFit = (start: Warp, direction: Warp): number => {
    const scores = profiles.map((profile, index) => {
      const offset = index - startIndex;
      return getDistanceWeight(offset) * scoreWarp(COLUMN_LINES, addWarps(start, direction, offset), profile);
    });
    return (
      sumNumbers(scores) / totalWeight - DEVIATION_COST * (start.shift ** 2 + start.stretch ** 2 + direction.shift ** 2)
    );
  };
  const fits = START_SHIFTS.map((shift) => {
    const guess = { ...NO_WARP, shift };
    const direction = searchWarps(DIRECTION_RADIUS, SEARCH_STEP, (candidate) => scoreFit(guess, candidate));
    const correction = searchWarps(START_RADIUS, SEARCH_STEP, (candidate) =>
      scoreFit(addWarps(guess, candidate), direction),
    );
    return { start: addWarps(guess, correction), direction };
  });
  return findBest(fits, ({ start, direction }) => scoreFit(start, direction)) ?? { start: NO_WARP, direction: NO_WARP };
}

/** Returns the boundaries of the nine holes and of the two sum columns after them. */
function findBoundaries(profile: LineProfile): number[] {
  const minStrength = MIN_RELATIVE_STRENGTH * getMedian(HOLE_BOUNDARIES.map(profile));
  const findLine = (start: number, end: number): number | undefined =>
    findPeaks(profile, { start, end }, minStrength, SUM_COLUMN_WIDTH.minimum)[0]?.position;
  const findSumEnd = (start: number): number =>
    findLine(start + SUM_COLUMN_WIDTH.minimum, start + SUM_COLUMN_WIDTH.maximum) ?? start + SUM_COLUMN_WIDTH.usual;

  const boundaries = HOLE_BOUNDARIES.map(
    (position) => findLine(position - SNAP_RADIUS, position + SNAP_RADIUS) ?? position,
  );
  const sumEnd = findSumEnd(HOLES_PER_NINE);
  return [...boundaries, sumEnd, findSumEnd(sumEnd)];
}

export interface ColumnAlignment {
  mapping: Mapping;
  /** False where the columns have no ruled lines: outside the table, and in some printed rows. */
  isRuled: (y: number) => boolean;
}

/** Corrects `frame` so that the vertical ruled lines within the y interval `extent` lie at integer x. */
export function alignColumns(image: Raster, frame: Mapping, extent: Interval): ColumnAlignment {
  const profiles = measureLineProfiles(image, (y, x) => frame(x, y), extent, COLUMN_POSITIONS);
  const startIndex = -extent.start;
  const { start, direction } = fitStraightLines(profiles, startIndex);
  const tracks = trackLines(COLUMN_LINES, profiles, { ...TRACKING, startIndex, start, direction });

  const bands = profiles.map((profile, index) => {
    const alignedProfile: LineProfile = (position) => profile(tracks(position, index));
    const strength = scoreWarp(COLUMN_LINES, NO_WARP, alignedProfile);
    return { alignedProfile, strength, weight: getDistanceWeight(index - startIndex) * strength ** 2 };
  });
  const boundaries = findBoundaries((position) =>
    sumNumbers(bands.map(({ alignedProfile, weight }) => weight * alignedProfile(position))),
  );
  // Columns outside the known boundaries have unit width.
  const paddedBoundaries = [Math.min(...boundaries) - 1, ...boundaries, Math.max(...boundaries) + 1];
  const minRuledStrength = MIN_RULED_STRENGTH * Math.max(...bands.map(({ strength }) => strength));
  return {
    mapping: (x, y) => frame(tracks(interpolateValues(paddedBoundaries, x + 1), y + startIndex - 0.5), y),
    isRuled: (y) => (bands[Math.floor(y + startIndex)]?.strength ?? 0) >= minRuledStrength,
  };
}
