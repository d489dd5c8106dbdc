import { getLockScreenState } from '@/lib/domain/lock-screen';
import type { Cruise } from '@/lib/domain/records';
import { buildCatalogSummary, buildCruise, buildPointEntry } from '@/test/support/builders';

function getState(cruises: Cruise[], today: string, pointEntries = [buildPointEntry()]) {
  const records = {
    cruises,
    pointEntries,
    certificates: [],
    checklistItems: [],
    savedSailings: [],
  };
  return getLockScreenState(records, buildCatalogSummary(), today);
}

test('there is no state without a cruise', () => {
  expect(getState([], '2026-07-08')).toBeNull();
});

test('an active cruise shows its balance, tier progress and trip day, and opens Log points', () => {
  expect(getState([buildCruise()], '2026-07-08')?.entries[0]).toEqual({
    date: '2026-07-08',
    phase: 'active',
    route: '/log-points?cruiseId=cruise-1',
    shipName: 'Wonder of the Seas',
    status: 'Day 4 of 8',
    value: '2,600',
    headline: '2,600 points',
    detail: '2,500 tier · 1,400 to next',
    fraction: 100 / 1500,
  });
});

test('a cruise with nothing logged leads to the first tier', () => {
  expect(getState([buildCruise()], '2026-07-05', [])?.entries[0]).toMatchObject({
    headline: '0 points',
    detail: 'No tier yet · 800 to next',
    fraction: 0,
  });
});

test('an upcoming cruise shows its sail date and opens its detail', () => {
  expect(getState([buildCruise()], '2026-06-01', [])?.entries[0]).toMatchObject({
    route: '/cruises/cruise-1',
    status: 'Next cruise',
    value: 'Jul 5',
    headline: 'Sails Jul 5, 2026',
    detail: '7 nights',
  });
});

test('a past cruise shows its final points and no points to next', () => {
  expect(getState([buildCruise()], '2026-07-20')?.entries).toMatchObject([
    { status: 'Last cruise', headline: '2,600 points', detail: '2,500 tier' },
  ]);
});

test('the timeline starts and ends a cruise while the app stays closed', () => {
  const cruise = buildCruise({ sailDate: '2026-07-05', disembarkDate: '2026-07-07' });

  const entries = getState([cruise], '2026-06-01')?.entries;

  expect(entries?.map(({ date, status }) => [date, status])).toEqual([
    ['2026-06-01', 'Next cruise'],
    ['2026-07-05', 'Day 1 of 3'],
    ['2026-07-06', 'Day 2 of 3'],
    ['2026-07-07', 'Day 3 of 3'],
    ['2026-07-08', 'Last cruise'],
  ]);
});

test('a turnaround day follows the cruise that is boarding', () => {
  const next = buildCruise({ id: 'next', sailDate: '2026-07-12', disembarkDate: '2026-07-19' });

  expect(getState([buildCruise(), next], '2026-07-12')?.entries[0]).toMatchObject({
    route: '/log-points?cruiseId=next',
    status: 'Day 1 of 8',
    value: '0',
  });
});

test('the next cruise takes precedence over the last one', () => {
  const next = buildCruise({ id: 'next', sailDate: '2026-11-14', disembarkDate: '2026-11-21' });

  expect(getState([buildCruise(), next], '2026-07-13')?.entries[0]?.route).toBe('/cruises/next');
});

test('the timeline keeps the earliest 64 entries', () => {
  const first = buildCruise({ sailDate: '2026-07-01', disembarkDate: '2026-08-30' });
  const second = buildCruise({ id: 'next', sailDate: '2026-08-30', disembarkDate: '2026-10-29' });

  const entries = getState([first, second], '2026-07-01')?.entries;

  expect(entries).toHaveLength(64);
  expect(entries?.at(-1)?.date).toBe('2026-09-02');
});

test('no offer code or note reaches the lock screen', () => {
  const cruise = buildCruise({ offerCode: '2607C05', confirmedTierId: '05', notes: 'private' });

  const state = getState([cruise], '2026-07-08', [buildPointEntry({ note: 'private' })]);

  expect(JSON.stringify(state)).not.toMatch(/2607C|private/);
});
