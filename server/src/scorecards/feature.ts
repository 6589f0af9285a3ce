import type { Feature } from '../feature';

export const scorecardsFeature: Feature = {};
