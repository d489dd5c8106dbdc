import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCruiseCertificates } from '@/components/certificates/use-certificates';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { parseChartId } from '@/lib/domain/catalog';
import type { CruiseSummary } from '@/lib/domain/cruise-summary';
import { formatMonth } from '@/lib/domain/dates';
import { formatTier } from '@/lib/domain/tiers';

export function OfferCodeConfirmed({ summary }: { summary: CruiseSummary }): ReactNode {
  const { cruise, shipName, confirmedTier, chart, expectedChartId } = summary;
  const certificates = useCruiseCertificates(cruise.id);
  const isOnCertificate = certificates.some(
    ({ certificate }) => certificate.offerCode === cruise.offerCode,
  );
  const replaced = certificates.find(({ status }) => status === 'open');
  const params = replaced
    ? { certificateId: replaced.certificate.id, offerCode: cruise.offerCode }
    : { cruiseId: cruise.id };
  const tierText = confirmedTier ? formatTier(confirmedTier) : `Tier ${cruise.confirmedTierId}`;
  const origin = `${cruise.offerCode} is from the ${formatMonth(parseChartId(expectedChartId).month)} chart`;

  const footer = (
    <>
      {!isOnCertificate && (
        <Button
          label={replaced ? 'Update certificate' : 'Add certificate'}
          icon="ticket-outline"
          onPress={() => router.replace({ pathname: '/certificate-form', params })}
        />
      )}
      <Button
        label="Done"
        variant={isOnCertificate ? 'primary' : 'secondary'}
        onPress={closeScreen}
      />
    </>
  );

  return (
    <Screen title="Scan offer code" subtitle={shipName} isModal footer={footer}>
      <EmptyState
        icon="checkmark"
        color={colors.success}
        title={`${tierText} confirmed`}
        message={
          chart?.id === expectedChartId ? `${origin}.` : `${origin}, which isn’t on this phone.`
        }
      />
    </Screen>
  );
}
