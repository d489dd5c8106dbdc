import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDepartureId, type Departure } from '@/lib/domain/catalog';
import type { Cruise } from '@/lib/domain/records';
import {
  buildCertificate,
  buildCruise,
  buildDeparture,
  buildPointEntry,
  buildTiers,
} from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { flushUpdates, press, renderApp, typeText } from '@/test/support/render-app';

const catalog = buildCatalogReply({
  charts: [
    {
      tiers: buildTiers().map((tier) => ({ ...tier, freePlayUsd: 50 * (tier.order + 1) })),
      sailings: [
        { shipId: 'icon', sailDate: '2026-09-05', offers: [null, 'interior', 'balcony', null] },
        { shipId: 'jewel', sailDate: '2026-10-03', offers: [null, 'balcony', null, null] },
        { shipId: 'star', sailDate: '2026-07-01', offers: [null, 'balcony', null, null] },
        { offers: ['interior', { cabinType: 'oceanview', onboardCreditUsd: 25 }, 'balcony', null] },
      ],
    },
  ],
});
const OASIS = buildDeparture();
const JEWEL = buildDeparture({ shipId: 'jewel', sailDate: '2026-10-03' });

function buildRecords(saves: Departure[] = [], cruise: Partial<Cruise> = {}) {
  return {
    cruises: [buildCruise(cruise)],
    pointEntries: [buildPointEntry()],
    savedSailings: saves.map((departure) => ({
      id: getDepartureId(departure),
      departure,
      savedAt: 1,
      updatedAt: 1,
    })),
  };
}

describe('tier explorer', () => {
  const path = '/tiers?cruiseId=cruise-1';

  test('a tier shows its FreePlay and its future sailings by cabin', async () => {
    await renderApp({ path, catalog, records: buildRecords() });

    expect(screen.getByRole('button', { name: /^2,500 tier/ })).toHaveTextContent(
      /3 sailings · \$100 FreePlay.*1 Interior1 Ocean View1 Balcony/,
    );
  });

  test('a tier opens its sailings', async () => {
    const app = await renderApp({ path, catalog, records: buildRecords() });

    await press(/^4,000 tier/);

    expect([app.getPathname(), app.getSearchParams()]).toEqual([
      '/sailings',
      { cruiseId: 'cruise-1', tierId: '03A' },
    ]);
  });

  test.each([
    [null, 1],
    ['05', 0],
  ])('with confirmed tier %s there are %d preview banners', async (confirmedTierId, expected) => {
    await renderApp({ path, catalog, records: buildRecords([], { confirmedTierId }) });

    expect(screen.queryAllByText('Preview – not confirmed')).toHaveLength(expected);
  });

  test('a cruise whose chart is not out explores the newest one', async () => {
    const records = buildRecords([], { sailDate: '2026-12-05', disembarkDate: '2026-12-12' });

    await renderApp({ path, catalog, records });

    expect(screen.getByText(/July 2026 stands in as a preview/)).toBeOnTheScreen();
  });
});

describe('next tier', () => {
  const path = '/next-tier?cruiseId=cruise-1';

  test('a departed sailing is not counted', async () => {
    await renderApp({ path, catalog, records: buildRecords() });

    expect(screen.getByRole('button', { name: /Removed/ })).toHaveTextContent(/Removed1\D*$/);
  });

  test('the change in FreePlay is shown', async () => {
    await renderApp({ path, catalog, records: buildRecords() });

    expect(screen.getByText('$100 → $150')).toBeOnTheScreen();
  });

  test('a count opens its list with saved sailings first', async () => {
    await renderApp({ path, catalog, records: buildRecords([OASIS]) });

    await press(/Upgraded/);

    expect(screen.getAllByText(/ of the Seas$/).map(({ props }) => props.children)).toEqual([
      'Oasis of the Seas',
      'Icon of the Seas',
    ]);
  });

  test('the filters of the Sailings tab can be applied', async () => {
    await renderApp({ path: '/sailings', catalog, records: buildRecords() });
    await typeText('Search sailings', 'icon');
    act(() => router.push(path));
    await flushUpdates();

    fireEvent(screen.getByLabelText('Use my filters'), 'valueChange', true);

    expect(screen.getByRole('button', { name: /Upgraded/ })).toHaveTextContent(/Upgraded1\D*$/);
  });

  test('Cruise detail says when no saved sailing improves', async () => {
    await renderApp({ path: '/cruises/cruise-1', catalog, records: buildRecords([JEWEL]) });

    expect(
      screen.getByText('The next tier improves none of your saved sailings.'),
    ).toBeOnTheScreen();
  });
});

