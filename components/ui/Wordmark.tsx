import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';

import { Text, type TextProps } from './Text';

export function Wordmark({ variant = 'title' }: Pick<TextProps, 'variant'>): ReactNode {
  return (
    <Text variant={variant}>
      Tide
      <Text variant={variant} color={colors.accent}>
        mark
      </Text>
    </Text>
  );
}
