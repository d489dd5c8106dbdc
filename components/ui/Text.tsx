import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
  /** Gives digits one width, for numbers that change or stand in a column. */
  isTabular?: boolean;
}

// Large styles are already legible, and at 200% they would break words across lines.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.6,
};

export function Text({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        styles.text,
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
