import { getChartId } from '@/lib/domain/catalog';
import { getNextChartDate } from '@/lib/domain/reminders/next-chart-date';
import { buildCatalogSummary, buildChart } from '@/test/support/builders';

function buildPublished(month: string, publishedOn: string, overrides = {}) {
  return buildChart({ id: getChartId(month, 'C'), month, publishedOn, ...overrides });
}

const charts = [
  buildPublished('2026-04', '2026-03-02'),
  buildPublished('2026-05', '2026-04-25'),
  buildPublished('2026-06', '2026-05-22'),
  buildPublished('2026-07', '2026-06-24'),
];
const ESTIMATE = { date: '2026-07-24', kind: 'estimated' };

test('the catalog’s date applies through that day', () => {
  const catalog = buildCatalogSummary({ charts, nextChartDate: '2026-07-21' });

  expect(getNextChartDate(catalog, '2026-07-21')).toEqual({
    date: '2026-07-21',
    kind: 'announced',
  });
});

test.each([null, '2026-06-24'])(
  'with nextChartDate=%s the estimate is the median day of the last three months',
  (nextChartDate) => {
    const catalog = buildCatalogSummary({ charts, nextChartDate });

    expect(getNextChartDate(catalog, '2026-07-08')).toEqual(ESTIMATE);
  },
);

test.each([
  ['a draft', buildPublished('2026-08', '2026-07-01', { isFinal: false })],
  ['a later series of a month', buildPublished('2026-07', '2026-06-30', { series: 'A' })],
])('%s does not move the estimate', (_name, chart) => {
  const catalog = buildCatalogSummary({ charts: [...charts, chart] });

  expect(getNextChartDate(catalog, '2026-07-08')).toEqual(ESTIMATE);
});

test('an estimate that has passed is overdue', () => {
  expect(getNextChartDate(buildCatalogSummary({ charts }), '2026-07-25')?.kind).toBe('overdue');
});

test('a chart published in its own month predicts the same delay', () => {
  const catalog = buildCatalogSummary({ charts: [buildPublished('2026-07', '2026-07-01')] });

  expect(getNextChartDate(catalog, '2026-07-08')?.date).toBe('2026-07-31');
});

test('there is no date without a chart', () => {
  expect(getNextChartDate(buildCatalogSummary({ charts: [] }), '2026-07-08')).toBeNull();
});
