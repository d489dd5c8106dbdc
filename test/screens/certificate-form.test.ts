import { screen } from '@testing-library/react-native';

import {
  buildCertificate,
  buildCruise,
  buildDeparture,
  buildPointEntry,
} from '@/test/support/builders';
import { describePending } from '@/test/support/reconcile';
import { pickDate, pickOption, press, renderApp, typeText } from '@/test/support/render-app';

const ADD_PATH = '/certificate-form?cruiseId=cruise-1';
const EDIT_PATH = '/certificate-form?certificateId=certificate-1';
const cruises = [buildCruise()];
const records = { cruises, certificates: [buildCertificate()] };
const booked = buildCertificate({
  status: 'booked',
  booking: {
    departure: buildDeparture(),
    cabinType: 'balcony',
    guestCount: 2,
    isGuarantee: false,
    freePlayUsd: null,
    onboardCreditUsd: null,
    reservationNumber: '',
    cruiseId: 'cruise-2',
  },
});

test('acceptance 3: disembarking June 1 gives an expiry of July 1 and reminders on June 21 and 27', async () => {
  const cruise = buildCruise({ sailDate: '2026-05-25', disembarkDate: '2026-06-01' });
  const { services } = await renderApp({
    path: ADD_PATH,
    now: '2026-06-01T10:00',
    records: { cruises: [cruise] },
  });

  expect(screen.getByText('Wed, Jul 1, 2026')).toBeOnTheScreen();
  expect(screen.getByText('Reminders: Jun 21 and Jun 27 at 9:00 AM.')).toBeOnTheScreen();
  await press('Save certificate');

  expect(describePending(services.notifier)).toEqual([
    'cert_10d Jun 21, 9:00 AM',
    'cert_4d Jun 27, 9:00 AM',
  ]);
});

test.each([
  ['acceptance 12: marking a certificate booked removes its reminders', 'Booked'],
  ['dismissing a certificate removes its reminders', 'Dismissed'],
])('%s', async (_name, status) => {
  const { services } = await renderApp({ path: EDIT_PATH, records });
  expect(describePending(services.notifier, 'cert')).toHaveLength(2);

  await press(status, 'radio');
  await press('Save certificate');

  expect(describePending(services.notifier, 'cert')).toEqual([]);
});

test('a new certificate takes the code and tier confirmed on its cruise', async () => {
  const cruise = buildCruise({ chartId: '2607C', confirmedTierId: '04', offerCode: '2607C04' });
  const app = await renderApp({ path: ADD_PATH, records: { cruises: [cruise] } });

  await typeText('Value (optional)', '$1,200');
  await press('Save certificate');

  expect((await app.readRecords()).certificates).toMatchObject([
    { value: 1200, offerCode: '2607C04', tierId: '04', isExpiryEdited: false },
  ]);
});

test('without a code or value it takes the balance’s tier, and replaces the cruise’s reminders', async () => {
  const app = await renderApp({
    path: ADD_PATH,
    records: { cruises, pointEntries: [buildPointEntry()] },
  });

  await press('Save certificate');

  expect((await app.readRecords()).certificates).toMatchObject([{ value: null, tierId: '05' }]);
  expect(describePending(app.services.notifier, 'cert')).toHaveLength(2);
});

test('a higher certificate is an edit that takes the code’s tier and keeps one set of reminders', async () => {
  const app = await renderApp({ path: ADD_PATH, records });

  await press('Edit the existing one');
  await typeText('Offer code', ' 26o7c03a ');
  await press('Save certificate');

  expect((await app.readRecords()).certificates).toMatchObject([
    { id: 'certificate-1', offerCode: '2607C03A', tierId: '03A' },
  ]);
  expect(describePending(app.services.notifier, 'cert')).toHaveLength(2);
});

test('a tier that differs from the code’s is pointed out', async () => {
  await renderApp({ path: EDIT_PATH, records });

  await pickOption('Tier', '04');

  expect(screen.getByText('The offer code is for the 2,000 tier.')).toBeOnTheScreen();
});

test('an edited expiry moves the reminders', async () => {
  const { services } = await renderApp({ path: EDIT_PATH, records });

  await pickDate('Book by', '2026-08-31');
  await press('Save certificate');

  expect(describePending(services.notifier, 'cert')).toEqual([
    'cert_10d Aug 21, 9:00 AM',
    'cert_4d Aug 27, 9:00 AM',
  ]);
});

test('the usual date makes an edited expiry follow the cruise again', async () => {
  const certificates = [buildCertificate({ expiresOn: '2026-08-31', isExpiryEdited: true })];
  const app = await renderApp({ path: EDIT_PATH, records: { cruises, certificates } });

  await press('Use the usual date, Aug 11');
  await press('Save certificate');

  expect((await app.readRecords()).certificates).toMatchObject([{ isExpiryEdited: false }]);
});

test('an unclear value shows its error and saves nothing', async () => {
  const app = await renderApp({ path: ADD_PATH, records: { cruises } });

  await typeText('Value (optional)', '1.200');
  await press('Save certificate');

  expect(screen.getByRole('alert')).toHaveTextContent(/unclear where the cents start/);
  expect((await app.readRecords()).certificates).toEqual([]);
});

test('a failed save says so and keeps what was typed', async () => {
  const { services } = await renderApp({ path: ADD_PATH, records: { cruises } });
  await typeText('Value (optional)', '900');
  services.fileStore.isDiskFull = true;

  await press('Save certificate');

  expect(services.dialogs.alert).toHaveBeenCalledWith('Couldn’t save', expect.any(String));
  expect(screen.getByLabelText('Value (optional)')).toHaveDisplayValue('900');
});

test('a booking’s reservation number can be edited', async () => {
  const app = await renderApp({ path: EDIT_PATH, records: { cruises, certificates: [booked] } });

  await typeText('Reservation number', ' 4829173 ');
  await press('Save certificate');

  expect((await app.readRecords()).certificates[0]?.booking).toEqual({
    ...booked.booking,
    reservationNumber: '4829173',
  });
});

test.each(['Open', 'Dismissed'])('the status %s clears the booking', async (status) => {
  const app = await renderApp({ path: EDIT_PATH, records: { cruises, certificates: [booked] } });

  await press(status, 'radio');
  await press('Save certificate');

  expect((await app.readRecords()).certificates[0]?.booking).toBeNull();
});

test.each([
  [true, 0],
  [false, 1],
])(
  'deleting with the confirmation answered %s leaves %d certificates',
  async (isConfirmed, expectedCount) => {
    const app = await renderApp({ path: EDIT_PATH, records });
    app.services.dialogs.confirm.mockResolvedValue(isConfirmed);

    await press('Delete certificate');

    expect((await app.readRecords()).certificates).toHaveLength(expectedCount);
  },
);
