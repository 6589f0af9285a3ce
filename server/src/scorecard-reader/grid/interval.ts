import { getItem } from '@golf/core';

export interface Interval {
  start: number;
  end: number;
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function getMiddle({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function containsPosition({ start, end }: Interval, position: number): boolean {
  return position >= start && position < end;
}

/** Intersection over union; negative for disjoint intervals. */
export function getOverlap(first: Interval, second: Interval): number {
  const intersection = Math.min(first.end, second.end) - Math.max(first.start, second.start);
  return intersection / (Math.max(first.end, second.end) - Math.min(first.start, second.start));
}

export function createIntervals(boundaries: number[]): Interval[] {
  return boundaries.slice(1).map((end, index) => ({ start: getItem(boundaries, index), end }));
}
