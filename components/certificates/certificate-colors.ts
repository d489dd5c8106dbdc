import { colors } from '@/constants/theme';
import type { CertificateSummary, Urgency } from '@/lib/domain/certificates/certificates';

export const URGENCY_COLORS: Record<Urgency, string> = {
  normal: colors.accent,
  warning: colors.warning,
  critical: colors.danger,
};

export function getCertificateColor({ status, urgency }: CertificateSummary): string {
  if (status === 'open') return URGENCY_COLORS[urgency];
  return status === 'booked' ? colors.success : colors.textSecondary;
}
