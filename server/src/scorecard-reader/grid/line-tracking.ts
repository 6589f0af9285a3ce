import { getItem, sumNumbers } from '@golf/core';
import { clampNumber, createOffsets, findBest, interpolateValues } from '../statistics';
import type { LineProfile, Peak } from './line-profiles';

const BEND_STIFFNESS = 4;
const SEARCH_STEP = 0.02;
const SEARCH_RADIUS = { shift: 0.25, stretch: 0.2, bend: 0.06 };
/** The fraction of a band's correction that carries over as the lines' direction. */
const DIRECTION_GAIN = 0.6;
/** The bend is not extrapolated further than this many radii from the centre. */
const MAX_BEND_OFFSET = 1.5;

/** How a family of lines is displaced in one band: a quadratic in the offset from the family's centre. */
export interface Warp {
  shift: number;
  stretch: number;
  bend: number;
}

export const NO_WARP: Warp = { shift: 0, stretch: 0, bend: 0 };

/** Lines that are parallel on the paper. A line's `strength` is its weight. */
export interface LineFamily {
  lines: Peak[];
  center: number;
  radius: number;
}

export function createLineFamily(lines: Peak[]): LineFamily {
  const totalWeight = sumNumbers(lines.map(({ strength }) => strength));
  const weighted = lines.map(({ position, strength }) => ({ position, strength: strength / totalWeight }));
  const center = sumNumbers(weighted.map(({ position, strength }) => position * strength));
  const variance = sumNumbers(weighted.map(({ position, strength }) => (position - center) ** 2 * strength));
  return { lines: weighted, center, radius: Math.max(1, Math.sqrt(3 * variance)) };
}

export function addWarps(first: Warp, second: Warp, factor = 1): Warp {
  return {
    shift: first.shift + second.shift * factor,
    stretch: first.stretch + second.stretch * factor,
    bend: first.bend + second.bend * factor,
  };
}

function applyWarp({ center, radius }: LineFamily, { shift, stretch, bend }: Warp, position: number): number {
  const offset = (position - center) / radius;
  const bendOffset = clampNumber(offset, -MAX_BEND_OFFSET, MAX_BEND_OFFSET);
  return position + shift + stretch * offset + bend * (bendOffset * bendOffset - 1 / 3);
}

/** Returns the weighted mean strength of `profile` at the warped lines of `family`. */
export function scoreWarp(family: LineFamily, warp: Warp, profile: LineProfile): number {
  let score = 0;
  for (const { position, strength } of family.lines) score += strength * profile(applyWarp(family, warp, position));
  return score;
}

/** Returns the warp within `radius` of `NO_WARP` with the highest score. */
export function searchWarps(radius: Warp, step: number, getScore: (warp: Warp) => number): Warp {
  const straightWarps = createOffsets(radius.shift, step).flatMap((shift) =>
    createOffsets(radius.stretch, step).map((stretch) => ({ shift, stretch, bend: 0 })),
  );
  const straight = findBest(straightWarps, getScore) ?? NO_WARP;
  return (
    findBest(
      createOffsets(radius.bend, step).map((bend) => ({ ...straight, bend })),
      getScore,
    ) ?? straight
  );
}

export interface TrackingOptions {
  startIndex: number;
  /** The warp at `startIndex`, and its change from one band to the next. */
  start: Warp;
  direction: Warp;
  /** The cost of a squared change of direction, in mean line strength. */
  stiffness: number;
  /** The lines continue straight through a band where their mean strength is lower. */
  minStrength: number;
}

function followLines(family: LineFamily, profiles: LineProfile[], options: TrackingOptions): Warp[] {
  let { start: warp, direction } = options;
  return profiles.map((profile) => {
    warp = addWarps(warp, direction);
    const correction = searchWarps(SEARCH_RADIUS, SEARCH_STEP, (candidate) => {
      const cost =
        options.stiffness * (candidate.shift ** 2 + candidate.stretch ** 2 + BEND_STIFFNESS * candidate.bend ** 2);
      return scoreWarp(family, addWarps(warp, candidate), profile) - cost;
    });
    if (scoreWarp(family, addWarps(warp, correction), profile) >= options.minStrength) {
      warp = addWarps(warp, correction);
      direction = addWarps(direction, { ...correction, bend: 0 }, DIRECTION_GAIN);
    }
    return warp;
  });
}

/** Returns where the line at `position` crosses the fractional `bandIndex`. */
export type LineTracks = (position: number, bandIndex: number) => number;

/** Follows `family` through curls and folds, band by band in both directions from `profiles[startIndex]`. */
export function trackLines(family: LineFamily, profiles: LineProfile[], options: TrackingOptions): LineTracks {
  const reverseOptions = { ...options, direction: addWarps(NO_WARP, options.direction, -1) };
  const warps = [
    ...followLines(family, profiles.slice(0, options.startIndex).reverse(), reverseOptions).reverse(),
    options.start,
    ...followLines(family, profiles.slice(options.startIndex + 1), options),
  ];
  const shifts = warps.map(({ shift }) => shift);
  const stretches = warps.map(({ stretch }) => stretch);
  const bends = warps.map(({ bend }) => bend);
  return (position, bandIndex) => {
    const shift = interpolateValues(shifts, bandIndex);
    const stretch = interpolateValues(stretches, bandIndex);
    return applyWarp(family, { shift, stretch, bend: interpolateValues(bends, bandIndex) }, position);
  };
}

/** Returns the strength of the tracked line at `position` in each of `bandIndexes`. */
export function sampleTrack(
  profiles: LineProfile[],
  tracks: LineTracks,
  bandIndexes: number[],
  position: number,
): number[] {
  return bandIndexes.map((bandIndex) => getItem(profiles, bandIndex)(tracks(position, bandIndex)));
}
