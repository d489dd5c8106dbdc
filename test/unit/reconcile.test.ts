import { addDays } from '@/lib/domain/dates';
import { createReconciler } from '@/lib/records/reconcile';
import {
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

const NOW = '2026-07-08T12:00';
const records = { cruises: [buildCruise()], certificates: [buildCertificate()] };
const input = buildReconcileInput(records);

async function createReconciled() {
  const context = createTestReconciler(NOW);
  await context.reconciler.update(input);
  return context;
}

describe('40 open certificates, due on consecutive days from August 1', () => {
  const certificates = Array.from({ length: 40 }, (_, index) =>
    buildCertificate({ id: `certificate-${index}`, expiresOn: addDays('2026-08-01', index) }),
  );

  test('fill the limit with the earliest 50 reminders', async () => {
    const { reconciler, notifier, errors } = createTestReconciler(NOW);

    await reconciler.update(buildReconcileInput({ certificates }));

    const pending = describePending(notifier);
    expect([pending.length, pending[0], pending.at(-1), errors]).toEqual([
      50,
      'cert_10d Jul 22, 9:00 AM',
      'cert_4d Aug 18, 9:00 AM',
      [],
    ]);
  });

  test('get their later reminders once earlier ones have fired', async () => {
    const { reconciler, notifier, clock } = createTestReconciler(NOW);
    await reconciler.update(buildReconcileInput({ certificates }));

    clock.now = toTimestamp('2026-08-15T12:00');
    await reconciler.refresh();

    expect(describePending(notifier).at(-1)).toBe('cert_4d Sep 5, 9:00 AM');
  });

  test('make room for an earlier reminder', async () => {
    const { reconciler, notifier } = createTestReconciler(NOW);
    await reconciler.update(buildReconcileInput({ certificates }));

    await reconciler.update(
      buildReconcileInput({ certificates, cruises: [buildCruise({ id: 'new' })] }),
    );

    expect(describePending(notifier, 'redeem')).toHaveLength(2);
  });
});

test('logging points schedules and cancels nothing', async () => {
  const { reconciler, notifier } = await createReconciled();
  const spies = [jest.spyOn(notifier, 'schedule'), jest.spyOn(notifier, 'cancel')];

  await reconciler.update(buildReconcileInput({ ...records, pointEntries: [buildPointEntry()] }));

  expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('a changed value rewrites the pending text', async () => {
  const { reconciler, notifier } = await createReconciled();

  await reconciler.update(
    buildReconcileInput({ ...records, certificates: [buildCertificate({ value: 90 })] }),
  );

  expect(notifier.getPending().at(-1)?.body).toContain('$90 certificate');
});

test('new cruise dates move every reminder', async () => {
  const { reconciler, notifier } = await createReconciled();
  const cruises = [buildCruise({ disembarkDate: '2026-07-13' })];

  await reconciler.update(buildReconcileInput({ ...records, cruises }));

  expect(describePending(notifier)).toEqual([
    'redeem_afternoon Jul 12, 3:00 PM',
    'redeem_evening Jul 12, 8:00 PM',
    'cert_10d Aug 2, 9:00 AM',
    'cert_4d Aug 8, 9:00 AM',
  ]);
});

test('a launch cancels what an earlier launch scheduled for a deleted cruise', async () => {
  const { services, notifier } = await createReconciled();

  await createReconciler(services).update(buildReconcileInput({}));

  expect(notifier.getPending()).toEqual([]);
});

test('an alarm that the OS has delayed past its time is not cancelled', async () => {
  const { reconciler, notifier, clock, errors } = await createReconciled();
  jest.spyOn(notifier, 'listPendingIds').mockResolvedValue(await notifier.listPendingIds());
  const cancel = jest.spyOn(notifier, 'cancel');

  clock.now = toTimestamp('2026-07-11T15:05');
  await reconciler.refresh();

  expect([cancel.mock.calls, errors]).toEqual([[], []]);
});

test('one refused reminder is reported and does not stop the others', async () => {
  const { reconciler, notifier, errors } = createTestReconciler(NOW);
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('refused'));

  await reconciler.update(input);

  expect(notifier.getPending()).toHaveLength(3);
  expect(errors).toEqual([new Error('refused')]);
  expect(reconciler.statusStore.getState().hasFailed).toBe(true);
});

test('an edit during a run waits for that run, and the newest input wins', async () => {
  const { reconciler, notifier } = createTestReconciler(NOW);
  const { schedule } = notifier;
  let secondRun = Promise.resolve();
  jest.spyOn(notifier, 'schedule').mockImplementationOnce((reminder) => {
    secondRun = reconciler.update(buildReconcileInput({}));
    return schedule(reminder);
  });

  await reconciler.update(input);
  await secondRun;

  expect(notifier.getPending()).toEqual([]);
});

describe('the lock screen', () => {
  test('is cleared when its setting is off', async () => {
    const { reconciler, lockScreen } = await createReconciled();
    expect(lockScreen.state?.entries[0]?.status).toBe('Day 4 of 8');

    await reconciler.update({ ...input, isLockScreenEnabled: false });

    expect(lockScreen.state).toBeNull();
  });

  test('is applied again by a refresh, and not by an update that leaves it unchanged', async () => {
    const { reconciler, lockScreen } = await createReconciled();
    const apply = jest.spyOn(lockScreen, 'apply');

    await reconciler.update({ ...input, disabledReminderKinds: ['cert_4d'] });
    expect(apply).toHaveBeenCalledTimes(0);

    await reconciler.refresh();
    expect(apply).toHaveBeenCalledTimes(1);
  });

  test('failing does not stop the reminders', async () => {
    const { reconciler, lockScreen, notifier } = createTestReconciler(NOW);
    jest.spyOn(lockScreen, 'apply').mockRejectedValue(new Error('refused'));

    await reconciler.update(input);

    expect(notifier.getPending()).toHaveLength(4);
  });
});
