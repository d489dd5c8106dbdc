import type { TextStyle } from 'react-native';

import type { CabinType } from '@/lib/domain/cabins';

export const colors = {
  background: '#000000',
  card: '#111111',
  raised: '#1A1A1A',
  border: '#2A2A2A',
  borderStrong: '#3F3F3F',
  scrim: '#000000B3',
  text: '#FFFFFF',
  textSecondary: '#A0A0A0',
  textMuted: '#8A8A8A',
  textOnGradient: '#E5E7EB',
  accent: '#22D3EE',
  onAccent: '#000000',
  /** Earned rewards. */
  success: '#10B981',
  /** Plus, Preview and ten days left. */
  warning: '#F59E0B',
  /** Four days left, errors and deletion. It keeps a contrast of 4.5 on its own tint. */
  danger: '#F87171',
} as const;

export const cabinColors: Record<CabinType, string> = {
  interior: '#A8B3C4',
  oceanview: '#60A5FA',
  balcony: '#5EEAD4',
  junior_suite: '#C4A5FD',
  suite: '#F9A8D4',
};

type Gradient = readonly [start: string, end: string];

const SHIP_CLASS_GRADIENTS: Record<string, Gradient> = {
  Icon: ['#701A5B', '#1E1145'],
  Oasis: ['#0B5A6E', '#0A1B3D'],
  Quantum: ['#3730A3', '#0F1035'],
  Freedom: ['#075985', '#081A33'],
  Voyager: ['#065F4B', '#07202B'],
  Radiance: ['#7C3412', '#26112E'],
  Vision: ['#3B4A63', '#0D1424'],
};

export function getShipClassGradient(shipClass: string | undefined): Gradient {
  return SHIP_CLASS_GRADIENTS[shipClass ?? ''] ?? ['#164E63', '#0B1622'];
}

/** Appends an alpha channel to a six-digit hex `color`. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

/** The tinted surface of badges, banners and icon tiles. */
export function getTint(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: withOpacity(color, 0.15), borderColor: withOpacity(color, 0.4) };
}

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radii = { tile: 10, control: 14, card: 16, pill: 999 } as const;

export const sizes = { gutter: 16, touchTarget: 44, control: 52, tabBar: 58 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
