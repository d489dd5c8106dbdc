import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CertificateForm } from '@/components/certificates/CertificateForm';
import { MissingRecord } from '@/components/offer-codes/MissingRecord';
import { useCruiseSummary } from '@/components/offer-codes/use-cruise-summary';
import { createCertificate } from '@/lib/domain/certificate-form';
import { useRecords } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

/** `cruiseId` adds a certificate and `certificateId` edits one. `offerCode` prefills either. */
export default function CertificateFormRoute(): ReactNode {
  const { cruiseId, certificateId, offerCode } = useLocalSearchParams<{
    cruiseId?: string;
    certificateId?: string;
    offerCode?: string;
  }>();
  const { clock, createId } = useServices();
  const cruiseSummary = useCruiseSummary(cruiseId);
  const stored = useRecords((records) =>
    records.certificates.find(({ id }) => id === certificateId),
  );
  // The initial certificate keeps the form open, with what was typed, if a sync deletes the record.
  const [initial] = useState(
    () => stored ?? (cruiseSummary && createCertificate(createId(), cruiseSummary, clock.getNow())),
  );

  if (!initial) return <MissingRecord name={certificateId ? 'certificate' : 'cruise'} />;
  return (
    <CertificateForm
      certificate={stored ?? initial}
      isNew={initial.id !== certificateId}
      prefilledCode={offerCode}
    />
  );
}
