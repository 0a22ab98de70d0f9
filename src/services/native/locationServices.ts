import * as Location from 'expo-location';
import type { LocationServices } from '../MapServices';

export const locationServices: LocationServices = {
  getLocationPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestLocationPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
