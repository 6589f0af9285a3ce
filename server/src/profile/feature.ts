import type { Feature } from '../feature';
import { exportAccountAndRounds } from './export-data';

export const profileFeature: Feature = { exportUserData: exportAccountAndRounds };
