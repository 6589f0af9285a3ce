import { getBoxCorners, interpolatePoints, invertMapping, type Mapping, type Point } from '../imaging/geometry';
import { getRasterBox, type Raster } from '../imaging/raster';
import { alignColumns, type ColumnAlignment } from './columns';
import { getPitch, HOLE_COLUMNS, type HoleAxis, HOLES_PER_NINE, isVerticalAxis } from './hole-axis';
import { containsPosition, type Interval } from './interval';
import { alignRows } from './rows';

/** The usual height of a row, in text heights. */
const ROW_HEIGHT = 2;
/** How far the table can extend from the hole numbers, in grid units. */
const MAX_EXTENT = 34;

/** Something for the front nine and for the back nine, either of which may be missing from the photo. */
export type Nines<Value> = [front: Value | undefined, back: Value | undefined];

/**
 * The table of one nine. In grid coordinates the hole at index `i` spans x from `i` to `i + 1`, the two sum columns
 * follow, and the axis is at y = 0. When holes run down the page, a "row" is a column on the paper.
 */
export interface NineGrid extends ColumnAlignment {
  isVertical: boolean;
  rows: Interval[];
}

/** Returns grid coordinates from `axis` alone, before any ruled line is known. */
function createAxisFrame(axis: HoleAxis): Mapping {
  const { start, end } = axis;
  const isVertical = isVerticalAxis(axis);
  const unit = Math.min(getPitch(axis), ROW_HEIGHT * axis.textHeight);
  const angle = Math.atan2(end.y - start.y, end.x - start.x) + (isVertical ? -Math.PI / 2 : Math.PI / 2);
  const step = { x: unit * Math.cos(angle), y: unit * Math.sin(angle) };
  return (x, y) => {
    const point = interpolatePoints(start, end, (x - 0.5) / (HOLES_PER_NINE - 1));
    return { x: point.x + y * step.x, y: point.y + y * step.y };
  };
}

/** Returns the middle of `other` in the grid coordinates of `axis`. */
export function locateAxis(axis: HoleAxis, other: HoleAxis): Point {
  return invertMapping(createAxisFrame(axis), interpolatePoints(other.start, other.end, 0.5));
}

/** Returns the y interval that the table can cover: up to the page's edge, or to a nine in the same columns. */
function findExtent(image: Raster, axis: HoleAxis, otherAxis: HoleAxis | undefined): Interval {
  const frame = createAxisFrame(axis);
  const cornerOffsets = getBoxCorners(getRasterBox(image)).map((corner) => invertMapping(frame, corner).y);
  const limits = [Math.min(...cornerOffsets), Math.max(...cornerOffsets), -MAX_EXTENT, MAX_EXTENT];
  const other = otherAxis && locateAxis(axis, otherAxis);
  if (other && containsPosition(HOLE_COLUMNS, other.x)) limits.push(other.y);
  return {
    start: Math.floor(Math.max(...limits.filter((limit) => limit < 0))),
    end: Math.ceil(Math.min(...limits.filter((limit) => limit > 0))),
  };
}

export function buildNineGrid(image: Raster, axis: HoleAxis, otherAxis: HoleAxis | undefined): NineGrid {
  const extent = findExtent(image, axis, otherAxis);
  const columns = alignColumns(image, createAxisFrame(axis), extent);
  return { ...columns, ...alignRows(image, columns, extent), isVertical: isVerticalAxis(axis) };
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
