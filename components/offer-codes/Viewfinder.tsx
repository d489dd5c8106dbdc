import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/services';

import { useCameraAccess } from './use-camera-access';

// These leave the manual field in view below the camera on the smallest phone.
const HEIGHT_FRACTION = 0.42;
const COMPACT_HEIGHT_FRACTION = 0.28;
const CORNERS =
  'M2 22V10Q2 2 10 2H22M78 2H90Q98 2 98 10V22M98 78V90Q98 98 90 98H78M22 98H10Q2 98 2 90V78';

interface ViewfinderProps {
  /** Shortens the camera to make room for a notice below it. */
  isCompact: boolean;
  onScan(text: string): void;
}

/** The camera with its guide and torch, or the reason why there is none. */
export function Viewfinder({ isCompact, onScan }: ViewfinderProps): ReactNode {
  const { camera, errorReporter, systemLinks } = useServices();
  const { status, markFailed, retry } = useCameraAccess();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const heightFraction = isCompact ? COMPACT_HEIGHT_FRACTION : HEIGHT_FRACTION;
  const height = Math.round(useWindowDimensions().height * heightFraction);

  if (status === 'denied') {
    return (
      <Banner
        icon="videocam-off"
        title="Camera access is off"
        message="Type the code below, or allow the camera to scan it."
        action={{
          label: 'Open Settings',
          onPress: () => systemLinks.openSettings().catch(errorReporter.report),
        }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="videocam-off"
        title="The camera didn’t start"
        message="Type the code below, or try the camera again."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }

  const guideSize = height * 0.56;
  return (
    <View style={[styles.frame, { height }]}>
      {status === 'ready' && isFocused && (
        <camera.CodeScanner isTorchOn={isTorchOn} onScan={onScan} onError={markFailed} />
      )}
      <Svg
        aria-hidden
        width={guideSize}
        height={guideSize}
        viewBox="0 0 100 100"
        style={styles.guide}
      >
        <Path
          d={CORNERS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.caption}>
        <Text variant="label" maxFontSizeMultiplier={1.2} isCentered>
          Point at the barcode or QR code
        </Text>
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn off the light' : 'Turn on the light'}
          variant={isTorchOn ? 'primary' : 'raised'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  guide: { position: 'relative', marginBottom: spacing.xxl },
  caption: {
    position: 'absolute',
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
});
