import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useCatalog } from '@/lib/catalog/hooks';
import { parseChartId } from '@/lib/domain/catalog';
import type { CruiseSummary } from '@/lib/domain/cruise-summary';
import { formatDate, formatMonth } from '@/lib/domain/dates';
import { findOfferCode, type OfferCode } from '@/lib/domain/offer-code';
import { applyOfferCode, hasUnknownTier, isFromOtherMonth } from '@/lib/domain/offer-code-changes';
import { useServices } from '@/lib/services/services';

import { OFFER_CODE_INPUT } from './offer-code-input';
import { ScanNoticeBanner, type ScanNotice } from './ScanNoticeBanner';
import { useChangeCruiseChart } from './use-change-cruise-chart';
import { Viewfinder } from './Viewfinder';

interface OfferCodeEntryProps {
  summary: CruiseSummary;
  /** Called once a full code is saved. */
  onConfirmed(): void;
}

/** The camera and the manual field, which both lead to the same checks. */
export function OfferCodeEntry({ summary, onConfirmed }: OfferCodeEntryProps): ReactNode {
  const { cruise, shipName } = summary;
  const { dialogs, errorReporter } = useServices();
  const catalog = useCatalog();
  const changeChart = useChangeCruiseChart(cruise);
  const { control, clearErrors, getValues, setError, setValue } = useForm({
    defaultValues: { code: '' },
  });
  const [notice, setNotice] = useState<ScanNotice | null>(null);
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
    if (code.tierId === null) setNotice({ kind: 'chart_set', chartId: code.chartId });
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
    if (!code) return setNotice({ kind: 'unrecognized', typedText: null });

    // The field then holds a full code for a retry, or a chart id for the user to complete.
    if (code.tierId !== null || getValues('code') === '') setValue('code', code.text);
    void submitCode(code);
  }

  async function submitTypedText(): Promise<void> {
    const text = getValues('code').trim();
    if (text === '') return setError('code', { message: 'Type the code on your certificate.' });
    const code = findOfferCode(text);
    if (code) return submitCode(code);
    setNotice({ kind: 'unrecognized', typedText: text });
  }

  function changeText(text: string): void {
    setValue('code', text);
    clearErrors();
    if (notice?.kind === 'unrecognized') setNotice(null);
  }

  return (
    <FormScreen
      title="Scan offer code"
      subtitle={shipName}
      submitLabel="Confirm code"
      onSubmit={submitTypedText}
    >
      <Viewfinder onScan={handleScan} />
      {notice && <ScanNoticeBanner notice={notice} cruiseId={cruise.id} />}
      <TextField
        {...OFFER_CODE_INPUT}
        control={control}
        name="code"
        hint="Printed on your certificate. It confirms your exact tier."
        onChangeText={changeText}
        onSubmitEditing={submitTypedText}
      />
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
