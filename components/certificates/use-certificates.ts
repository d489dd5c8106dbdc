import { useCatalog } from '@/lib/catalog/hooks';
import {
  listCertificatePrompts,
  listCertificates,
  listOpenCertificates,
  type CertificateSummary,
  type MissingCertificate,
} from '@/lib/domain/certificates/certificates';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

export function useOpenCertificates(): CertificateSummary[] {
  const cruises = useRecords((records) => records.cruises);
  const certificates = useRecords((records) => records.certificates);
  return listOpenCertificates({ cruises, certificates }, useCatalog(), useToday());
}

/** A null `cruiseId` selects the certificates whose cruise is deleted. */
export function useCruiseCertificates(cruiseId: string | null): CertificateSummary[] {
  const cruises = useRecords((records) => records.cruises);
  const certificates = useRecords((records) => records.certificates).filter((certificate) =>
    cruiseId === null
      ? !cruises.some(({ id }) => id === certificate.cruiseId)
      : certificate.cruiseId === cruiseId,
  );
  return listCertificates({ cruises, certificates }, useCatalog(), useToday());
}

/** The certificates that were spent on the cruise `cruiseId`. */
export function useBookedCertificates(cruiseId: string): CertificateSummary[] {
  const cruises = useRecords((records) => records.cruises);
  const certificates = useRecords((records) => records.certificates).filter(
    ({ booking }) => booking?.cruiseId === cruiseId,
  );
  return listCertificates({ cruises, certificates }, useCatalog(), useToday());
}

export function useCertificatePrompts(): MissingCertificate[] {
  const records = useRecords((allRecords) => allRecords);
  return listCertificatePrompts(records, useCatalog(), useToday());
}

/** True while the cruise `cruiseId` has an open or a missing certificate. */
export function useHasOpenDeadline(cruiseId: string): boolean {
  const deadlines = [...useOpenCertificates(), ...useCertificatePrompts()];
  return deadlines.some(({ cruise }) => cruise?.id === cruiseId);
}
