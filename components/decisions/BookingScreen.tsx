import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useOpenCertificates } from '@/components/certificates/use-certificates';
import { SailingRow } from '@/components/sailings/SailingRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFormScreen } from '@/components/ui/use-form-screen';
import { colors } from '@/constants/theme';
import type { Sailing } from '@/lib/domain/catalog';
import {
  bookingFormSchema,
  bookSailing,
  describeBonus,
  listBookingOptions,
  type BookingOption,
} from '@/lib/domain/decisions/booking';
import { useRecords, useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

function BookingForm({ option }: { option: BookingOption }): ReactNode {
  const { sailing, certificate, tier, offer } = option;
  const { clock, createId } = useServices();
  const cruises = useRecords((records) => records.cruises);
  const saveChanges = useSaveChanges();
  const cruiseIdRef = useRef('');
  const bonus = describeBonus(option);

  const { form, submit } = useFormScreen({
    schema: bookingFormSchema,
    defaultValues: { reservationNumber: '', isDepositPaid: false },
    onSave(fields) {
      const context = { cruises, newCruiseId: createId(), now: clock.getNow() };
      const { changes, cruiseId } = bookSailing(option, fields, context);
      cruiseIdRef.current = cruiseId;
      return saveChanges(...changes);
    },
    onSaved() {
      router.dismissTo('/');
      router.navigate({
        pathname: '/cruises/[cruiseId]',
        params: { cruiseId: cruiseIdRef.current },
      });
    },
  });

  return (
    <FormScreen
      title="Book it"
      subtitle={`Certificate ${certificate.offerCode}`.trim()}
      submitLabel="Mark as booked"
      onSubmit={submit}
    >
      <SailingRow
        sailing={sailing}
        reward={{ offer, tier, access: 'unlocked', upgradeLine: null, passedTier: null }}
      />
      <Text color={colors.textSecondary}>
        Book with your host or the cruise line first. Tidemark then keeps what you were promised,
        stops this certificate’s reminders and adds the cruise.
      </Text>
      {bonus !== null && (
        <ListGroup>
          <Controller
            control={form.control}
            name="isDepositPaid"
            render={({ field }) => (
              <SwitchRow
                title="I paid the next-cruise deposit on board"
                subtitle={`Needed for ${bonus}`}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
      <TextField
        control={form.control}
        name="reservationNumber"
        label="Reservation number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}

interface BookingScreenProps {
  sailing: Sailing;
  certificateId: string | undefined;
}

export function BookingScreen({ sailing, certificateId }: BookingScreenProps): ReactNode {
  const options = listBookingOptions(sailing, useOpenCertificates());
  const openOption = options.find(({ certificate }) => certificate.id === certificateId);
  // Saving closes the certificate, and the form has to stay mounted until it has navigated.
  const [initialOption] = useState(openOption);
  const option = openOption ?? initialOption;
  if (option) return <BookingForm option={option} />;
  return (
    <Screen title="Book it" isModal>
      <EmptyState
        icon="ticket-outline"
        title="This certificate can’t book this sailing"
        message="It is no longer open, or its tier doesn’t list the sailing."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Screen>
  );
}
