import type { Feature } from '../feature';

export const guestsFeature: Feature = {};
