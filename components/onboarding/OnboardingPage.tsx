import { useState, type ComponentType, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing } from '@/constants/theme';

const ILLUSTRATION_WIDTH = 320;
const MIN_ILLUSTRATION_HEIGHT = 140;

export interface PageContent {
  title: string;
  message: string;
  Illustration: ComponentType;
}

/** Scales `children` down to the space that the page's text leaves. */
function ScaleToFit({ children }: { children: ReactNode }): ReactNode {
  const [frame, setFrame] = useState({ width: ILLUSTRATION_WIDTH, height: Infinity });
  const [contentHeight, setContentHeight] = useState(1);
  const scale = Math.min(1, frame.width / ILLUSTRATION_WIDTH, frame.height / contentHeight);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <View
        style={[styles.illustration, { transform: [{ scale }] }]}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

interface OnboardingPageProps extends PageContent {
  width: number;
  isCurrent: boolean;
}

export function OnboardingPage({
  title,
  message,
  Illustration,
  width,
  isCurrent,
}: OnboardingPageProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden={!isCurrent} style={[styles.container, { width }]}>
      <ScrollView contentContainerStyle={styles.page}>
        {!isLargeText && (
          <ScaleToFit>
            <Illustration />
          </ScaleToFit>
        )}
        <View style={styles.text}>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color={colors.textSecondary} isCentered>
            {message}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  frame: {
    flexGrow: 1,
    minHeight: MIN_ILLUSTRATION_HEIGHT,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
  },
  illustration: { position: 'absolute', width: ILLUSTRATION_WIDTH },
  text: { gap: spacing.sm, maxWidth: ILLUSTRATION_WIDTH, alignSelf: 'center' },
});
