import { useState, type ReactNode } from 'react';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { createCertificate } from '@/lib/domain/certificates/certificate-form';
import type { Cruise } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

import { CertificateForm } from './CertificateForm';

interface AddCertificateScreenProps {
  cruise: Cruise;
  prefilledCode?: string;
}

export function AddCertificateScreen({
  cruise,
  prefilledCode,
}: AddCertificateScreenProps): ReactNode {
  const { clock, createId } = useServices();
  const summary = useCruiseSummary(cruise);
  const [certificate] = useState(() => createCertificate(createId(), summary, clock.getNow()));
  return <CertificateForm certificate={certificate} isNew prefilledCode={prefilledCode} />;
}

interface EditCertificateScreenProps {
  certificateId: string;
  prefilledCode?: string;
}

export function EditCertificateScreen({
  certificateId,
  prefilledCode,
}: EditCertificateScreenProps): ReactNode {
  const stored = useRecords(({ certificates }) =>
    certificates.find(({ id }) => id === certificateId),
  );
  // The initial record keeps the form open, with what was typed, if a sync deletes the certificate.
  const [initial] = useState(stored);
  const certificate = stored ?? initial;
  if (certificate) {
    return (
      <CertificateForm certificate={certificate} isNew={false} prefilledCode={prefilledCode} />
    );
  }
  return (
    <Screen title="Certificate" isModal>
      <EmptyState
        icon="ticket-outline"
        title="This certificate was deleted"
        message="It was removed on this phone or on another one that you sync with."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Screen>
  );
}