describe('goal', () => {
  const path = '/cruises/cruise-1';

  test('a picked cabin shows the points still needed', async () => {
    await renderApp({ path, catalog, records: buildRecords([OASIS]) });
    await press(/Set a goal/);

    await press(/Balcony/, 'radio');

    expect(screen.getByRole('button', { name: /Goal: Balcony/ })).toHaveTextContent(
      /1,400 points to go/,
    );
  });

  test('a double tap on a cabin closes one screen', async () => {
    const app = await renderApp({ path, catalog, records: buildRecords([OASIS]) });
    await press(/Set a goal/);

    fireEvent.press(screen.getByRole('radio', { name: /Balcony/ }));
    await press(/Balcony/, 'radio');

    expect(app.getPathname()).toBe(path);
  });

  test('without the chart, the screen says so', async () => {
    await renderApp({ path: '/goal?cruiseId=cruise-1', records: buildRecords([OASIS]) });

    expect(screen.getByText('This chart isn’t on your phone')).toBeOnTheScreen();
  });

  test('a reached goal says so', async () => {
    const records = buildRecords([], { goal: { departure: OASIS, cabinType: 'oceanview' } });

    await renderApp({ path, catalog, records });

    expect(screen.getByText('Reached · 2 guests')).toBeOnTheScreen();
  });

  test('a goal on a stand-in chart is labelled Preview', async () => {
    const goal = { departure: OASIS, cabinType: 'oceanview' } as const;
    const records = buildRecords([], { goal, chartId: '2608C' });

    await renderApp({ path, catalog, records });

    expect(screen.getByText('Reached · 2 guests · Preview')).toBeOnTheScreen();
  });

  test('a goal can be removed', async () => {
    const records = buildRecords([], { goal: { departure: OASIS, cabinType: 'balcony' } });
    const app = await renderApp({ path: '/goal?cruiseId=cruise-1', catalog, records });

    await press('Remove goal');

    expect((await app.readRecords()).cruises).toMatchObject([{ goal: null }]);
  });
});

describe('booking', () => {
  async function openBookingForm(otherCruises: Cruise[] = []) {
    const app = await renderApp({
      path: '/sailings/2607C:oasis:2026-11-14',
      catalog,
      records: { cruises: [buildCruise(), ...otherCruises], certificates: [buildCertificate()] },
    });
    await press(/with certificate 2607C05/);
    return app;
  }

  test('the promise is kept, with the bonus when the deposit was paid', async () => {
    const app = await openBookingForm();
    fireEvent(screen.getByLabelText(/next-cruise deposit/), 'valueChange', true);
    await typeText('Reservation number', ' 4471902 ');

    await press('Mark as booked');

    expect((await app.readRecords()).certificates[0]).toMatchObject({
      status: 'booked',
      booking: {
        departure: OASIS,
        cabinType: 'oceanview',
        guestCount: 2,
        freePlayUsd: 100,
        onboardCreditUsd: 25,
        reservationNumber: '4471902',
      },
    });
  });

  test('without the deposit no bonus is kept', async () => {
    const app = await openBookingForm();

    await press('Mark as booked');

    expect((await app.readRecords()).certificates[0]?.booking).toMatchObject({
      freePlayUsd: null,
      onboardCreditUsd: null,
    });
  });

  test('the reminders of the certificate are cancelled', async () => {
    const app = await openBookingForm();
    const countReminders = () =>
      app.services.notifier.getPending().filter(({ kind }) => kind.startsWith('cert_')).length;
    const countBefore = countReminders();

    await press('Mark as booked');

    expect([countBefore, countReminders()]).toEqual([2, 0]);
  });

  test('the upcoming cruise is added and opened', async () => {
    await openBookingForm();

    await press('Mark as booked');

    expect(screen.getByRole('heading', { name: 'Oasis of the Seas' })).toBeOnTheScreen();
    expect(screen.getByText('Nov 14 – 21, 2026')).toBeOnTheScreen();
  });

  test('the new cruise shows what was promised', async () => {
    await openBookingForm();
    await typeText('Reservation number', '4471902');

    await press('Mark as booked');

    expect(screen.getByRole('heading', { name: 'Your booking' })).toBeOnTheScreen();
    expect(screen.getByText('4471902')).toBeOnTheScreen();
  });

  test('a cruise that already exists is not added twice', async () => {
    const app = await openBookingForm([
      buildCruise({
        id: 'oasis',
        shipId: 'oasis',
        sailDate: '2026-11-14',
        disembarkDate: '2026-11-21',
      }),
    ]);

    await press('Mark as booked');

    expect((await app.readRecords()).cruises).toHaveLength(2);
  });

  test('a certificate whose tier does not list the sailing cannot book it', async () => {
    await renderApp({
      path: '/sailings/2607C:jewel:2026-10-03',
      catalog,
      records: { ...buildRecords(), certificates: [buildCertificate({ tierId: '03A' })] },
    });

    expect(screen.getByText('Jewel of the Seas')).toBeOnTheScreen();
    expect(screen.queryByText(/Book it/)).toBeNull();
  });
});
