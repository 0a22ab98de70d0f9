import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { Camera } from 'expo-camera';
import { BackHandler, Linking, Platform } from 'react-native';
import type { Position } from '../../lib/geography';
import type { MapServices } from '../MapServices';
import { locationServices } from './locationServices';
import { MapboxMap } from './MapboxMap';
import { NativeViewfinder } from './NativeViewfinder';
import { storeResizedPhoto } from './photoFiles';
import { photoLibraryServices } from './photoLibraryServices';

/** On Android, creating a map without an access token throws, and so does `setTelemetryEnabled`, which creates one. */
export function configureMapbox(accessToken: string | undefined): MapServices['MapView'] {
  if (!accessToken) return null;
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return MapboxMap;
}

function createDirectionsUrl({ lat, lng }: Position): string {
  return Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`;
}

export const nativeMapServices: MapServices = {
  ...locationServices,
  ...photoLibraryServices,
  resizePhoto: storeResizedPhoto,
  MapView: configureMapbox(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN),
  Viewfinder: NativeViewfinder,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async openDirections(destination) {
    await Linking.openURL(createDirectionsUrl(destination));
  },
  interceptBackButton(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
