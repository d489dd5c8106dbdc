import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';
import {
  CERTIFICATE_STATUS_LABELS,
  formatDaysLeft,
  type CertificateSummary,
} from '@/lib/domain/certificates/certificates';

import { getCertificateColor } from './certificate-colors';

const NOTCH_RADIUS = 8;
const OUTLINE_OPACITY = 0.35;

interface TicketProps {
  color: string;
  children: ReactNode;
  /** The content below the perforation. */
  stub: ReactNode;
}

/** A tinted card with a notched perforation between its body and its stub. */
export function Ticket({ color, children, stub }: TicketProps): ReactNode {
  const outline = { borderColor: withOpacity(color, OUTLINE_OPACITY) };
  return (
    <View style={[styles.ticket, outline]}>
      <LinearGradient
        colors={[withOpacity(color, 0.04), withOpacity(color, 0.16)]}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={styles.gradient}
      />
      <View style={styles.body}>{children}</View>
      <View aria-hidden style={styles.perforation}>
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={outline.borderColor} strokeDasharray={[4, 4]} />
        </Svg>
        <View style={[styles.notch, styles.leftNotch, outline]} />
        <View style={[styles.notch, styles.rightNotch, outline]} />
      </View>
      <Row isSpread isWrapping gap={0}>
        {stub}
      </Row>
    </View>
  );
}

interface TicketHeadProps {
  children: ReactNode;
  /** A countdown or a badge. Large text moves it below `children`. */
  status?: ReactNode;
}

export function TicketHead({ children, status }: TicketHeadProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[ticketStyles.head, isLargeText && styles.stackedHead]}>
      <View style={isLargeText ? styles.stackedText : ticketStyles.headText}>{children}</View>
      {status && <Row>{status}</Row>}
    </View>
  );
}

interface TicketActionProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  color?: string;
  onPress(): void;
}

export function TicketAction({
  label,
  accessibilityLabel = label,
  icon,
  color = colors.text,
  onPress,
}: TicketActionProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={ticketStyles.stubItem}>
      <Text variant="label" color={color} isTabular>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

export function Countdown({ daysLeft, color }: { daysLeft: number; color: string }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <Text variant="subheading" color={color}>
        {formatDaysLeft(daysLeft)}
      </Text>
    );
  }
  const unit = daysLeft === 1 ? 'day left' : 'days left';
  return (
    <View style={styles.countdown}>
      <Text variant="heading" color={color} isTabular>
        {daysLeft === 0 ? 'Today' : daysLeft}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {daysLeft === 0 ? 'last day' : unit}
      </Text>
    </View>
  );
}

/** The countdown of an open certificate, or the status of a closed one. */
export function TicketStatus({ summary }: { summary: CertificateSummary }): ReactNode {
  const color = getCertificateColor(summary);
  return summary.status === 'open' ? (
    <Countdown daysLeft={summary.daysLeft} color={color} />
  ) : (
    <Badge label={CERTIFICATE_STATUS_LABELS[summary.status]} color={color} />
  );
}

export const ticketStyles = StyleSheet.create({
  head: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  headText: { flex: 1, gap: spacing.xxs },
  stubItem: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});

const styles = StyleSheet.create({
  ticket: { width: '100%', borderRadius: radii.card, borderWidth: 1, backgroundColor: colors.card },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.card - 1 },
  body: { flexGrow: 1 },
  stackedHead: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  stackedText: { gap: spacing.xxs },
  perforation: { paddingHorizontal: spacing.lg },
  notch: {
    position: 'absolute',
    top: 1 - NOTCH_RADIUS,
    width: NOTCH_RADIUS + 1,
    height: NOTCH_RADIUS * 2,
    borderWidth: 1,
    backgroundColor: colors.background,
  },
  leftNotch: {
    left: -1,
    borderLeftWidth: 0,
    borderTopRightRadius: NOTCH_RADIUS,
    borderBottomRightRadius: NOTCH_RADIUS,
  },
  rightNotch: {
    right: -1,
    borderRightWidth: 0,
    borderTopLeftRadius: NOTCH_RADIUS,
    borderBottomLeftRadius: NOTCH_RADIUS,
  },
  countdown: { alignItems: 'flex-end' },
});
