import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IDENTITY_ZOOM, panBy, type Size, type Zoom, zoomAround } from '@/lib/domain/zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  size: Size;
  /** An inactive view returns to its normal size. */
  isActive: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableView({
  size,
  isActive,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const zoom = useSharedValue<Zoom>(IDENTITY_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  if (isZoomed && !isActive) setIsZoomed(false);

  useEffect(() => {
    if (!isZoomed) {
      zoom.set(withTiming(IDENTITY_ZOOM));
      return undefined;
    }
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(zoomAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, size)),
    )
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));

  // At the normal size, a horizontal drag belongs to the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, size)),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      if (!isZoomed)
        zoom.set(withTiming(zoomAround(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size)));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const transform = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} aria-hidden={!isActive} style={[styles.viewport, size]}>
        <Animated.View style={[styles.content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1 },
});
