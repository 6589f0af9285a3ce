import type { Feature } from '../feature';

export const storiesFeature: Feature = {};
