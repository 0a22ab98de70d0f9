import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Each pin is a button. Fire `longPress` or `markerDrag` on the map with a position; its props are the map's props. */
function FakeMapView({ label, ...props }) {
  return (
    <View aria-label={label} {...props}>
      {props.pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`Pin ${pin.name}`}
          onPress={() => props.onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}

export function createFakeViewfinder(takePhoto = async () => 'file:///camera.jpg') {
  return function FakeViewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => void onReady(), [onReady]);
    return null;
  };
}

export function createFakeMapServices() {
  return {
    MapView: FakeMapView,
    Viewfinder: createFakeViewfinder(),
    getLocationPermission: jest.fn(async () => 'granted'),
    requestLocationPermission: jest.fn(async () => 'granted'),
    getCurrentPosition: jest.fn(async () => ({ lat: 40.99, lng: 29.03 })),
    requestCameraPermission: jest.fn(async () => true),
    requestLibraryPermission: jest.fn(async () => true),
    pickLibraryPhotos: jest.fn(async () => [{ uri: 'file:///library.jpg', format: 'jpeg' }]),
    resizePhoto: jest.fn(async (uri) => uri.replace('.jpg', '-resized.jpg')),
    openDirections: jest.fn(async () => undefined),
    interceptBackButton: jest.fn(() => () => undefined),
  };
}
