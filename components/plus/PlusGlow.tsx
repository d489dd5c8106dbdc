import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, withOpacity } from '@/constants/theme';

/** Fills its parent with the amber wash that marks Plus. */
export function PlusGlow(): ReactNode {
  return (
    <LinearGradient
      colors={[withOpacity(colors.warning, 0.18), withOpacity(colors.warning, 0.02)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const PLUS_OUTLINE = { borderColor: withOpacity(colors.warning, 0.4) };
