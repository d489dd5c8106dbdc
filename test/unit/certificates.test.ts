import {
  listCertificatePrompts,
  listOpenCertificates,
  summarizeCertificate,
} from '@/lib/domain/certificates/certificates';
import {
  buildCatalogSummary,
  buildCertificate,
  buildChart,
  buildCruise,
  buildPointEntry,
} from '@/test/support/builders';

const catalog = buildCatalogSummary({
  charts: [buildChart(), buildChart({ id: '2606C', month: '2026-06' })],
});

function summarize({ certificate = {}, cruises = [buildCruise()], today = '2026-07-20' }) {
  return summarizeCertificate(buildCertificate(certificate), { cruises }, catalog, today);
}

test.each([
  ['2026-07-31', 'open', 11, 'normal'],
  ['2026-08-01', 'open', 10, 'warning'],
  ['2026-08-06', 'open', 5, 'warning'],
  ['2026-08-07', 'open', 4, 'critical'],
  ['2026-08-11', 'open', 0, 'critical'],
  ['2026-08-12', 'expired', -1, 'normal'],
])(
  'on %s a certificate due August 11 is %s with %d days left',
  (today, status, daysLeft, urgency) => {
    expect(summarize({ today })).toMatchObject({ status, daysLeft, urgency });
  },
);

test('a booked certificate stays booked after its date', () => {
  expect(summarize({ certificate: { status: 'booked' }, today: '2026-09-01' }).status).toBe(
    'booked',
  );
});

test.each([
  [false, '2026-08-13'],
  [true, '2026-08-11'],
])(
  'with isExpiryEdited=%s, a cruise that ends 2 days later gives %s',
  (isExpiryEdited, expected) => {
    const cruises = [buildCruise({ disembarkDate: '2026-07-14' })];

    expect(summarize({ certificate: { isExpiryEdited }, cruises }).expiresOn).toBe(expected);
  },
);

test.each([
  ['2606C05', '2606C'],
  ['26BAF304', '2607C'],
])('code %s uses chart %s', (offerCode, expected) => {
  expect(summarize({ certificate: { offerCode } }).chart?.id).toBe(expected);
});

test('a certificate with neither a cruise nor a chart code keeps its date and has no chart', () => {
  expect(summarize({ certificate: { offerCode: '' }, cruises: [] })).toMatchObject({
    expiresOn: '2026-08-11',
    chart: null,
    tier: { minPoints: 2000 },
  });
});

test('open certificates are listed by deadline, without closed and expired ones', () => {
  const certificates = [
    buildCertificate({ id: 'later' }),
    buildCertificate({ id: 'sooner', expiresOn: '2026-07-25', isExpiryEdited: true }),
    buildCertificate({ id: 'expired', expiresOn: '2026-07-19', isExpiryEdited: true }),
    buildCertificate({ id: 'dismissed', status: 'dismissed' }),
  ];

  const open = listOpenCertificates(
    { cruises: [buildCruise()], certificates },
    catalog,
    '2026-07-20',
  );

  expect(open.map(({ certificate }) => certificate.id)).toEqual(['sooner', 'later']);
});

describe('the prompt for a missing certificate', () => {
  const records = { cruises: [buildCruise()], pointEntries: [buildPointEntry()], certificates: [] };

  test.each([
    ['2026-07-11', 0],
    ['2026-07-12', 1],
    ['2026-08-11', 1],
    ['2026-08-12', 0],
  ])('on %s appears %d times', (today, expectedCount) => {
    expect(listCertificatePrompts(records, catalog, today)).toHaveLength(expectedCount);
  });

  test('appears for a confirmed tier that the chart lacks', () => {
    const cruises = [buildCruise({ confirmedTierId: '10', offerCode: '2607C10' })];

    expect(
      listCertificatePrompts({ ...records, cruises, pointEntries: [] }, catalog, '2026-07-20'),
    ).toMatchObject([{ tier: { minPoints: 400 } }]);
  });

  test.each([
    ['without a tier', { pointEntries: [buildPointEntry({ balance: 799 })] }],
    ['once dismissed', { cruises: [buildCruise({ isCertificatePromptDismissed: true })] }],
    ['with a closed certificate', { certificates: [buildCertificate({ status: 'booked' })] }],
  ])('is absent %s', (_name, overrides) => {
    expect(listCertificatePrompts({ ...records, ...overrides }, catalog, '2026-07-20')).toEqual([]);
  });
});
