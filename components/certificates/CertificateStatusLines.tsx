import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import {
  CERTIFICATE_STATUS_LABELS,
  type CertificateSummary,
} from '@/lib/domain/certificates/certificates';
import { formatShortDate } from '@/lib/domain/dates';
import { formatUsd } from '@/lib/domain/format';

import { getCertificateColor } from './certificate-colors';
import { useCruiseCertificates } from './use-certificates';

function StatusLine({ summary }: { summary: CertificateSummary }): ReactNode {
  const { certificate, status, expiresOn } = summary;
  const color = getCertificateColor(summary);
  return (
    <Row>
      <Icon name="ticket-outline" size={16} color={color} />
      <Row isSpread isWrapping rowGap={0} style={styles.text}>
        <Text variant="detail" color={colors.textSecondary}>
          {certificate.value === null
            ? 'Certificate'
            : `${formatUsd(certificate.value)} certificate`}
        </Text>
        <Text variant="label" color={color}>
          {status === 'open'
            ? `Book by ${formatShortDate(expiresOn)}`
            : CERTIFICATE_STATUS_LABELS[status]}
        </Text>
      </Row>
    </Row>
  );
}

interface CertificateStatusLinesProps {
  cruiseId: string;
  /** For a card right below the pinned tickets, which already show the open ones. */
  isOpenHidden?: boolean;
}

/** One line per certificate. It holds no control, so it can sit inside a pressable card. */
export function CertificateStatusLines({
  cruiseId,
  isOpenHidden = false,
}: CertificateStatusLinesProps): ReactNode {
  const summaries = useCruiseCertificates(cruiseId).filter(
    ({ status }) => !isOpenHidden || status !== 'open',
  );
  if (summaries.length === 0) return null;
  return (
    <View style={styles.lines}>
      {summaries.map((summary) => (
        <StatusLine key={summary.certificate.id} summary={summary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  text: { flex: 1 },
});
