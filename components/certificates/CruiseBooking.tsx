import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';

import { CertificateTicket } from './CertificateTicket';
import { useBookedCertificates } from './use-certificates';

/** What was promised for a cruise that was booked with a certificate. */
export function CruiseBooking({ cruiseId }: { cruiseId: string }): ReactNode {
  const summaries = useBookedCertificates(cruiseId);
  if (summaries.length === 0) return null;
  return (
    <Section title="Your booking">
      {summaries.map((summary) => (
        <CertificateTicket key={summary.certificate.id} summary={summary} />
      ))}
    </Section>
  );
}
