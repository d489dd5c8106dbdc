import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors, getShipClassGradient } from '@/constants/theme';

const HULL = 'M6 50H164L150 70H16Q8 64 6 50Z';
const DECKS = 'M14 41H146L151 48H11ZM20 32H136L142 39H17ZM28 23H124L131 30H24Z';
const FUNNELS = 'M44 8H56L60 21H42ZM66 12H76L79 21H64ZM104 14H116L120 21H102Z';
const BACK_WAVE = 'M0 12Q25 2 50 12T100 12T150 12T200 12T250 12T300 12T350 12T400 12V32H0Z';
const FRONT_WAVE = 'M0 18Q33 28 66 18T133 18T200 18T266 18T333 18T400 18V32H0Z';

/** In a narrower window, or with larger text, a header's words run across the ship. */
const MIN_SCALED_WIDTH_FOR_SHIP = 350;

interface ShipBackdropProps {
  shipClass: string | undefined;
  hasShip?: boolean;
}

/** Fills its parent with the gradient of a ship class, with waves and a ship at the bottom. */
export function ShipBackdrop({ shipClass, hasShip = true }: ShipBackdropProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={getShipClassGradient(shipClass)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {hasShip && width / fontScale >= MIN_SCALED_WIDTH_FOR_SHIP && (
        <Svg width={136} height={56} viewBox="0 0 170 70" style={styles.ship}>
          <Path d={HULL + DECKS + FUNNELS} fill={colors.text} opacity={0.1} />
        </Svg>
      )}
      <Svg
        width="100%"
        height={26}
        viewBox="0 0 400 32"
        preserveAspectRatio="none"
        style={styles.waves}
      >
        <G fill={colors.text} fillOpacity={0.05}>
          <Path d={BACK_WAVE} />
          <Path d={FRONT_WAVE} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ship: { position: 'absolute', right: 10, bottom: 15 },
  waves: { position: 'absolute', bottom: 0 },
});
