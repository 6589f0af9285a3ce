import type { Feature } from '../feature';

export const socialSignInFeature: Feature = {};
