import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { colors, radii, withOpacity } from '@/constants/theme';
import type { Tier } from '@/lib/domain/catalog';
import { formatCount, formatNumber } from '@/lib/domain/format';
import { getTierIndex, getTierProgress } from '@/lib/domain/tiers';

import { useCountUp } from './use-count-up';

const RINGS = {
  small: { size: 112, strokeWidth: 8, maxFontSize: 26 },
  large: { size: 188, strokeWidth: 12, maxFontSize: 44 },
};

/** The width of a bold tabular digit, as a share of the font size. */
const DIGIT_WIDTH_EM = 0.6;

interface BalanceRingProps {
  balance: number;
  tiers: readonly Tier[];
  size: keyof typeof RINGS;
  /** Closes the ring, for a cruise on which no more points can be earned. */
  isFinal?: boolean;
}

/** The balance in a ring that fills toward the next tier, and glows once when it reaches one. */
export function BalanceRing({ balance, tiers, size, isFinal }: BalanceRingProps): ReactNode {
  const { maxFontSize, ...ring } = RINGS[size];
  const shownBalance = useCountUp(balance);
  const textWidth = ring.size - ring.strokeWidth * 4;
  const digitCount = formatNumber(balance).length;
  const fontSize = Math.min(maxFontSize, textWidth / (digitCount * DIGIT_WIDTH_EM));

  const glowOpacity = useSharedValue(0);
  const glowStyle = useAnimatedStyle(() => ({ opacity: glowOpacity.get() }));
  const previousBalanceRef = useRef(balance);
  useEffect(() => {
    if (getTierIndex(tiers, balance) > getTierIndex(tiers, previousBalanceRef.current)) {
      glowOpacity.set(
        withSequence(withTiming(1, { duration: 900 }), withTiming(0, { duration: 1_400 })),
      );
    }
    previousBalanceRef.current = balance;
  }, [balance, tiers, glowOpacity]);

  return (
    <View accessible role="img" aria-label={`${formatCount(balance, 'point')} earned`}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.glow, glowStyle]} />
      <ProgressRing
        fraction={isFinal && balance > 0 ? 1 : getTierProgress(tiers, shownBalance).fraction}
        {...ring}
      >
        <Text
          variant="display"
          isTabular
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize * -0.03 }}
        >
          {formatNumber(shownBalance)}
        </Text>
        <Text
          variant={size === 'large' ? 'detail' : 'caption'}
          color={size === 'large' ? colors.textOnGradient : colors.textSecondary}
          maxFontSizeMultiplier={1.2}
        >
          {size === 'large' ? 'points earned' : 'points'}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: radii.pill, backgroundColor: withOpacity(colors.accent, 0.25) },
});
