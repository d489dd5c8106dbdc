import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.textSecondary }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

/** An icon on a tinted rounded square; `size` is the side of the square. */
export function IconTile({ name, size = 36, color = colors.accent }: IconProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, getTint(color)]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
