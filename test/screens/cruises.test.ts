import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildCruise, buildPointEntry } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { pickDate, pickOption, press, renderApp, typeText } from '@/test/support/render-app';

const records = { cruises: [buildCruise()], pointEntries: [buildPointEntry()] };
const catalog = buildCatalogReply();

describe('timeline', () => {
  test('acceptance 1: a fresh install shows the empty state and has no records', async () => {
    const app = await renderApp({
      preferences: { hasOnboarded: false },
      notificationPermission: 'undetermined',
    });

    await press('Skip');
    await press('Not now');

    expect(screen.getByText('Add your first cruise.')).toBeOnTheScreen();
    expect(Object.values(await app.readRecords()).flat()).toEqual([]);
  });

  test('cruises are listed under Active, Upcoming and Past', async () => {
    const cruises = [
      buildCruise({
        id: 'past',
        shipId: 'jewel',
        sailDate: '2026-01-03',
        disembarkDate: '2026-01-10',
      }),
      buildCruise({
        id: 'next',
        shipId: 'icon',
        sailDate: '2026-10-03',
        disembarkDate: '2026-10-10',
      }),
      buildCruise(),
    ];
    await renderApp({ records: { cruises } });

    const texts = screen.getAllByText(/^(Active|Upcoming|Past|\w+ of the Seas)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Active',
      'Wonder of the Seas',
      'Upcoming',
      'Icon of the Seas',
      'Past',
      'Jewel of the Seas',
    ]);
  });

  test.each([
    ['2026-07-25', 'Chart on this phone'],
    ['2026-10-10', 'Chart not on phone yet'],
  ])('an upcoming cruise that ends on %s reads "%s"', async (disembarkDate, expected) => {
    const cruises = [buildCruise({ sailDate: '2026-07-18', disembarkDate })];

    await renderApp({ records: { cruises }, catalog });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('on a turnaround day the boarding cruise comes before the one that ends', async () => {
    const next = buildCruise({ id: 'next', sailDate: '2026-07-12', disembarkDate: '2026-07-19' });
    await renderApp({ now: '2026-07-12T13:00', records: { cruises: [buildCruise(), next] } });

    const texts = screen.getAllByText(/ · Jul/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Day 1 of 8 · Jul 12 – 19, 2026',
      'Ends today · Jul 5 – 12, 2026',
    ]);
  });

  test('a damaged file is reported', async () => {
    await renderApp({ records, files: { 'records/records.b.json': '{"schemaVer' } });

    expect(screen.getByText('Check your latest entries')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('saving stores the cruise and opens it', async () => {
    const app = await renderApp();
    await press('Add cruise');
    await pickOption('Ship', 'icon');
    await pickDate('Sail date', '2026-09-05');
    await typeText('Notes', ' Cabin 9242 ');

    await press('Save');

    expect(app.getPathname()).toBe('/cruises/id-1');
    expect((await app.readRecords()).cruises).toMatchObject([
      { shipId: 'icon', sailDate: '2026-09-05', disembarkDate: '2026-09-12', notes: 'Cabin 9242' },
    ]);
  });

  test('a ship is required', async () => {
    await renderApp({ path: '/cruise-form' });

    await press('Save');

    expect(screen.getByRole('alert', { name: 'Choose your ship.' })).toBeOnTheScreen();
  });

  test('a refused save scrolls to the field that is missing', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    await renderApp({ path: '/cruise-form' });
    fireEvent(screen.getByText('Ship'), 'layout', {
      nativeEvent: { layout: { y: 128, height: 80 } },
    });

    await press('Save');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 120 }));
  });

  test('a calendar that unfolds is scrolled into view', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    await renderApp({ path: '/cruise-form' });
    await press(/^Disembark date/);

    fireEvent(screen.getByText('Disembark date'), 'layout', {
      nativeEvent: { layout: { y: 308, height: 420 } },
    });

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 300 }));
  });

  test.each([
    ['2026-07-04', 'Disembark on or after the sail date.'],
    ['2026-09-04', 'That is 61 nights. A cruise can be 60 at most.'],
  ])('disembarking on %s is rejected', async (date, expectedMessage) => {
    await renderApp({ path: '/cruise-form?cruiseId=cruise-1', records });
    await pickDate('Disembark date', date);

    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each(['2026-07-05', '2026-09-03'])('disembarking on %s is stored', async (date) => {
    const app = await renderApp({ path: '/cruise-form?cruiseId=cruise-1', records });
    await pickDate('Disembark date', date);

    await press('Save');

    expect((await app.readRecords()).cruises).toMatchObject([{ disembarkDate: date }]);
  });

  test('a past cruise is added with its final balance', async () => {
    const app = await renderApp({ path: '/casino-year' });
    await press('Add a past cruise');
    await pickOption('Ship', 'jewel');
    await typeText('Final balance', '4,120');

    await press('Save');

    expect((await app.readRecords()).pointEntries).toMatchObject([{ balance: 4120 }]);
  });

  test('closing with changes asks first, and "Keep editing" keeps them', async () => {
    const app = await renderApp();
    await press('Add cruise');
    await typeText('Notes', 'Cabin 9242');
    app.services.dialogs.confirm.mockResolvedValueOnce(false);

    await press('Close');

    expect(screen.getByDisplayValue('Cabin 9242')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  const path = '/cruises/cruise-1';

  test('a confirmed deletion removes the cruise and its points', async () => {
    const app = await renderApp({ path, records });

    await press('Delete cruise');

    expect(app.getPathname()).toBe('/');
    expect(await app.readRecords()).toMatchObject({ cruises: [], pointEntries: [] });
  });

  test('a cancelled deletion keeps the cruise', async () => {
    const app = await renderApp({ path, records });
    app.services.dialogs.confirm.mockResolvedValueOnce(false);

    await press('Delete cruise');

    expect((await app.readRecords()).cruises).toHaveLength(1);
  });

  test('a confirmed tier above the balance says that cabins use it', async () => {
    const cruises = [buildCruise({ confirmedTierId: '03A', offerCode: '2607C03A' })];

    await renderApp({ path, catalog, records: { ...records, cruises } });

    expect(screen.getByText(/higher than your logged balance/)).toBeOnTheScreen();
  });

  test('a confirmed tier can be cleared', async () => {
    const cruises = [buildCruise({ confirmedTierId: '03A', offerCode: '2607C03A' })];
    const app = await renderApp({ path, catalog, records: { cruises } });

    await press('Clear confirmed tier');

    expect((await app.readRecords()).cruises).toMatchObject([{ confirmedTierId: null }]);
  });

  test('the wagers for the next tier are shown on request', async () => {
    await renderApp({ path, catalog, records });

    await press('What it takes to earn 1,400 points');

    expect(screen.getByText(/\$7,000 in wagers on slots, or \$14,000 on video/)).toBeOnTheScreen();
  });
});

describe.each(['/', '/cruises/cruise-1'])('the notice to redeem at %s', (path) => {
  test('shows on the last full day', async () => {
    await renderApp({ path, records, now: '2026-07-11T09:00' });

    expect(screen.getByText('Last day to redeem')).toBeOnTheScreen();
  });

  test.each(['2026-07-10T23:00', '2026-07-12T07:00'])('is absent at %s', async (now) => {
    await renderApp({ path, records, now });

    expect(screen.queryByText('Last day to redeem')).not.toBeOnTheScreen();
  });
});
