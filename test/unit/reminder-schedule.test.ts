import type { Records } from '@/lib/domain/records';
import type { ReconcileInput } from '@/lib/records/reconcile';
import {
  buildCatalogSummary,
  buildCertificate,
  buildCruise,
  buildPointEntry,
  toTimestamp,
} from '@/test/support/builders';
import {
  buildReconcileInput,
  createTestReconciler,
  describePending,
} from '@/test/support/reconcile';

const cruises = [buildCruise()];

/** Reconciles once at `now`, and fails if the notifier refused anything. */
async function scheduleAt(
  now: string,
  records: Partial<Records>,
  overrides?: Partial<ReconcileInput>,
) {
  const { reconciler, notifier, errors } = createTestReconciler(now);
  await reconciler.update(buildReconcileInput(records, overrides));
  expect(errors).toEqual([]);
  return notifier;
}

describe('a certificate due August 11', () => {
  test.each([
    ['2026-07-12T10:00', ['cert_10d Aug 1, 9:00 AM', 'cert_4d Aug 7, 9:00 AM']],
    ['2026-08-04T12:00', ['cert_4d Aug 7, 9:00 AM']],
    ['2026-08-07T08:59', ['cert_4d Aug 7, 9:00 AM']],
    ['2026-08-07T09:00', ['cert_deadline Aug 11, 9:00 AM']],
    ['2026-08-09T12:00', ['cert_deadline Aug 11, 9:00 AM']],
    ['2026-08-11T10:00', []],
  ])('added at %s gets %j', async (now, expected) => {
    const certificates = [buildCertificate({ createdAt: toTimestamp(now) })];

    expect(describePending(await scheduleAt(now, { cruises, certificates }))).toEqual(expected);
  });

  test('added in time gets no reminder on the deadline', async () => {
    const certificates = [buildCertificate()];

    expect(
      describePending(await scheduleAt('2026-08-09T12:00', { cruises, certificates })),
    ).toEqual([]);
  });

  test('is announced with its value and deadline, and without its offer code', async () => {
    const certificates = [buildCertificate()];

    const notifier = await scheduleAt('2026-08-04T12:00', { cruises, certificates });

    expect(notifier.getPending()).toMatchObject([
      {
        title: '4 days left to book',
        body: 'Book your $1,200 certificate from Wonder of the Seas by Aug 11.',
        route: '/cruises/cruise-1',
      },
    ]);
  });

  test('that was never entered gets both reminders while the cruise is still on', async () => {
    const notifier = await scheduleAt('2026-07-08T12:00', {
      cruises,
      pointEntries: [buildPointEntry()],
    });

    expect(describePending(notifier, 'cert')).toEqual([
      'cert_10d Aug 1, 9:00 AM',
      'cert_4d Aug 7, 9:00 AM',
    ]);
  });
});

describe('a deadline that is set after its 4-day reminder gets one on the last day', () => {
  const NOW = '2026-08-09T12:00';
  const updatedAt = toTimestamp(NOW);

  test.each([
    [
      'an edited expiry',
      { cruises, certificates: [buildCertificate({ isExpiryEdited: true, updatedAt })] },
    ],
    [
      'edited cruise dates',
      { cruises: [buildCruise({ updatedAt })], certificates: [buildCertificate()] },
    ],
    ['a balance logged late', { cruises, pointEntries: [buildPointEntry({ updatedAt })] }],
  ])('with %s', async (_name, records) => {
    expect(describePending(await scheduleAt(NOW, records))).toEqual([
      'cert_deadline Aug 11, 9:00 AM',
    ]);
  });

  test('but not with an edit that leaves the deadline to the cruise', async () => {
    const certificates = [buildCertificate({ updatedAt })];

    expect(describePending(await scheduleAt(NOW, { cruises, certificates }))).toEqual([]);
  });
});

test('a certificate from a phone whose clock is ahead keeps its advance reminders', async () => {
  const certificates = [buildCertificate({ createdAt: toTimestamp('2027-07-12T10:00') })];

  const notifier = await scheduleAt('2026-07-12T10:00', { cruises, certificates });

  expect(describePending(notifier)).toEqual([
    'cert_10d Aug 1, 9:00 AM',
    'cert_4d Aug 7, 9:00 AM',
    'cert_deadline Aug 11, 9:00 AM',
  ]);
});

describe('redeem reminders', () => {
  test('only the evening one is set when 15:00 has passed', async () => {
    expect(describePending(await scheduleAt('2026-07-11T15:30', { cruises }))).toEqual([
      'redeem_evening Jul 11, 8:00 PM',
    ]);
  });

  test('the afternoon one mentions the next-cruise deposit', async () => {
    const notifier = await scheduleAt('2026-07-08T12:00', { cruises });

    expect(notifier.getPending()[0]?.body).toContain('next-cruise deposit');
  });

  test.each([
    [
      'one night',
      '2026-07-06',
      ['redeem_afternoon Jul 5, 3:00 PM', 'redeem_evening Jul 5, 8:00 PM'],
    ],
    ['no night', '2026-07-05', []],
  ])('a cruise of %s that ends %s gets %j', async (_name, disembarkDate, expected) => {
    const notifier = await scheduleAt('2026-07-01T12:00', {
      cruises: [buildCruise({ disembarkDate })],
    });

    expect(describePending(notifier)).toEqual(expected);
  });
});

test('on a turnaround day the ending cruise keeps its deadline and the boarding one its last day', async () => {
  const boarding = buildCruise({
    id: 'cruise-2',
    sailDate: '2026-07-12',
    disembarkDate: '2026-07-19',
  });

  const notifier = await scheduleAt('2026-07-12T11:00', {
    cruises: [...cruises, boarding],
    pointEntries: [buildPointEntry()],
  });

  expect(notifier.getPending().map(({ id }) => id)).toEqual([
    'redeem_afternoon:cruise-2:2026-07-18',
    'redeem_evening:cruise-2:2026-07-18',
    'cert_10d:cruise-1:2026-08-01',
    'cert_4d:cruise-1:2026-08-07',
  ]);
});

test.each([
  ['2026-07-08T12:00', ['chart_drop Jul 23, 8:00 AM']],
  ['2026-07-24T07:00', []],
])('at %s a chart estimated for July 23 gets %j', async (now, expected) => {
  expect(describePending(await scheduleAt(now, {}, { catalog: buildCatalogSummary() }))).toEqual(
    expected,
  );
});
