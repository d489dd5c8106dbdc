import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 1_100;

/** Returns a whole number that eases to `target` when it changes, or `target` under Reduce Motion. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    const startValue = valueRef.current;
    if (isMotionReduced || startValue === target) return;

    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime ??= time;
      const progress = Math.min((time - startTime) / DURATION_MS, 1);
      const easedProgress = 1 - (1 - progress) ** 3;
      valueRef.current = Math.round(startValue + (target - startValue) * easedProgress);
      setValue(valueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
