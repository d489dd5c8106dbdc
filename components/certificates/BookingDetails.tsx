import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinBadge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { formatGuests } from '@/lib/domain/cabins';
import { getShipName } from '@/lib/domain/catalog';
import { formatDate } from '@/lib/domain/dates';
import { formatCount, formatUsd } from '@/lib/domain/format';
import type { Booking } from '@/lib/domain/records';

function DetailLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row isSpread isWrapping rowGap={0}>
      <Text variant="detail" color={colors.textSecondary}>
        {label}
      </Text>
      <Text selectable variant="label" isTabular>
        {value}
      </Text>
    </Row>
  );
}

/** What the chart promised when the certificate was booked. */
export function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  const { ships } = useCatalog();
  const { departure, freePlayUsd, onboardCreditUsd, reservationNumber } = booking;
  const sailingFacts = [formatDate(departure.sailDate), formatCount(departure.nights, 'night')];
  return (
    <View style={styles.details}>
      <View>
        <Text variant="bodyStrong">{getShipName(ships, departure.shipId)}</Text>
        <Text variant="detail" color={colors.textSecondary}>
          {[...sailingFacts, departure.homePort].join(' · ')}
        </Text>
      </View>
      <Row isWrapping>
        <CabinBadge cabinType={booking.cabinType} />
        <Text variant="detail">
          {formatGuests(booking.guestCount)}
          {booking.isGuarantee && ' · Guarantee cabin'}
        </Text>
      </Row>
      {freePlayUsd !== null && <DetailLine label="FreePlay" value={formatUsd(freePlayUsd)} />}
      {onboardCreditUsd !== null && (
        <DetailLine label="Onboard credit" value={formatUsd(onboardCreditUsd)} />
      )}
      {reservationNumber !== '' && <DetailLine label="Reservation" value={reservationNumber} />}
      <Text variant="caption" color={colors.textSecondary}>
        Check these against your invoice.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
