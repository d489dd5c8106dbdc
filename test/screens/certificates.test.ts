import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import {
  buildCertificate,
  buildCruise,
  buildDeparture,
  buildPointEntry,
} from '@/test/support/builders';
import { describePending } from '@/test/support/reconcile';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/support/render-app';

const cruises = [buildCruise()];
const records = { cruises, certificates: [buildCertificate()] };

describe('a pinned certificate', () => {
  test('shows its value, tier, deadline and days left', async () => {
    await renderApp({ now: '2026-07-20T12:00', records });

    const name = 'Edit certificate, $1,200, 2,000 tier, Book by Aug 11 · Wonder, 22 days left';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([
    ['2026-07-31T12:00', colors.accent],
    ['2026-08-01T12:00', colors.warning],
    ['2026-08-07T12:00', colors.danger],
  ])('at %s counts down in %s', async (now, color) => {
    await renderApp({ now, records });

    expect(screen.getByText('days left')).toHaveStyle({ color });
  });

  test('copies its code', async () => {
    const { services } = await renderApp({ records });

    await press('Copy offer code 2607C05');

    expect(services.sharing.copyText).toHaveBeenCalledWith('2607C05');
    expect(screen.getByText('Copied the offer code')).toBeOnTheScreen();
  });

  test.each(['/', '/cruises/cruise-1'])(
    'leads from %s to the sailings it can book',
    async (path) => {
      const app = await renderApp({ path, records });

      await press('See sailings');

      expect(app.getPathname()).toBe('/sailings');
      expect(app.getSearchParams()).toEqual({ certificateId: 'certificate-1' });
    },
  );

  test('expires into the timeline when the app is left open over its last midnight', async () => {
    await renderApp({ now: '2026-08-11T23:59', records });
    expect(screen.getByText('last day')).toBeOnTheScreen();

    await advanceTime(60_000);
    await flushUpdates();

    expect(screen.queryByText('last day')).not.toBeOnTheScreen();
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });
});

describe('a cruise that ended with a tier and no certificate', () => {
  const setup = {
    now: '2026-07-12T09:00',
    records: { cruises, pointEntries: [buildPointEntry()] },
  };

  test('gets a card that opens the form, and the deadline reminders', async () => {
    const app = await renderApp(setup);
    expect(screen.getByText('Add your certificate')).toBeOnTheScreen();

    await press('Add certificate');

    expect(app.getPathname()).toBe('/certificate-form');
    expect(describePending(app.services.notifier)).toEqual([
      'cert_10d Aug 1, 9:00 AM',
      'cert_4d Aug 7, 9:00 AM',
    ]);
  });

  test('loses the card and the reminders when dismissed', async () => {
    const { services } = await renderApp(setup);

    await press('Dismiss');

    expect(screen.queryByText('Add your certificate')).not.toBeOnTheScreen();
    expect(services.notifier.getPending()).toEqual([]);
  });
});

test('a booked certificate shows what was promised', async () => {
  const certificate = buildCertificate({
    status: 'booked',
    booking: {
      departure: buildDeparture(),
      cabinType: 'balcony',
      guestCount: 2,
      isGuarantee: false,
      freePlayUsd: 100,
      onboardCreditUsd: 50,
      reservationNumber: '4829173',
      cruiseId: 'cruise-2',
    },
  });

  await renderApp({ path: '/cruises/cruise-1', records: { cruises, certificates: [certificate] } });

  for (const text of ['Oasis of the Seas', 'Balcony', '2 guests', '$100', '$50', '4829173']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a closed certificate whose cruise is deleted stays on Cruises', async () => {
  await renderApp({ records: { certificates: [buildCertificate({ status: 'dismissed' })] } });

  expect(screen.getByRole('button', { name: /\$1,200.*Dismissed/ })).toBeOnTheScreen();
});

test.each([
  ['2026-08-11T12:00', 'A certificate from this cruise must be booked by Aug 11, 2026.'],
  ['2026-08-12T12:00', 'The 30 days to book ended on Aug 11, 2026.'],
])('at %s a cruise without a certificate reads "%s"', async (now, expected) => {
  await renderApp({ path: '/cruises/cruise-1', now, records: { cruises } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['2026-07-12T09:00', ['Certificate', '2,600']],
  ['2026-08-12T09:00', ['2,600', 'Certificate']],
])('at %s Cruise detail orders its certificate and balance as %j', async (now, expected) => {
  const pointEntries = [buildPointEntry()];
  await renderApp({ path: '/cruises/cruise-1', now, records: { ...records, pointEntries } });

  const texts = screen.getAllByText(/^(Certificate|2,600)$/);

  expect(texts.map(({ props }) => props.children)).toEqual(expected);
});
