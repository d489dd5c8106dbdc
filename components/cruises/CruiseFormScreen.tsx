import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormScreen } from '@/components/ui/FormScreen';
import { PickerField } from '@/components/ui/PickerField';
import { TextField } from '@/components/ui/TextField';
import { useFormScreen } from '@/components/ui/use-form-screen';
import { useCatalog } from '@/lib/catalog/hooks';
import { getShipName } from '@/lib/domain/catalog';
import { compareNames } from '@/lib/domain/compare';
import {
  addCruise,
  cruiseFormSchema,
  editCruise,
  getBlankCruiseForm,
  getMovedDisembarkDate,
  toCruiseForm,
} from '@/lib/domain/cruises/cruise-form';
import { countNights, getCruisePhase } from '@/lib/domain/cruises/cruises';
import type { CalendarDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import type { Cruise } from '@/lib/domain/records';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/services/time';

import { ShipHeader } from './ShipHeader';

interface CruiseFormScreenProps {
  /** The cruise to edit; undefined adds one. */
  cruise?: Cruise;
  startsInPast?: boolean;
}

export function CruiseFormScreen({
  cruise,
  startsInPast = false,
}: CruiseFormScreenProps): ReactNode {
  const { clock, createId } = useServices();
  const { ships } = useCatalog();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const [cruiseId] = useState(() => cruise?.id ?? createId());

  const { form, submit } = useFormScreen({
    schema: cruiseFormSchema,
    defaultValues: cruise ? toCruiseForm(cruise) : getBlankCruiseForm(today, startsInPast),
    onSave: (fields) =>
      saveChanges(
        ...(cruise ? editCruise(cruise, fields) : addCruise(cruiseId, fields, clock.getNow())),
      ),
    onSaved: cruise
      ? undefined
      : () => router.replace({ pathname: '/cruises/[cruiseId]', params: { cruiseId } }),
  });
  const { control } = form;
  const [shipId, dates, finalBalance, pointsLimit] = useWatch({
    control,
    name: ['shipId', 'dates', 'finalBalance', 'pointsLimit'],
  });
  const nights = countNights(dates);
  const isPast = getCruisePhase(dates, today) === 'past';

  // A field that holds text stays visible when the dates change, so that its error can be seen.
  const hasFinalBalance = (isPast && !cruise) || finalBalance !== '';
  const hasPointsLimit = !isPast || pointsLimit !== '';

  const shipIds = new Set([...ships.map(({ id }) => id), ...(cruise ? [cruise.shipId] : [])]);
  const shipOptions = [...shipIds]
    .map((id) => ({ value: id, label: getShipName(ships, id) }))
    .sort((a, b) => compareNames(a.label, b.label));

  function moveDisembarkDate(sailDate: CalendarDate): void {
    form.setValue('dates.disembarkDate', getMovedDisembarkDate(dates, sailDate));
    form.clearErrors('dates');
  }

  return (
    <FormScreen title={cruise ? 'Edit cruise' : 'Add cruise'} onSubmit={submit}>
      <Card isFlush>
        <ShipHeader
          shipClass={ships.find(({ id }) => id === shipId)?.class}
          title={shipId === '' ? 'Your cruise' : getShipName(ships, shipId)}
          detail={nights < 0 ? 'Check your dates' : formatCount(nights, 'night')}
        />
      </Card>
      <PickerField
        control={control}
        name="shipId"
        label="Ship"
        icon="boat-outline"
        placeholder="Choose your ship"
        options={shipOptions}
      />
      <DateField
        control={control}
        name="dates.sailDate"
        label="Sail date"
        onPick={moveDisembarkDate}
      />
      <DateField control={control} name="dates.disembarkDate" label="Disembark date" />
      {hasFinalBalance && (
        <TextField
          control={control}
          name="finalBalance"
          label="Final balance"
          icon="ribbon-outline"
          placeholder="Optional"
          hint="The points you earned on this cruise."
          inputMode="numeric"
        />
      )}
      {hasPointsLimit && (
        <TextField
          control={control}
          name="pointsLimit"
          label="Personal points limit"
          icon="flag-outline"
          placeholder="Optional"
          hint="Tidemark tells you once if you pass it."
          inputMode="numeric"
        />
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Cabin number, host’s name…"
        multiline
      />
    </FormScreen>
  );
}
