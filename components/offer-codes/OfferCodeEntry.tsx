import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useCatalog } from '@/lib/catalog/hooks';
import { getShipName, parseChartId } from '@/lib/domain/catalog';
import { findOfferCode, type OfferCode } from '@/lib/domain/certificates/offer-code';
import {
  applyOfferCode,
  hasUnknownTier,
  isFromOtherMonth,
} from '@/lib/domain/certificates/offer-code-changes';
import { formatDate, formatMonth } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { useServices } from '@/lib/services/services';

import { OFFER_CODE_INPUT } from './offer-code-input';
import { useChangeCruiseChart } from './use-change-cruise-chart';
import { Viewfinder } from './Viewfinder';

const UNRECOGNIZED_MESSAGE = 'Code not recognized – enter manually';

type Notice = 'chart_set' | 'unrecognized_scan' | 'unrecognized_text';

interface OfferCodeEntryProps {
  cruise: Cruise;
  /** Called once a full code is saved. */
  onConfirmed(): void;
}

/** The camera and the manual field, which both lead to the same checks. */
export function OfferCodeEntry({ cruise, onConfirmed }: OfferCodeEntryProps): ReactNode {
  const { dialogs, errorReporter } = useServices();
  const catalog = useCatalog();
  const changeChart = useChangeCruiseChart(cruise);
  const { control, clearErrors, getValues, setError, setValue } = useForm({
    defaultValues: { code: '' },
  });
  const [notice, setNotice] = useState<Notice | null>(null);
  // The camera reports a code many times a second while it is in view.
  const scannedTextsRef = useRef(new Set<string>());
  const isSavingRef = useRef(false);

  function confirmOtherMonth({ text, chartId }: OfferCode): Promise<boolean> {
    return dialogs.confirm({
      title: 'Use a code from another month?',
      message: `${text} is from ${formatMonth(parseChartId(chartId).month)}, and this cruise ends on ${formatDate(cruise.disembarkDate)}.`,
      confirmLabel: 'Use this code',
    });
  }

  async function saveCode(code: OfferCode): Promise<void> {
    if (hasUnknownTier(code, catalog)) {
      const message = `Chart ${code.chartId} has no tier ${code.tierId}. Check the end of the code.`;
      return setError('code', { message });
    }
    if (isFromOtherMonth(cruise, code) && !(await confirmOtherMonth(code))) return;
    if (!(await changeChart(applyOfferCode(cruise, code)))) return;

    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(errorReporter.report);
    if (code.tierId === null) setNotice('chart_set');
    else onConfirmed();
  }

  async function submitCode(code: OfferCode): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setNotice(null);
    clearErrors();
    await saveCode(code);
    isSavingRef.current = false;
  }

  function handleScan(text: string): void {
    if (isSavingRef.current || scannedTextsRef.current.has(text)) return;
    scannedTextsRef.current.add(text);
    const code = findOfferCode(text);
    if (!code) return setNotice('unrecognized_scan');

    // The field then holds a full code for a retry, or a chart id for the user to complete.
    if (code.tierId !== null || getValues('code') === '') setValue('code', code.text);
    void submitCode(code);
  }

  async function submitTypedText(): Promise<void> {
    const text = getValues('code').trim();
    if (text === '') return setError('code', { message: 'Type the code on your certificate.' });
    const code = findOfferCode(text);
    if (code) return submitCode(code);
    setError('code', { message: UNRECOGNIZED_MESSAGE });
    setNotice('unrecognized_text');
    // The keyboard would cover the notice.
    Keyboard.dismiss();
  }

  function changeText(text: string): void {
    setValue('code', text);
    clearErrors();
    if (notice === 'unrecognized_text') setNotice(null);
  }

  function openCertificateForm(): void {
    const params = { cruiseId: cruise.id, offerCode: getValues('code').trim() };
    router.replace({ pathname: '/certificate-form', params });
  }

  return (
    <FormScreen
      title="Scan offer code"
      subtitle={getShipName(catalog.ships, cruise.shipId)}
      submitLabel="Confirm code"
      onSubmit={submitTypedText}
    >
      <Viewfinder isCompact={notice !== null} onScan={handleScan} />
      {notice === 'unrecognized_scan' && <Banner tone="warning" title={UNRECOGNIZED_MESSAGE} />}
      {notice === 'chart_set' && (
        <Banner
          tone="success"
          title={`Chart ${cruise.chartId} is set`}
          message="To confirm your tier, enter the full code on your certificate."
        />
      )}
      <TextField
        {...OFFER_CODE_INPUT}
        control={control}
        name="code"
        icon="barcode-outline"
        hint="It’s printed on your certificate."
        onChangeText={changeText}
        onSubmitEditing={submitTypedText}
      />
      {notice === 'unrecognized_text' && (
        <Banner
          title="Check it against your certificate"
          message="Other kinds of offer confirm no tier."
          action={{ label: 'Save it on a certificate', onPress: openCertificateForm }}
        />
      )}
      <Button
        label="No code? Choose the chart"
        variant="plain"
        isCompact
        onPress={() =>
          router.replace({ pathname: '/choose-chart', params: { cruiseId: cruise.id } })
        }
      />
    </FormScreen>
  );
}
