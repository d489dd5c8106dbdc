import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenRoute } from '@/components/reminders/use-open-route';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { shortenShipName } from '@/lib/domain/catalog';
import {
  CERTIFICATE_STATUS_LABELS,
  formatCertificateTitle,
  formatDaysLeft,
  type CertificateSummary,
} from '@/lib/domain/certificates/certificates';
import { formatDate, formatShortDate } from '@/lib/domain/dates';
import { formatTier } from '@/lib/domain/tiers';

import { BookingDetails } from './BookingDetails';
import { getCertificateColor } from './certificate-colors';
import { CopyCodeAction } from './CopyCodeAction';
import { Ticket, TicketAction, TicketHead, TicketStatus } from './Ticket';

interface CertificateTicketProps {
  summary: CertificateSummary;
  /** Uses smaller type and names the ship, for a ticket shown away from its cruise. */
  isCompact?: boolean;
}

function formatDeadline({ status, expiresOn }: CertificateSummary): string | null {
  if (status === 'open') return `Book by ${formatShortDate(expiresOn)}`;
  return status === 'booked' ? null : `Deadline ${formatDate(expiresOn)}`;
}

export function CertificateTicket({
  summary,
  isCompact = false,
}: CertificateTicketProps): ReactNode {
  const { certificate, status, daysLeft, shipName, tier } = summary;
  const openRoute = useOpenRoute();
  const params = { certificateId: certificate.id };
  const title = formatCertificateTitle(summary);
  const tierText = tier && certificate.value !== null ? formatTier(tier) : null;
  const shortShipName = shipName && shortenShipName(shipName);
  const titleNote = isCompact ? tierText : null;
  const detail = [formatDeadline(summary), isCompact ? shortShipName : tierText]
    .filter(Boolean)
    .join(' · ');
  const statusText =
    status === 'open' ? formatDaysLeft(daysLeft) : CERTIFICATE_STATUS_LABELS[status];
  const openForm = (): void => router.navigate({ pathname: '/certificate-form', params });

  const stub = (
    <>
      {certificate.offerCode === '' ? (
        <TicketAction label="Add code" color={colors.textSecondary} onPress={openForm} />
      ) : (
        <CopyCodeAction offerCode={certificate.offerCode} />
      )}
      {status === 'open' && (
        <TicketAction
          label="See sailings"
          icon="chevron-forward"
          color={colors.accent}
          onPress={() => openRoute(`/sailings?certificateId=${encodeURIComponent(certificate.id)}`)}
        />
      )}
    </>
  );

  return (
    <Ticket color={getCertificateColor(summary)} stub={stub}>
      <Touchable
        aria-label={['Edit certificate', title, titleNote, detail, statusText]
          .filter(Boolean)
          .join(', ')}
        onPress={openForm}
        style={styles.head}
      >
        <TicketHead status={<TicketStatus summary={summary} />}>
          <Row isWrapping rowGap={0}>
            <Text variant={isCompact ? 'heading' : 'title'}>{title}</Text>
            {titleNote !== null && (
              <Text variant="label" color={colors.textSecondary}>
                {titleNote}
              </Text>
            )}
            {!isCompact && <Icon name="create-outline" size={18} />}
          </Row>
          {detail !== '' && (
            <Text variant="detail" color={colors.textSecondary}>
              {detail}
            </Text>
          )}
        </TicketHead>
      </Touchable>
      {certificate.booking && <BookingDetails booking={certificate.booking} />}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 1 },
});
