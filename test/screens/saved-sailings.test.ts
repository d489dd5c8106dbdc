import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDeparture } from '@/test/support/builders';
import {
  getSailingRow,
  PLUS,
  RECORDS_AT_2600,
  renderSailings,
} from '@/test/support/catalog-screens';
import { flushUpdates, press } from '@/test/support/render-app';

const ANTHEM = 'anthem:2026-08-03';
const LIBERTY = 'liberty:2026-08-20';
const VOYAGER = 'voyager:2026-09-04';
const OASIS = 'oasis:2026-09-13';
const SAVE_OASIS = 'Save Oasis of the Seas, Sep 13, 2026';

async function renderWithSaves(ids: string[], options = {}) {
  const savedSailings = ids.map((id, index) => {
    const [shipId, sailDate] = id.split(':');
    return { id, updatedAt: 1, savedAt: index, departure: buildDeparture({ shipId, sailDate }) };
  });
  const app = await renderSailings({ records: { ...RECORDS_AT_2600, savedSailings }, ...options });
  const readSavedIds = async () => (await app.readRecords()).savedSailings.map(({ id }) => id);
  return { ...app, readSavedIds };
}

describe('free limit', () => {
  test('acceptance 7: a free user’s 4th save opens the Paywall and is not stored', async () => {
    const app = await renderWithSaves([ANTHEM, LIBERTY, VOYAGER]);

    await press(SAVE_OASIS);

    expect(app.getPathname()).toBe('/paywall');
    expect(await app.readSavedIds()).toEqual([ANTHEM, LIBERTY, VOYAGER]);
  });

  test('a purchase on that Paywall stores the 4th save', async () => {
    const app = await renderWithSaves([ANTHEM, LIBERTY, VOYAGER]);
    await press(SAVE_OASIS);

    await press(/^Subscribe/);

    expect(await app.readSavedIds()).toEqual([ANTHEM, LIBERTY, VOYAGER, OASIS]);
  });

  test('leaving the Paywall drops the save, also for a later purchase', async () => {
    const app = await renderWithSaves([ANTHEM, LIBERTY, VOYAGER]);
    await press(SAVE_OASIS);
    await press('Close');
    act(() => router.push('/paywall'));
    await flushUpdates();

    await press(/^Subscribe/);

    expect(await app.readSavedIds()).toEqual([ANTHEM, LIBERTY, VOYAGER]);
  });

  test('a Plus user saves a 4th from Sailing detail', async () => {
    const app = await renderWithSaves([ANTHEM, LIBERTY, VOYAGER], {
      path: `/sailings/2607C:${OASIS}`,
      preferences: PLUS,
    });

    await press('Save');

    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
    expect(await app.readSavedIds()).toEqual([ANTHEM, LIBERTY, VOYAGER, OASIS]);
  });

  test('saves beyond the limit stay visible without Plus', async () => {
    await renderWithSaves([ANTHEM, LIBERTY, VOYAGER, OASIS], { path: '/saved' });

    expect(screen.getAllByRole('button', { name: /^Remove .* of the Seas/ })).toHaveLength(4);
  });
});

describe('saved list', () => {
  test('a save shows its cabin and upgrade line at the current points', async () => {
    await renderWithSaves([]);
    await press(SAVE_OASIS);

    await press('Saved sailings');

    expect(getSailingRow('Oasis')).toHaveTextContent(/Ocean View.*\+1,400 pts → Balcony/);
  });

  test('a save outlives the chart that listed it', async () => {
    await renderWithSaves(['star:2026-12-06'], { path: '/saved' });

    expect(screen.getByText('Star of the Seas')).toBeOnTheScreen();
    expect(screen.getByText('Not on the July 2026 chart C')).toBeOnTheScreen();
  });

  test('departed saves are marked and removed together', async () => {
    const app = await renderWithSaves(['star:2026-07-07', OASIS], { path: '/saved' });
    expect(screen.getByText('Departed')).toBeOnTheScreen();

    await press('Remove departed');

    expect(await app.readSavedIds()).toEqual([OASIS]);
  });

  test('removing a save asks first, and keeps it on Cancel', async () => {
    const app = await renderWithSaves([OASIS], { path: '/saved' });
    app.services.dialogs.confirm.mockResolvedValueOnce(false);
    await press(/^Remove Oasis/);
    expect(await app.readSavedIds()).toEqual([OASIS]);

    await press(/^Remove Oasis/);

    expect(await app.readSavedIds()).toEqual([]);
  });

  test('a save that cannot be written shows an error and stays unsaved', async () => {
    const app = await renderWithSaves([]);
    app.services.fileStore.isDiskFull = true;

    await press(SAVE_OASIS);

    expect(app.services.dialogs.alert.mock.lastCall[0]).toBe('Couldn’t save');
    expect(screen.getByRole('button', { name: SAVE_OASIS })).toBeOnTheScreen();
  });

  test('a move button stores the new order', async () => {
    const app = await renderWithSaves([ANTHEM, LIBERTY, VOYAGER], { path: '/saved' });
    await press('Reorder');

    await press(/^Move up Voyager/);

    expect(await app.readSavedIds()).toEqual([ANTHEM, VOYAGER, LIBERTY]);
  });

  test('a screen reader’s move action stores the new order', async () => {
    const app = await renderWithSaves([ANTHEM, LIBERTY, VOYAGER], { path: '/saved' });

    fireEvent(getSailingRow('Anthem'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await flushUpdates();

    expect(await app.readSavedIds()).toEqual([LIBERTY, ANTHEM, VOYAGER]);
  });
});
