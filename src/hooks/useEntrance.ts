import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** A vertical offset that settles from `fromY` to 0 on mounting, at once under reduced motion. */
export function useEntrance(fromY: number): Animated.Value {
  const reduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(fromY));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: reduced ? 0 : 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [offset, reduced]);
  return offset;
}
