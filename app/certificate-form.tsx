import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  AddCertificateScreen,
  EditCertificateScreen,
} from '@/components/certificates/CertificateScreens';
import { CruiseRoute } from '@/components/cruises/CruiseRoute';

/** `cruiseId` adds a certificate and `certificateId` edits one. `offerCode` prefills either. */
export default function CertificateFormRoute(): ReactNode {
  const { certificateId, offerCode } = useLocalSearchParams<{
    certificateId?: string;
    offerCode?: string;
  }>();
  if (certificateId !== undefined) {
    return <EditCertificateScreen certificateId={certificateId} prefilledCode={offerCode} />;
  }
  return (
    <CruiseRoute>
      {(cruise) => <AddCertificateScreen cruise={cruise} prefilledCode={offerCode} />}
    </CruiseRoute>
  );
}
