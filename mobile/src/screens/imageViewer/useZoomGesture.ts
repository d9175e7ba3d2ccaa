import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  constrainZoom,
  initialZoom,
  scaleZoom,
  toggleZoom,
  type Size,
} from '../../domain/imageZoom';
import { animationDurationMs } from '../../theme';

/** Pinch, pan and double tap. They have no effect until `image` is known. */
export function useZoomGesture(image: Size | undefined, viewport: Size) {
  const zoom = useSharedValue(initialZoom);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    if (!image) return;
    const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
    zoom.set(constrainZoom(scaled, image, viewport));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (!image) return;
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, image, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      if (!image) return;
      const target = constrainZoom(toggleZoom(zoom.get(), { x, y }, viewport), image, viewport);
      zoom.set(withTiming({ ...target }, { duration: animationDurationMs }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle };
}
