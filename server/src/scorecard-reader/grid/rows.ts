import type { Mapping } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { getMedian } from '../statistics';
import { HOLE_INDEXES } from './hole-axis';
import { createIntervals, getLength, type Interval } from './interval';
import { findPeaks, type LineProfile, measureLineProfiles, type Peak, suppressPeaks } from './line-profiles';
import { createLineFamily, type LineTracks, NO_WARP, sampleTrack, trackLines } from './line-tracking';

/** Rows are followed through the labels before the holes and through the sums and ratings after them. */
const TRACKED_COLUMNS: Interval = { start: -5, end: 14 };
const HOLE_BANDS = HOLE_INDEXES.map((holeIndex) => holeIndex - TRACKED_COLUMNS.start);
const MIDDLE_BAND = getMedian(HOLE_BANDS);
const TRACKING = { startIndex: MIDDLE_BAND, start: NO_WARP, direction: NO_WARP, stiffness: 3, minStrength: 0.25 };
const MIN_LINE_STRENGTH = 0.33;
/** The top and bottom edges of dense print are weaker than this. */
const CERTAIN_LINE_STRENGTH = 0.66;
const MIN_ROW_HEIGHT = 0.3;
/** The least distance from an uncertain line to a stronger one, relative to the median row height. */
const UNCERTAIN_LINE_SPACING = 0.65;

function createRows(lines: Peak[]): Interval[] {
  const isCertain = ({ strength }: Peak): boolean => strength >= CERTAIN_LINE_STRENGTH;
  const createRowsBetween = (peaks: Peak[]): Interval[] => createIntervals(peaks.map(({ position }) => position));
  const rowHeight = Math.min(1, getMedian([1, ...createRowsBetween(lines.filter(isCertain)).map(getLength)]));
  return createRowsBetween(suppressPeaks(lines, (line) => (isCertain(line) ? 0 : UNCERTAIN_LINE_SPACING * rowHeight)));
}

/** Finds the rows within the y interval `extent`, and corrects `frame` so that each has a constant y. */
export function alignRows(image: Raster, frame: Mapping, extent: Interval): { mapping: Mapping; rows: Interval[] } {
  const profiles = measureLineProfiles(image, frame, TRACKED_COLUMNS, extent);
  const findLines = (tracks: LineTracks, bandIndexes: number[]): Peak[] => {
    const profile: LineProfile = (position) => getMedian(sampleTrack(profiles, tracks, bandIndexes, position));
    return findPeaks(profile, extent, MIN_LINE_STRENGTH, MIN_ROW_HEIGHT);
  };
  const middleLines = findLines((position) => position, [MIDDLE_BAND]);
  const roughTracks = trackLines(createLineFamily(middleLines), profiles, TRACKING);
  const tracks = trackLines(createLineFamily(findLines(roughTracks, HOLE_BANDS)), profiles, TRACKING);
  return {
    mapping: (x, y) => frame(x, tracks(y, x - TRACKED_COLUMNS.start - 0.5)),
    rows: createRows(findLines(tracks, HOLE_BANDS)),
  };
}
