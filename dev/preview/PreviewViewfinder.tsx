import { Image } from 'expo-image';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ILLUSTRATIONS } from '../../src/constants/illustrations';
import type { ViewfinderProps } from '../../src/services/MapServices';

/** Shows an illustration in place of the camera image, and returns it as the photo. */
export function PreviewViewfinder({ ref, onReady }: ViewfinderProps) {
  const uriRef = useRef('');
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(uriRef.current) }));
  return (
    <Image
      source={ILLUSTRATIONS.emptyCart}
      accessibilityLabel=""
      onLoad={({ source }) => {
        uriRef.current = source.url;
        onReady();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
