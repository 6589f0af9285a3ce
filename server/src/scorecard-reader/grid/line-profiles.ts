import { createRange } from '@golf/core';
import type { Mapping } from '../imaging/geometry';
import { blurColumns, Plane } from '../imaging/plane';
import { CHANNEL_COUNT, type Raster, resampleRaster } from '../imaging/raster';
import { createOffsets } from '../statistics';
import type { Interval } from './interval';

/** Lines are measured at this many pixels for each grid unit, which is about one cell. */
const PIXELS_PER_UNIT = 40;
const SEGMENT_WIDTH = 5;
const SEGMENTS_PER_BAND = PIXELS_PER_UNIT / SEGMENT_WIDTH;
const DERIVATIVE_RADIUS = 2;
/** The squared second derivative that paper texture and compression produce. */
const NOISE_ENERGY = 60;
/** Text curves in both directions and a line in only one; this weighs the other direction against it. */
const CROSS_ENERGY_WEIGHT = 5;
/** For each slope that a line can have, its y offset at each segment of a band. */
const RISES_BY_SLOPE = createOffsets(0.3, 0.07).map((slope) =>
  Int32Array.from({ length: SEGMENTS_PER_BAND }, (_, segment) =>
    Math.round(slope * (segment + 0.5 - SEGMENTS_PER_BAND / 2) * SEGMENT_WIDTH),
  ),
);

/** The strength, from 0 to 1, of a line at a position in grid units. */
export type LineProfile = (position: number) => number;

export interface Peak {
  position: number;
  strength: number;
}

/** Returns, for each short horizontal segment of `image`, how much it resembles a line or a colour edge. */
function measureSegments({ width, height, data }: Raster): Plane {
  const lineEnergy = new Plane(width / SEGMENT_WIDTH, height);
  const crossEnergy = new Plane(width / SEGMENT_WIDTH, height);
  const xStep = DERIVATIVE_RADIUS * CHANNEL_COUNT;
  const yStep = xStep * width;
  const sampleCount = SEGMENT_WIDTH * CHANNEL_COUNT;
  const marginSegmentCount = yStep / sampleCount;
  for (let segment = marginSegmentCount; segment < lineEnergy.values.length - marginSegmentCount; segment++) {
    let ySum = 0;
    let xSum = 0;
    for (let index = segment * sampleCount; index < (segment + 1) * sampleCount; index++) {
      const doubled = 2 * (data[index] ?? 0);
      const yCurvature = (data[index - yStep] ?? 0) + (data[index + yStep] ?? 0) - doubled;
      const xCurvature = (data[index - xStep] ?? 0) + (data[index + xStep] ?? 0) - doubled;
      ySum += yCurvature * yCurvature;
      xSum += xCurvature * xCurvature;
    }
    lineEnergy.values[segment] = ySum / sampleCount;
    crossEnergy.values[segment] = xSum / sampleCount;
  }
  const blurredCrossEnergy = blurColumns(crossEnergy, 1);
  return blurColumns(lineEnergy, 1).mapValues(
    (energy, x, y) => energy / (energy + CROSS_ENERGY_WEIGHT * blurredCrossEnergy.getValue(x, y) + NOISE_ENERGY),
  );
}

function measureBand(segments: Plane, bandIndex: number, y: number): number {
  let maximum = 0;
  for (const rises of RISES_BY_SLOPE) {
    let sum = 0;
    for (let segment = 0; segment < SEGMENTS_PER_BAND; segment++) {
      sum += segments.getValue(bandIndex * SEGMENTS_PER_BAND + segment, y + (rises[segment] ?? 0));
    }
    maximum = Math.max(maximum, sum / SEGMENTS_PER_BAND);
  }
  return maximum;
}

/**
 * Measures the lines that run roughly along the x axis of `mapping`. Returns one profile over the y interval
 * `positions` for each unit of the x interval `bands`. Both intervals have integer ends.
 */
export function measureLineProfiles(
  image: Raster,
  mapping: Mapping,
  bands: Interval,
  positions: Interval,
): LineProfile[] {
  const bandCount = bands.end - bands.start;
  const length = positions.end - positions.start;
  const region: Mapping = (x, y) => mapping(bands.start + x * bandCount, positions.start + y * length);
  const segments = measureSegments(
    resampleRaster(image, region, bandCount * PIXELS_PER_UNIT, length * PIXELS_PER_UNIT),
  );
  const strengths = new Plane(bandCount, segments.height).mapValues((_, bandIndex, y) =>
    measureBand(segments, bandIndex, y),
  );
  // A strong line saturates several pixels; blurring moves its maximum to the middle.
  const blurred = blurColumns(blurColumns(strengths, 2), 2);
  return createRange(0, bandCount - 1).map(
    (bandIndex) => (position) =>
      blurred.getValue(bandIndex, Math.floor((position - positions.start) * PIXELS_PER_UNIT)),
  );
}

/** Returns, in order, the maxima of `profile` in `interval` that reach `minStrength` and are `minSpacing` apart. */
export function findPeaks(profile: LineProfile, interval: Interval, minStrength: number, minSpacing: number): Peak[] {
  const samples = createRange(0, (interval.end - interval.start) * PIXELS_PER_UNIT).map((index) => {
    const position = interval.start + (index + 0.5) / PIXELS_PER_UNIT;
    return { position, strength: profile(position) };
  });
  const maxima = samples.filter(
    ({ strength }, index) =>
      strength >= Math.max(minStrength, samples[index - 1]?.strength ?? 1, samples[index + 1]?.strength ?? 1),
  );
  return suppressPeaks(maxima, () => minSpacing);
}

/** Returns, in order, the `peaks` that have no stronger one within their minimum spacing. */
export function suppressPeaks(peaks: Peak[], getMinSpacing: (peak: Peak) => number): Peak[] {
  const kept: Peak[] = [];
  for (const peak of peaks.toSorted((first, second) => second.strength - first.strength)) {
    if (kept.every(({ position }) => Math.abs(position - peak.position) >= getMinSpacing(peak))) kept.push(peak);
  }
  return kept.sort((first, second) => first.position - second.position);
}
