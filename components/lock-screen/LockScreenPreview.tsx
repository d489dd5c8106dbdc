import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, getShipClassGradient, radii, spacing } from '@/constants/theme';
import { formatTime } from '@/lib/domain/dates';
import type { LockScreenEntry } from '@/lib/domain/lock-screen';
import { useNow } from '@/lib/services/time';

const WALLPAPER = getShipClassGradient(undefined);
const MAX_FONT_SCALE = 1.15;
const MAX_FULL_SIZE_VALUE_LENGTH = '99,999'.length;

/** Mirrors `CruiseCard` in targets/widget/CruiseViews.swift. */
function ActivityCard({ entry }: { entry: LockScreenEntry }): ReactNode {
  const isValueLong = entry.value.length > MAX_FULL_SIZE_VALUE_LENGTH;
  return (
    <Row gap={spacing.md} style={styles.card}>
      <ProgressRing fraction={entry.fraction} size={isValueLong ? 84 : 72} strokeWidth={6}>
        <Text
          aria-label={entry.headline}
          variant={isValueLong ? 'caption' : 'bodyStrong'}
          allowFontScaling={false}
        >
          {entry.value}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="label" color={colors.accent}>
          {entry.status}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodyStrong">
          {entry.shipName}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="detail" color={colors.textSecondary}>
          {entry.detail}
        </Text>
      </View>
    </Row>
  );
}

/** Mirrors the ongoing notification in lib/native/notifications.ts. */
function NotificationCard({ entry }: { entry: LockScreenEntry }): ReactNode {
  return (
    <View style={[styles.card, styles.notification]}>
      <Text variant="caption" color={colors.textSecondary}>
        Tidemark · {entry.shipName}
      </Text>
      <Text variant="bodyStrong">
        {entry.headline} · {entry.status}
      </Text>
      <Text variant="detail" color={colors.textSecondary}>
        {entry.detail}
      </Text>
      <ProgressBar fraction={entry.fraction} />
    </View>
  );
}

const EntryCard = Platform.OS === 'android' ? NotificationCard : ActivityCard;

interface LockScreenPreviewProps {
  /** Null when the lock screen shows nothing. */
  entry: LockScreenEntry | null;
  /** Shown in place of a null `entry`. */
  emptyMessage: string;
}

export function LockScreenPreview({ entry, emptyMessage }: LockScreenPreviewProps): ReactNode {
  const now = useNow();
  return (
    <LinearGradient colors={WALLPAPER} style={styles.wallpaper}>
      <View aria-hidden style={styles.clock}>
        <Icon name="lock-closed" size={14} color={colors.textOnGradient} />
        <Text variant="display" color={colors.textOnGradient} isTabular>
          {formatTime(now)}
        </Text>
      </View>
      {entry ? (
        <EntryCard entry={entry} />
      ) : (
        <View style={styles.empty}>
          <Text variant="detail" color={colors.textOnGradient} isCentered>
            {emptyMessage}
          </Text>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    padding: spacing.md,
    gap: spacing.lg,
    borderRadius: radii.card,
  },
  clock: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.background },
  notification: { gap: spacing.xs, paddingBottom: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  empty: {
    minHeight: 100,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
});
