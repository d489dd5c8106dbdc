import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ticket, ticketStyles } from '@/components/certificates/Ticket';
import { useCruiseCertificates } from '@/components/certificates/use-certificates';
import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { parseChartId } from '@/lib/domain/catalog';
import { formatMonth } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { formatTier } from '@/lib/domain/tiers';

export function OfferCodeConfirmed({ cruise }: { cruise: Cruise }): ReactNode {
  const { shipName, confirmedTier, chart, expectedChartId } = useCruiseSummary(cruise);
  const certificates = useCruiseCertificates(cruise.id);
  const isOnCertificate = certificates.some(
    ({ certificate }) => certificate.offerCode === cruise.offerCode,
  );
  const replaced = certificates.find(({ status }) => status === 'open');
  const params = replaced
    ? { certificateId: replaced.certificate.id, offerCode: cruise.offerCode }
    : { cruiseId: cruise.id };
  const tierText = confirmedTier ? formatTier(confirmedTier) : `Tier ${cruise.confirmedTierId}`;

  const stub = (
    <>
      <View style={ticketStyles.stubItem}>
        <Text variant="label" isTabular>
          {cruise.offerCode}
        </Text>
      </View>
      <View style={ticketStyles.stubItem}>
        <Text variant="detail" color={colors.textSecondary}>
          {formatMonth(parseChartId(expectedChartId).month)} chart
        </Text>
      </View>
    </>
  );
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
      <View style={styles.center}>
        <Ticket color={colors.success} stub={stub}>
          <View aria-live="polite" style={styles.body}>
            <IconTile name="checkmark" size={56} color={colors.success} />
            <Text role="heading" variant="display" isCentered>
              {tierText}
            </Text>
            <Text variant="subheading" color={colors.success}>
              Confirmed
            </Text>
          </View>
        </Ticket>
        {chart?.id !== expectedChartId && (
          <Banner
            icon="cloud-offline"
            title="This chart isn’t on your phone"
            message="Your code is saved. New charts download when you’re online."
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  body: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
});
