import { getBoxCorners, interpolatePoints, invertMapping, type Mapping } from '../imaging/geometry';
import { getRasterBox, type Raster } from '../imaging/raster';
import { alignColumns } from './columns';
import { getPitch, type HoleAxis, HOLES_PER_NINE, isVerticalAxis } from './hole-axis';
import type { Interval } from './interval';
import { alignRows } from './rows';

/** The usual height of a row, in text heights. */
const ROW_HEIGHT = 2;
/** How far the table can extend from the hole numbers, in grid units. */
const MAX_EXTENT = 26;

/**
 * The table of one nine. In grid coordinates the hole at index `i` spans x from `i` to `i + 1`, the two sum columns
 * follow, and the axis is at y = 0. When holes run down the page, a "row" is a column on the paper.
 */
export interface NineGrid {
  mapping: Mapping;
  isVertical: boolean;
  rows: Interval[];
}

/** Returns grid coordinates from `axis` alone, before any ruled line is known. */
export function createAxisGrid(axis: HoleAxis): NineGrid {
  const { start, end } = axis;
  const isVertical = isVerticalAxis(axis);
  const unit = Math.min(getPitch(axis), ROW_HEIGHT * axis.textHeight);
  const angle = Math.atan2(end.y - start.y, end.x - start.x) + (isVertical ? -Math.PI / 2 : Math.PI / 2);
  const step = { x: unit * Math.cos(angle), y: unit * Math.sin(angle) };
  const mapping: Mapping = (x, y) => {
    const point = interpolatePoints(start, end, (x - 0.5) / (HOLES_PER_NINE - 1));
    return { x: point.x + y * step.x, y: point.y + y * step.y };
  };
  return { mapping, isVertical, rows: [] };
}

export function buildNineGrid(image: Raster, axis: HoleAxis): NineGrid {
  const { mapping: frame, isVertical } = createAxisGrid(axis);
  const offsets = getBoxCorners(getRasterBox(image)).map((corner) => Math.round(invertMapping(frame, corner).y));
  const extent = {
    start: Math.max(-MAX_EXTENT, Math.min(...offsets)),
    end: Math.min(MAX_EXTENT, Math.max(...offsets)),
  };
  return { ...alignRows(image, alignColumns(image, frame, extent), extent), isVertical };
}

/** Returns the mapping from the unit square onto the upright rectangle at `columns` and `row`. */
export function getRegion({ mapping, isVertical }: NineGrid, columns: Interval, row: Interval): Mapping {
  const region: Mapping = (x, y) =>
    mapping(columns.start + x * (columns.end - columns.start), row.start + y * (row.end - row.start));
  return isVertical ? (x, y) => region(y, x) : region;
}

export function getCellRegion(grid: NineGrid, columnIndex: number, row: Interval): Mapping {
  return getRegion(grid, { start: columnIndex, end: columnIndex + 1 }, row);
}
