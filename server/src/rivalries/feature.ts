import type { Feature } from '../feature';

export const rivalriesFeature: Feature = {};
