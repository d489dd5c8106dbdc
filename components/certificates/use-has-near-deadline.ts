import { useCertificatePrompts, useOpenCertificates } from './use-certificates';

/** True while an open or missing certificate has ten days left or fewer. */
export function useHasNearDeadline(): boolean {
  const deadlines = [...useOpenCertificates(), ...useCertificatePrompts()];
  return deadlines.some(({ urgency }) => urgency !== 'normal');
}
