import type { ComponentType, Ref } from 'react';
import type { SpotType } from '../constants/spotTypes';
import type { MapCamera, Position } from '../lib/geography';

export interface MapPin extends Position {
  id: string;
  type: SpotType;
  name: string;
}

export interface MapViewProps {
  label: string;
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  /** Clustered. Keep the array's identity stable: a new one is sent to the renderer in full. */
  pins: MapPin[];
  /** Drawn large, in place of the pin with the same `id`. */
  marker?: Position & { id?: string; type: SpotType };
  userPosition?: Position;
  /** The height of the controls that cover the bottom edge; the attribution stays above them. */
  bottomInset?: number;
  isOffline?: boolean;
  onPinPress?: (pinId: string) => void;
  onPress?: () => void;
  onLongPress?: (position: Position) => void;
  /** Makes the marker draggable. */
  onMarkerDrag?: (position: Position) => void;
}

export interface ViewfinderHandle {
  /** Resolves to the URI of a local file. */
  takePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface LocationServices {
  getLocationPermission: () => Promise<PermissionState>;
  requestLocationPermission: () => Promise<PermissionState>;
  /** May never settle, for example indoors. */
  getCurrentPosition: () => Promise<Position>;
}

export type PhotoFormat = 'jpeg' | 'png';

export interface PickedPhoto {
  uri: string;
  /** The format of the resized copy. */
  format: PhotoFormat;
}

export interface PhotoLibraryServices {
  requestLibraryPermission: () => Promise<boolean>;
  /** Resolves to the selected photos; none when the user cancels. */
  pickLibraryPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
  /** Resolves to the URI of an upright copy that is small enough to upload. */
  resizePhoto: (uri: string, format: PhotoFormat) => Promise<string>;
}

export interface MapServices extends LocationServices, PhotoLibraryServices {
  /** Fills its parent. Null when the build has no Mapbox access token. */
  MapView: ComponentType<MapViewProps> | null;
  /** The live camera image; fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  requestCameraPermission: () => Promise<boolean>;
  /** Opens the device's maps app. */
  openDirections: (destination: Position) => Promise<void>;
  /** `onPress` replaces the default action of Android's back button. Returns the function that unsubscribes. */
  interceptBackButton: (onPress: () => void) => () => void;
}
