import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormScreen } from '@/components/ui/use-form-screen';
import { useCatalog } from '@/lib/catalog/hooks';
import {
  applyCertificateFields,
  createCertificateFormSchema,
  toCertificateInput,
  type CertificateFields,
} from '@/lib/domain/certificates/certificate-form';
import { summarizeCertificate } from '@/lib/domain/certificates/certificates';
import type { Certificate } from '@/lib/domain/records';
import { deleteRecord, putRecord } from '@/lib/domain/snapshots/changes';
import { useRecords, useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/services/time';

import { StatusFields, TierField } from './CertificateFields';
import { DeadlineFields } from './DeadlineFields';
import { TicketFields } from './TicketFields';
import { useCruiseCertificates } from './use-certificates';

interface CertificateFormProps {
  certificate: Certificate;
  isNew: boolean;
  /** Replaces the certificate's offer code, and its tier if the code names one. */
  prefilledCode?: string;
}

/** Steers a replacement certificate to an edit, which keeps one set of reminders. */
function ReplacementBanner({ draft }: { draft: Certificate }): ReactNode {
  const existing = useCruiseCertificates(draft.cruiseId).find(
    ({ certificate, status }) => status === 'open' && certificate.id !== draft.id,
  );
  if (!existing) return null;
  const params = { certificateId: existing.certificate.id };
  return (
    <Banner
      title="This cruise already has a certificate"
      message="If a higher one replaces it, edit that one instead."
      action={{
        label: 'Edit the existing one',
        onPress: () => router.replace({ pathname: '/certificate-form', params }),
      }}
    />
  );
}

export function CertificateForm({
  certificate,
  isNew,
  prefilledCode,
}: CertificateFormProps): ReactNode {
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const cruises = useRecords((records) => records.cruises);
  const catalog = useCatalog();
  const today = useToday();
  const summary = summarizeCertificate(certificate, { cruises }, catalog, today);
  const { cruise, shipName } = summary;

  function saveCertificate(fields: CertificateFields): Promise<boolean> {
    return saveChanges(putRecord('certificates', applyCertificateFields(summary, fields)));
  }

  const { form, submit, close } = useFormScreen({
    schema: createCertificateFormSchema(cruise),
    defaultValues: toCertificateInput(summary, prefilledCode),
    onSave: saveCertificate,
  });
  const [offerCode, expiresOn, status] = useWatch({
    control: form.control,
    name: ['offerCode', 'expiresOn', 'status'],
  });
  const draft = summarizeCertificate(
    { ...certificate, offerCode, expiresOn, status, isExpiryEdited: true },
    { cruises },
    catalog,
    today,
  );

  async function deleteCertificate(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this certificate?',
      message: 'Its value and offer code are removed. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges(deleteRecord('certificates', certificate.id)))) close();
  }

  return (
    <FormScreen
      title={isNew ? 'Add certificate' : 'Edit certificate'}
      subtitle={shipName ?? undefined}
      submitLabel="Save certificate"
      onSubmit={submit}
    >
      {isNew && <ReplacementBanner draft={certificate} />}
      <TicketFields form={form} draft={draft} />
      <TierField form={form} draft={draft} />
      <DeadlineFields form={form} draft={draft} />
      <StatusFields form={form} draft={draft} />
      {!isNew && (
        <Button
          label="Delete certificate"
          icon="trash-outline"
          variant="danger"
          onPress={deleteCertificate}
        />
      )}
    </FormScreen>
  );
}
