import { Dimensions } from 'react-native';

/** A browser always reports a `fontScale` of 1. The large-text screenshots need the layouts that depend on it. */
export function applyFontScale(fontScale: number): void {
  const overwriteFontScale = () => void Object.assign(Dimensions.get('window'), { fontScale });
  overwriteFontScale();
  Dimensions.addEventListener('change', overwriteFontScale);
}
