import { listPointsSources, resolvePointsSource } from '@/lib/domain/sailings/points-source';
import {
  buildCatalogSummary,
  buildCertificate,
  buildChart,
  buildCruise,
  buildPointEntry,
} from '@/test/support/builders';

const ACTIVE = buildCruise({ id: 'active' });
const PAST = buildCruise({ id: 'past', sailDate: '2026-06-21', disembarkDate: '2026-06-28' });
const NEXT = buildCruise({ id: 'next', sailDate: '2026-09-06', disembarkDate: '2026-09-13' });
const SOON = buildCertificate({ id: 'soon', cruiseId: 'past' });
const LATER = buildCertificate({
  id: 'later',
  cruiseId: 'past',
  expiresOn: '2026-12-01',
  isExpiryEdited: true,
});

function buildContext(records) {
  return {
    records: { cruises: [], pointEntries: [], certificates: [], ...records },
    catalog: buildCatalogSummary({
      charts: [buildChart({ id: '2607A', series: 'A' }), buildChart()],
    }),
    today: '2026-07-08',
  };
}

test.each([
  ['the active cruise', [PAST, NEXT, ACTIVE], [SOON], { cruiseId: 'active' }],
  ['the certificate that expires first', [PAST, NEXT], [LATER, SOON], { certificateId: 'soon' }],
  ['the next cruise', [PAST, NEXT], [{ ...SOON, status: 'booked' }], { cruiseId: 'next' }],
  ['the newest chart of series C', [PAST], [], { chartId: '2607C' }],
])('the default is %s', (_name, cruises, certificates, expectedParams) => {
  const context = buildContext({ cruises, certificates });

  expect(resolvePointsSource({}, context).params).toEqual(expectedParams);
});

test('a deleted cruise gives the default, without its explored tier', () => {
  const context = buildContext({ cruises: [ACTIVE] });

  expect(resolvePointsSource({ cruiseId: 'deleted', tierId: '03' }, context).params).toEqual({
    cruiseId: 'active',
  });
});

test('a higher confirmed tier sets the points', () => {
  const context = buildContext({
    cruises: [{ ...ACTIVE, confirmedTierId: '03A' }],
    pointEntries: [buildPointEntry({ cruiseId: 'active' })],
  });

  expect(resolvePointsSource({}, context).points).toBe(4000);
});

test('a certificate uses its own tier and its code’s chart', () => {
  const certificate = { ...SOON, offerCode: '2607A03', tierId: '03' };
  const context = buildContext({ cruises: [PAST], certificates: [certificate] });

  expect(resolvePointsSource({}, context)).toMatchObject({
    chart: { id: '2607A' },
    points: 6500,
    canEarn: false,
  });
});

test('the choices leave out a past cruise whose chart is gone', () => {
  const context = buildContext({ cruises: [PAST, NEXT, ACTIVE], certificates: [SOON] });

  expect(listPointsSources(context).map(({ params }) => params)).toEqual([
    { cruiseId: 'active' },
    { cruiseId: 'next' },
    { certificateId: 'soon' },
    { chartId: '2607C' },
    { chartId: '2607A' },
  ]);
});

test('with no cruise a final chart comes before a newer draft', () => {
  const draft = buildChart({ id: '2608C', month: '2026-08', isFinal: false });
  const catalog = buildCatalogSummary({ charts: [draft, buildChart()] });

  expect(resolvePointsSource({}, { ...buildContext({}), catalog }).chart.id).toBe('2607C');
});
