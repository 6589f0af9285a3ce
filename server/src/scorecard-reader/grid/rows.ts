import { getItem, sumNumbers } from '@golf/core';
import type { Mapping } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { getMedian, getQuantile } from '../statistics';
import type { ColumnAlignment } from './columns';
import { HOLE_INDEXES } from './hole-axis';
import { createIntervals, getLength, type Interval } from './interval';
import { findPeaks, type LineProfile, measureLineProfiles, type Peak, suppressPeaks } from './line-profiles';
import {
  addWarps,
  createLineFamily,
  type LineTracks,
  NO_WARP,
  sampleTrack,
  scoreWarp,
  searchWarps,
  trackLines,
} from './line-tracking';

/** Rows are followed through the labels before the holes and through the sums and ratings after them. */
const TRACKED_COLUMNS: Interval = { start: -5, end: 14 };
const HOLE_BANDS = HOLE_INDEXES.map((holeIndex) => holeIndex - TRACKED_COLUMNS.start);
const MIDDLE_BAND = getMedian(HOLE_BANDS);
const TRACKING = { startIndex: MIDDLE_BAND, start: NO_WARP, stiffness: 5, minStrength: 0.3 };
const DIRECTION_RADIUS = { shift: 0.2, stretch: 0.24, bend: 0.06 };
const DIRECTION_STEP = 0.012;
/** Prose and the paper's edge should not steer the table's rows. */
const UNRULED_LINE_WEIGHT = 0.25;
const MIN_CERTAIN_ROW_COUNT = 6;
const USUAL_HEIGHT_QUANTILE = 0.35;
const MIN_LINE_STRENGTH = 0.33;
/** The top and bottom edges of dense print are weaker than this. */
const CERTAIN_LINE_STRENGTH = 0.66;
const MIN_ROW_HEIGHT = 0.3;
/** The least distance from an uncertain line to a stronger one, relative to the usual row height. */
const UNCERTAIN_LINE_SPACING = 0.65;

function createRows(lines: Peak[]): Interval[] {
  const isCertain = ({ strength }: Peak): boolean => strength >= CERTAIN_LINE_STRENGTH;
  const createRowsBetween = (peaks: Peak[]): Interval[] => createIntervals(peaks.map(({ position }) => position));
  const heights = createRowsBetween(lines.filter(isCertain)).map(getLength);
  const rowHeight = heights.length >= MIN_CERTAIN_ROW_COUNT ? getQuantile(heights, USUAL_HEIGHT_QUANTILE) : 1;
  return createRowsBetween(suppressPeaks(lines, (line) => (isCertain(line) ? 0 : UNCERTAIN_LINE_SPACING * rowHeight)));
}

function trackRowLines(profiles: LineProfile[], lines: Peak[], { isRuled }: ColumnAlignment): LineTracks {
  const family = createLineFamily(
    lines.map(({ position, strength }) => ({
      position,
      strength: strength ** 2 * (isRuled(position - 0.5) || isRuled(position + 0.5) ? 1 : UNRULED_LINE_WEIGHT),
    })),
  );
  const direction = searchWarps(DIRECTION_RADIUS, DIRECTION_STEP, (candidate) =>
    sumNumbers(
      HOLE_BANDS.map((band) =>
        scoreWarp(family, addWarps(NO_WARP, candidate, band - MIDDLE_BAND), getItem(profiles, band)),
      ),
    ),
  );
  return trackLines(family, profiles, { ...TRACKING, direction });
}

/** Finds the rows within the y interval `extent`, and corrects the mapping so that each has a constant y. */
export function alignRows(
  image: Raster,
  columns: ColumnAlignment,
  extent: Interval,
): { mapping: Mapping; rows: Interval[] } {
  const profiles = measureLineProfiles(image, columns.mapping, TRACKED_COLUMNS, extent);
  const findLines = (tracks: LineTracks, bandIndexes: number[]): Peak[] => {
    const profile: LineProfile = (position) => getMedian(sampleTrack(profiles, tracks, bandIndexes, position));
    return findPeaks(profile, extent, MIN_LINE_STRENGTH, MIN_ROW_HEIGHT);
  };
  const middleLines = findLines((position) => position, [MIDDLE_BAND]);
  if (middleLines.length === 0) return { mapping: columns.mapping, rows: [] };
  const roughLines = findLines(trackRowLines(profiles, middleLines, columns), HOLE_BANDS);
  const tracks = trackRowLines(profiles, roughLines.length > 0 ? roughLines : middleLines, columns);
  return {
    mapping: (x, y) => columns.mapping(x, tracks(y, x - TRACKED_COLUMNS.start - 0.5)),
    rows: createRows(findLines(tracks, HOLE_BANDS)),
  };
}
