import { type Box, getRelativePoint } from '../imaging/geometry';
import { findBest } from '../statistics';

/** Boxes are on one line when their centres are closer in y than this fraction of their summed heights. */
const LINE_TOLERANCE = 0.4;
/** Being off the line counts this many times more than distance along it. */
const OFFSET_COST = 10;

type Direction = 'left' | 'right' | 'above' | 'below';

/** Returns the nearest of `items` in line with `origin`, within `maxDistance` text heights in `direction`. */
export function findNeighbour<Item extends { box: Box }>(
  origin: Box,
  items: Item[],
  direction: Direction,
  maxDistance: number,
): Item | undefined {
  const isHorizontal = direction === 'left' || direction === 'right';
  const candidates = items.flatMap((item) => {
    const { x, y } = getRelativePoint(item.box.center, origin.center, origin.angle);
    const distance = { left: -x, right: x, above: -y, below: y }[direction];
    const offset = Math.abs(isHorizontal ? y : x);
    const maxOffset = isHorizontal
      ? LINE_TOLERANCE * (origin.height + item.box.height)
      : (origin.width + item.box.width) / 2;
    const isInRange = offset < maxOffset && distance > 0 && distance <= maxDistance * origin.height;
    return isInRange ? { item, cost: distance + (isHorizontal ? OFFSET_COST * offset : 0) } : [];
  });
  return findBest(candidates, ({ cost }) => -cost)?.item;
}
