import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { INDEPENDENCE_NOTICE } from '@/components/settings/independence-notice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useSavePreferences } from '@/lib/records/hooks';
import { useNotificationPermission } from '@/lib/records/notification-permission';

import { PointsIllustration, RemindersIllustration, SailingsIllustration } from './illustrations';
import { OnboardingPage, type PageContent } from './OnboardingPage';

const PAGES: PageContent[] = [
  {
    title: 'Know your tier',
    message:
      'Tidemark can’t read the casino’s system. Check your points at any slot machine or the host desk, and type them in.',
    Illustration: PointsIllustration,
  },
  {
    title: 'See your cabins',
    message:
      'See the sailings your points unlock, and what the next tier changes. It works at sea, with no account.',
    Illustration: SailingsIllustration,
  },
  {
    title: 'Miss no deadline',
    message:
      'Get free reminders to redeem points on your last full day, and to book before a certificate expires.',
    Illustration: RemindersIllustration,
  },
];

const LAST_INDEX = PAGES.length - 1;

function PageDots({ pageIndex }: { pageIndex: number }): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`}
      style={styles.dots}
    >
      {PAGES.map(({ title }, index) => (
        <View key={title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </Row>
  );
}

/** Finishing sets `hasOnboarded`, and the root layout's guard then opens Cruises. */
export function Onboarding(): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const permission = useNotificationPermission();
  const savePreferences = useSavePreferences();
  const pagerRef = useRef<ScrollView>(null);
  // Set while the pager animates to a page, since it passes the offsets of other pages.
  const targetIndexRef = useRef<number | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === LAST_INDEX;

  useEffect(() => {
    pagerRef.current?.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
  }, [pageIndex, width, isMotionReduced]);

  function showPage(index: number): void {
    targetIndexRef.current = index;
    setPageIndex(index);
    const page = PAGES[index];
    if (page) AccessibilityInfo.announceForAccessibility(`${page.title}. ${page.message}`);
  }

  function handleScroll(offset: number): void {
    const nearestIndex = Math.round(offset / width);
    if (Math.abs(offset - nearestIndex * width) >= 1) return;
    if (targetIndexRef.current === null) setPageIndex(nearestIndex);
    else if (targetIndexRef.current === nearestIndex) targetIndexRef.current = null;
  }

  const handleBackPress = useEffectEvent(() => {
    if (pageIndex > 0) showPage(pageIndex - 1);
    return pageIndex > 0;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const finishOnboarding = (): Promise<boolean> => savePreferences({ hasOnboarded: true });

  return (
    <View
      style={[
        screenStyles.frame,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <Row isSpread style={styles.header}>
        <Wordmark variant="heading" />
        {!isLastPage && (
          <Button label="Skip" variant="plain" isCompact onPress={() => showPage(LAST_INDEX)} />
        )}
      </Row>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScrollBeginDrag={() => (targetIndexRef.current = null)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      >
        {PAGES.map((page, index) => (
          <OnboardingPage
            key={page.title}
            {...page}
            width={width}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <PageDots pageIndex={pageIndex} />
        {isLastPage ? (
          <Button
            label="Turn on reminders"
            icon="notifications"
            onPress={() => permission.request().then(finishOnboarding)}
          />
        ) : (
          <Button label="Continue" onPress={() => showPage(pageIndex + 1)} />
        )}
        <View style={styles.secondary}>
          {isLastPage ? (
            <Button label="Not now" variant="plain" isCompact onPress={finishOnboarding} />
          ) : (
            <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.4} isCentered>
              {INDEPENDENCE_NOTICE}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: sizes.gutter },
  dots: { justifyContent: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  currentDot: { width: 24, backgroundColor: colors.accent },
  secondary: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
});
