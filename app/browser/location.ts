import type { LocationService } from '../src/services/location';

const POSITION_OPTIONS: PositionOptions = { timeout: 15_000, maximumAge: 300_000 };

export const location: LocationService = {
  requestCoordinates: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(new Error(error.message))),
        POSITION_OPTIONS,
      );
    }),
};
