import { getDefaultChartId } from '@/lib/domain/cruises/cruise-chart';
import { summarizeCruise } from '@/lib/domain/cruises/cruise-summary';
import { getCruisePhase, groupCruises } from '@/lib/domain/cruises/cruises';
import type { Cruise } from '@/lib/domain/records';
import {
  buildCatalogSummary,
  buildChart,
  buildCruise,
  buildPointEntry,
} from '@/test/support/builders';

const TODAY = '2026-07-08';

function summarize(overrides: Partial<Cruise>, catalog = buildCatalogSummary()) {
  return summarizeCruise(buildCruise(overrides), [buildPointEntry()], catalog, TODAY);
}

test.each([
  ['2026-07-04', 'upcoming'],
  ['2026-07-05', 'active'],
  ['2026-07-12', 'active'],
  ['2026-07-13', 'past'],
])('on %s a cruise of July 5 to 12 is %s', (today, expectedPhase) => {
  expect(getCruisePhase(buildCruise(), today)).toBe(expectedPhase);
});

test('on a turnaround day the boarding cruise is the first of two active ones', () => {
  const boarding = buildCruise({ id: 'next', sailDate: '2026-07-12', disembarkDate: '2026-07-19' });

  const { active } = groupCruises([buildCruise(), boarding], '2026-07-12');

  expect(active.map(({ id }) => id)).toEqual(['next', 'cruise-1']);
});

test.each([
  ['2026-07-05', '2026-07-10', '2607A'],
  ['2026-07-05', '2026-07-11', '2607C'],
  ['2026-12-28', '2027-01-04', '2701C'],
])('a cruise from %s to %s belongs to chart %s', (sailDate, disembarkDate, expectedChartId) => {
  expect(getDefaultChartId({ sailDate, disembarkDate })).toBe(expectedChartId);
});

test('a chosen chart overrides the dates', () => {
  const charts = [buildChart(), buildChart({ id: '2607A', series: 'A' })];

  expect(summarize({ chartId: '2607A' }, buildCatalogSummary({ charts })).chart?.id).toBe('2607A');
});

test('the newest chart of the series stands in as a preview for one that is not out', () => {
  const summary = summarize({ sailDate: '2026-10-03', disembarkDate: '2026-10-10' });

  expect(summary).toMatchObject({
    expectedChartId: '2610C',
    chart: { id: '2607C' },
    isPreview: true,
  });
});

test('a past cruise keeps the tiers of a chart whose sailings are gone', () => {
  const charts = [buildChart({ id: '2603C', month: '2026-03', hasSailings: false })];

  const summary = summarize(
    { sailDate: '2026-03-01', disembarkDate: '2026-03-08' },
    buildCatalogSummary({ charts }),
  );

  expect(summary).toMatchObject({ chart: null, effectiveTier: { minPoints: 2500 } });
});

test('without any chart the default tiers apply', () => {
  expect(summarize({}, buildCatalogSummary({ charts: [] })).effectiveTier?.minPoints).toBe(2000);
});

test('the balance is the latest entry, not the highest', () => {
  const entries = [
    buildPointEntry({ id: 'late', balance: 900, loggedAt: 2 }),
    buildPointEntry({ id: 'early', balance: 9000, loggedAt: 1 }),
  ];

  expect(summarizeCruise(buildCruise(), entries, buildCatalogSummary(), TODAY).balance).toBe(900);
});

test.each([
  ['03A', 4000],
  ['08', 2600],
])('confirmed tier %s with a balance of 2,600 gives %d effective points', (tierId, expected) => {
  expect(summarize({ confirmedTierId: tierId }).effectivePoints).toBe(expected);
});
