import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { buildCruise, buildPointEntry, toTimestamp } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { flushUpdates, press, renderApp, typeText } from '@/test/support/render-app';

jest.mock('expo-haptics');

const BALANCE_LABEL = 'Points earned this cruise';
const cruises = [buildCruise()];
const records = { cruises, pointEntries: [buildPointEntry()] };
const catalog = buildCatalogReply();

async function logPoints(text: string) {
  await press('Log points');
  await typeText(BALANCE_LABEL, text);
  await press('Save');
}

test('acceptance 2: 2,600 points show the second tier, with "1,400 to next"', async () => {
  const app = await renderApp({ records: { cruises }, catalog });

  await logPoints('2,600');

  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('2,500 tier')).toBeOnTheScreen();
  expect(screen.getByText('1,400 to next')).toBeOnTheScreen();
});

test('a first launch with no network logs points against the bundled tiers', async () => {
  const app = await renderApp({ records: { cruises } });

  await logPoints('2600');
  await app.relaunch();

  expect(screen.getByText('2,000 tier')).toBeOnTheScreen();
});

test('a balance out of range shows a message and is not stored', async () => {
  const app = await renderApp({ records: { cruises } });

  await logPoints('1000001');

  expect(screen.getByText('Enter a number from 0 to 1,000,000.')).toBeOnTheScreen();
  expect((await app.readRecords()).pointEntries).toEqual([]);
});

test('a double tap on Save stores one entry', async () => {
  const app = await renderApp({ records: { cruises } });
  await press('Log points');
  await typeText(BALANCE_LABEL, '2600');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect((await app.readRecords()).pointEntries).toHaveLength(1);
});

test('a full disk shows an error and keeps the form', async () => {
  const app = await renderApp({ records: { cruises } });
  app.services.fileStore.isDiskFull = true;

  await logPoints('2600');

  expect(app.services.dialogs.alert).toHaveBeenCalledWith('Couldn’t save', expect.any(String));
  expect(screen.getByDisplayValue('2600')).toBeOnTheScreen();
});

test('a lower balance is not stored without confirmation', async () => {
  const app = await renderApp({ records });
  app.services.dialogs.confirm.mockResolvedValueOnce(false);

  await logPoints('300');

  expect(app.services.dialogs.confirm.mock.lastCall?.[0].message).toMatch(
    /Redeeming doesn’t lower/,
  );
  expect((await app.readRecords()).pointEntries).toHaveLength(1);
});

test('a new entry is the balance even when another phone’s clock is ahead', async () => {
  const pointEntries = [buildPointEntry({ loggedAt: toTimestamp('2026-07-09T12:00') })];
  await renderApp({ records: { cruises, pointEntries }, catalog });

  await logPoints('4000');

  expect(screen.getByText('4,000 tier')).toBeOnTheScreen();
});

test.each([
  ['3999', 0],
  ['4000', 1],
])('logging %s after 2,600 gives %d haptics', async (balance, expectedCount) => {
  await renderApp({ records, catalog });
  jest.mocked(Haptics.notificationAsync).mockClear();

  await logPoints(balance);

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(expectedCount);
});

test('a personal limit is mentioned once', async () => {
  const app = await renderApp({ records: { cruises: [buildCruise({ pointsLimit: 3000 })] } });

  await logPoints('3000');
  await logPoints('3100');
  await logPoints('3200');

  expect(app.services.dialogs.alert.mock.calls).toEqual([
    ['You’ve passed your limit', expect.stringContaining('3,000 points')],
  ]);
});

test('an entry can be edited', async () => {
  const app = await renderApp({ path: '/cruises/cruise-1', records });
  await press(/^2,600 points/);
  await typeText(BALANCE_LABEL, '2060');

  await press('Save');

  expect((await app.readRecords()).pointEntries).toMatchObject([{ id: 'entry-1', balance: 2060 }]);
});

test('an entry can be deleted', async () => {
  const app = await renderApp({ path: '/cruises/cruise-1', records });
  await press(/^2,600 points/);

  await press('Delete entry');

  expect((await app.readRecords()).pointEntries).toEqual([]);
});
