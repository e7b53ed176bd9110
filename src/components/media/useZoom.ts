import { useRef, useState } from 'react';
import { Animated, useWindowDimensions, type ViewStyle } from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

const MAX_ZOOM = 5;
const STEP = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  style: Animated.WithAnimatedObject<ViewStyle>;
  /** Zooms with a tap, for people who cannot pinch. */
  toggle: () => void;
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** Pinch and drag for something that fills the window, and cannot be dragged off it. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const view = useRef({ scale: 1, x: 0, y: 0 });
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  function change(times: number, byX = 0, byY = 0): void {
    const next = clamp(view.current.scale * times, 1, MAX_ZOOM);
    const spare = (next - 1) / 2;
    view.current = {
      scale: next,
      x: clamp(view.current.x + byX, -width * spare, width * spare),
      y: clamp(view.current.y + byY, -height * spare, height * spare),
    };
    scale.setValue(next);
    offset.setValue(view.current);
  }

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => change(scaleChange),
  });
  const drag = usePanGesture({
    runOnJS: true,
    onUpdate: ({ changeX, changeY }) => change(1, changeX, changeY),
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag),
    style: { transform: [...offset.getTranslateTransform(), { scale }] },
    toggle: () => change(view.current.scale > 1 ? 0 : STEP),
  };
}
