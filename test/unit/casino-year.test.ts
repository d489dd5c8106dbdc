import { listCasinoYears } from '@/lib/domain/decisions/casino-year';
import { buildCruise, buildPointEntry } from '@/test/support/builders';

function listYears(today: string, ...cruises: [disembarkDate: string, balance: number][]) {
  return listCasinoYears(
    {
      cruises: cruises.map(([disembarkDate]) =>
        buildCruise({ id: disembarkDate, sailDate: disembarkDate, disembarkDate }),
      ),
      pointEntries: cruises.map(([cruiseId, balance]) => buildPointEntry({ cruiseId, balance })),
    },
    today,
  );
}

test('31 March and 1 April fall in different casino years', () => {
  const years = listYears('2026-07-08', ['2026-03-31', 1000], ['2026-04-01', 2000]);

  expect(years).toMatchObject([
    { startYear: 2026, points: 2000 },
    { startYear: 2025, points: 1000 },
  ]);
});

test('a year adds up its cruises across the new year', () => {
  const [year] = listYears('2027-02-01', ['2026-12-20', 1000], ['2027-01-10', 1500]);

  expect(year.points).toBe(2500);
});

test('a cruise counts its latest balance once', () => {
  const pointEntries = [
    buildPointEntry({ id: 'late', balance: 2600, loggedAt: 2 }),
    buildPointEntry({ id: 'early', balance: 900, loggedAt: 1 }),
  ];

  const [year] = listCasinoYears({ cruises: [buildCruise()], pointEntries }, '2026-07-08');

  expect(year.points).toBe(2600);
});

test.each([
  [2499, undefined],
  [2500, 'Prime'],
  [25_000, 'Signature'],
  [100_000, 'Masters'],
])('%d points give the status %s', (points, expectedStatus) => {
  expect(listYears('2026-07-08', ['2026-05-01', points])[0].status?.name).toBe(expectedStatus);
});
