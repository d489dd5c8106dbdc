import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { SectionHeader } from '@/components/ui/Section';
import { sizes, spacing } from '@/constants/theme';
import { groupCruises } from '@/lib/domain/cruises/cruises';
import { formatCount } from '@/lib/domain/format';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

import { CertificatePrompt } from './CertificatePrompt';
import { CertificateTicket } from './CertificateTicket';
import { useCertificatePrompts, useOpenCertificates } from './use-certificates';

const MAX_STACKED_TICKETS = 3;
const NEXT_TICKET_VISIBLE_WIDTH = 28;

/** Open and missing certificates, soonest deadline first. */
export function PinnedCertificates(): ReactNode {
  const cruises = useRecords((records) => records.cruises);
  const hasActiveCruise = groupCruises(cruises, useToday()).active.length > 0;
  const { width: windowWidth } = useWindowDimensions();
  const deadlines = [...useOpenCertificates(), ...useCertificatePrompts()].sort(
    (a, b) => a.daysLeft - b.daysLeft,
  );
  if (deadlines.length === 0) return null;

  // A carousel has the height of one ticket, which keeps the active cruise in view.
  const isCarousel = deadlines.length > (hasActiveCruise ? 1 : MAX_STACKED_TICKETS);
  const ticketWidth = windowWidth - sizes.gutter - spacing.sm - NEXT_TICKET_VISIBLE_WIDTH;
  const style = isCarousel && [styles.slide, { width: ticketWidth }];
  const tickets = deadlines.map((deadline) =>
    'certificate' in deadline ? (
      <View key={deadline.certificate.id} style={style}>
        <CertificateTicket summary={deadline} isCompact />
      </View>
    ) : (
      <View key={deadline.cruise.id} style={style}>
        <CertificatePrompt missing={deadline} />
      </View>
    ),
  );

  return (
    <View style={[styles.container, !hasActiveCruise && styles.spacious]}>
      <SectionHeader
        title="To book"
        detail={deadlines.length > 1 ? formatCount(deadlines.length, 'certificate') : undefined}
      />
      {isCarousel ? (
        <ScrollView
          horizontal
          decelerationRate="fast"
          snapToInterval={ticketWidth + spacing.sm}
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {tickets}
        </ScrollView>
      ) : (
        tickets
      )}
      <ReminderWarning isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  spacious: { paddingVertical: spacing.sm },
  carousel: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  // A row stretches its ticket to the height of the tallest one.
  slide: { flexDirection: 'row' },
  carouselContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
