import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { shortenShipName } from '@/lib/domain/catalog';
import type { MissingCertificate } from '@/lib/domain/certificates/certificates';
import { formatShortDate } from '@/lib/domain/dates';
import { putRecord } from '@/lib/domain/snapshots/changes';
import { formatTier } from '@/lib/domain/tiers';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

import { URGENCY_COLORS } from './certificate-colors';
import { Countdown, Ticket, TicketAction, TicketHead } from './Ticket';

/** Stands in for the certificate of a cruise that ended with a tier. */
export function CertificatePrompt({ missing }: { missing: MissingCertificate }): ReactNode {
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const { cruise, shipName, tier, expiresOn, daysLeft, urgency } = missing;
  const color = URGENCY_COLORS[urgency];

  async function dismissPrompt(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'No certificate to track?',
      message: `This also stops the deadline reminders for ${shipName}. You can still add a certificate from the cruise.`,
      confirmLabel: 'Dismiss',
    });
    if (!isConfirmed) return;
    await saveChanges(putRecord('cruises', { ...cruise, isCertificatePromptDismissed: true }));
  }

  const stub = (
    <>
      <TicketAction label="Dismiss" color={colors.textSecondary} onPress={dismissPrompt} />
      <TicketAction
        label="Add certificate"
        icon="add"
        color={colors.accent}
        onPress={() =>
          router.navigate({ pathname: '/certificate-form', params: { cruiseId: cruise.id } })
        }
      />
    </>
  );

  return (
    <Ticket color={color} stub={stub}>
      <TicketHead status={<Countdown daysLeft={daysLeft} color={color} />}>
        <Text variant="subheading">Add your certificate</Text>
        <Text variant="detail" color={colors.textSecondary}>
          Book by {formatShortDate(expiresOn)} · {shortenShipName(shipName)}
        </Text>
        <Text variant="detail" color={colors.textSecondary}>
          You reached the {formatTier(tier)}
        </Text>
      </TicketHead>
    </Ticket>
  );
}
