import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { BOOKING_WINDOW_DAYS } from '@/lib/domain/certificates';

import { CertificatePrompt } from './CertificatePrompt';
import { CertificateTicket } from './CertificateTicket';
import { useCertificatePrompts, useCruiseCertificates } from './use-certificates';

const EMPTY_FOOTNOTE = `You have ${BOOKING_WINDOW_DAYS} days from disembarking to book with a certificate. Add it to keep its code and deadline in view.`;

export function CruiseCertificates({ cruiseId }: { cruiseId: string }): ReactNode {
  const summaries = useCruiseCertificates(cruiseId);
  const missing = useCertificatePrompts().find(({ cruise }) => cruise.id === cruiseId);
  const hasDeadline = missing !== undefined || summaries.some(({ status }) => status === 'open');

  return (
    <Section
      title={summaries.length > 1 ? 'Certificates' : 'Certificate'}
      footnote={summaries.length === 0 && !missing ? EMPTY_FOOTNOTE : undefined}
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
