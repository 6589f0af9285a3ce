const POINTS_TOLERANCE = 0.001;

/** Lists where `actual` differs from the figures that `expected` names. Arrays must have equal lengths. */
export function listDifferences(actual, expected, path = '') {
  if (typeof expected === 'number' && Math.abs(actual - expected) <= POINTS_TOLERANCE) return [];
  if (typeof expected !== 'object')
    return actual === expected ? [] : [`${path}: expected ${expected}, received ${actual}`];
  if (Array.isArray(expected) && actual?.length !== expected.length) {
    return [`${path}: expected ${expected.length} items, received ${actual?.length}`];
  }
  return Object.entries(expected).flatMap(([key, value]) => listDifferences(actual?.[key], value, `${path}.${key}`));
}
