import { formatToPar } from '../format-text';
import type { RankingRules } from './ranked-match';

export const STROKE_PLAY_RULES: RankingRules = {
  getHoleValue: (netToPar) => netToPar,
  // A card with a pick-up ranks below every card without one.
  compareEntrants: (left, right) => Number(left.hasPickUp) - Number(right.hasPickUp) || left.total - right.total,
  formatTotal: (total) => `at ${formatToPar(total)}`,
};
