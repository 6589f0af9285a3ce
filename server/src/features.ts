import type { Feature } from './feature';
import { followFeature } from './follow/feature';
import { cleanupFeature } from './jobs/cleanup';
import { roundsFeature } from './rounds/feature';

export const FEATURES: readonly Feature[] = [cleanupFeature, followFeature, roundsFeature];
