import type { Feature } from '../feature';

export const expensesFeature: Feature = {};
