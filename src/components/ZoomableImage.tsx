import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RemoteImage, type ImageReference } from './RemoteImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  image: ImageReference;
  label: string;
  /** A horizontal swipe while the image is not zoomed: 1 for the next image, -1 for the previous. */
  onSwipe: (step: number) => void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ image, label, onSwipe }: ZoomableImageProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Fractions, from -1 to 1, of the distance that the image can move, so that zooming out also centres it.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2;
      if (overflow === 0) return;
      panX.set(clamp(panX.get() + changeX / (overflow * width), -1, 1));
      panY.set(clamp(panY.get() + changeY / (overflow * height), -1, 1));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const isSwipe = isSuccessful && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const transformStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * overflow * width },
        { translateY: panY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <RemoteImage image={image} size="large" label={label} contentFit="contain" style={styles.image} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, backgroundColor: 'transparent' },
});
