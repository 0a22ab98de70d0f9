import { formatPosition } from '../../src/lib/geography';
import type { MapServices } from '../../src/services/MapServices';
import { locationServices } from '../../src/services/native/locationServices';
import { photoLibraryServices } from '../../src/services/native/photoLibraryServices';
import { PreviewMap } from './map/PreviewMap';
import { PreviewViewfinder } from './PreviewViewfinder';
import { showBanner } from './showBanner';

// expo-location, expo-image-picker and expo-image-manipulator also run in a browser.
export const previewMapServices: MapServices = {
  ...locationServices,
  ...photoLibraryServices,
  MapView: PreviewMap,
  Viewfinder: PreviewViewfinder,
  requestCameraPermission: () => Promise.resolve(true),
  openDirections: (destination) =>
    Promise.resolve(showBanner('Maps app', `Directions to ${formatPosition(destination)}`)),
  interceptBackButton: () => () => undefined,
};
