import type { LocationService } from '../src/services/location';

export const location: LocationService = {};
