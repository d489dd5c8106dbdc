import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { BOOKING_WINDOW_DAYS, getDefaultExpiry } from '@/lib/domain/certificates/certificates';
import { formatDate, type CalendarDate } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { useToday } from '@/lib/services/time';

import { CertificatePrompt } from './CertificatePrompt';
import { CertificateTicket } from './CertificateTicket';
import {
  useCertificatePrompts,
  useCruiseCertificates,
  useHasOpenDeadline,
} from './use-certificates';

function describeBookingWindow(cruise: Cruise, today: CalendarDate): string {
  const expiresOn = getDefaultExpiry(cruise);
  return today > expiresOn
    ? `The ${BOOKING_WINDOW_DAYS} days to book ended on ${formatDate(expiresOn)}.`
    : `A certificate from this cruise must be booked by ${formatDate(expiresOn)}.`;
}

export function CruiseCertificates({ cruise }: { cruise: Cruise }): ReactNode {
  const cruiseId = cruise.id;
  const today = useToday();
  const summaries = useCruiseCertificates(cruiseId);
  const missing = useCertificatePrompts().find((prompt) => prompt.cruise.id === cruiseId);
  const hasDeadline = useHasOpenDeadline(cruiseId);

  return (
    <Section
      title={summaries.length > 1 ? 'Certificates' : 'Certificate'}
      footnote={
        summaries.length === 0 && !missing ? describeBookingWindow(cruise, today) : undefined
      }
    >
      {hasDeadline && <ReminderWarning isCompact />}
      {missing && <CertificatePrompt missing={missing} />}
      {summaries.map((summary) => (
        <CertificateTicket key={summary.certificate.id} summary={summary} />
      ))}
      {!missing && (
        <Button
          label="Add certificate"
          icon="ticket-outline"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/certificate-form', params: { cruiseId } })}
        />
      )}
    </Section>
  );
}
