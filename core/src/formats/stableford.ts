import { formatCount } from '../format-text';
import type { RankingRules } from './ranked-match';

const POINTS_FOR_PAR = 2;
const MAX_HOLE_POINTS = 6;

export const STABLEFORD_RULES: RankingRules = {
  getHoleValue: (netToPar) => Math.min(MAX_HOLE_POINTS, Math.max(0, POINTS_FOR_PAR - netToPar)),
  compareEntrants: (left, right) => right.total - left.total,
  formatTotal: (total) => `with ${formatCount(total, 'point')}`,
};
