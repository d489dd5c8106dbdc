import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';

import { CertificateTicket } from './CertificateTicket';
import { useCruiseCertificates } from './use-certificates';

/** Closed certificates whose cruise is deleted. Open ones are pinned. */
export function DetachedCertificates(): ReactNode {
  const summaries = useCruiseCertificates(null).filter(({ status }) => status !== 'open');
  if (summaries.length === 0) return null;
  return (
    <Section title="Other certificates" footnote="Their cruises were deleted.">
      {summaries.map((summary) => (
        <CertificateTicket key={summary.certificate.id} summary={summary} isCompact />
      ))}
    </Section>
  );
}
