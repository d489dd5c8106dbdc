import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing placeholder. Reanimated holds it still under Reduce Motion. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.tile,
}: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[{ height, width, borderRadius, backgroundColor: colors.raised }, pulseStyle]}
    />
  );
}
