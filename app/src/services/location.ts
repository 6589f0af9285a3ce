import type { Coordinates } from '@golf/core';

export interface LocationService {
  /** Shows the system's permission prompt unless the user has answered it before. Rejects when there is no position fix. */
  requestCoordinates(): Promise<Coordinates | 'denied'>;
}
