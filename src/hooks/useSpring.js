import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Returns an animated value that springs to `toValue`, or jumps under reduced motion. */
export function useSpring(toValue, initialValue = toValue) {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(toValue);
    } else {
      Animated.spring(value, {
        toValue,
        speed: 16,
        bounciness: 4,
        useNativeDriver: true,
      }).start();
    }
  }, [isMotionReduced, toValue, value]);
  return value;
}
