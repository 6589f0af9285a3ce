import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationService } from '../src/services/location';

export const location: LocationService = {
  async requestCoordinates() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
