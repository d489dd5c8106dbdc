import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { serializeSnapshot } from '@/lib/domain/snapshots/snapshot-file';
import { buildCertificate, buildCruise, buildPointEntry } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { describePending } from '@/test/support/reconcile';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/support/render-app';

const cruises = [buildCruise()];
const records = { cruises, certificates: [buildCertificate()] };

test('acceptance 4: a cruise that disembarks tomorrow lists 15:00 and 20:00 reminders for today', async () => {
  const { services } = await renderApp({
    path: '/reminders',
    now: '2026-07-11T10:00',
    records: { cruises },
  });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem your points' })).toHaveTextContent(/3:00 PM/);
  expect(screen.getByRole('button', { name: 'Last night to redeem' })).toHaveTextContent(/8:00 PM/);
  expect(describePending(services.notifier)).toEqual([
    'redeem_afternoon Jul 11, 3:00 PM',
    'redeem_evening Jul 11, 8:00 PM',
  ]);
});

test('today’s reminder stays listed after its time', async () => {
  await renderApp({ path: '/reminders', now: '2026-07-11T16:00', records });

  expect(screen.getByRole('button', { name: '3:00 PM' })).toHaveTextContent(/Passed/);
});

test('a catalog update shows the next chart date and schedules its reminder', async () => {
  const catalog = buildCatalogReply({ nextChartDate: '2026-07-22' });

  const { services } = await renderApp({ path: '/reminders', catalog });

  expect(screen.getByText('Jul 22')).toBeOnTheScreen();
  expect(describePending(services.notifier)).toEqual(['chart_drop Jul 22, 8:00 AM']);
});

test('an estimate that has passed reads "Any day now"', async () => {
  await renderApp({ path: '/reminders', now: '2026-07-27T12:00', catalog: buildCatalogReply() });

  expect(screen.getByText('Any day now')).toBeOnTheScreen();
});

test('left open over midnight, the list and the lock screen move to the new day', async () => {
  const { services } = await renderApp({ path: '/reminders', now: '2026-07-10T23:59', records });
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();

  await advanceTime(60_000);
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(services.lockScreen.state?.entries[0]?.status).toBe('Day 7 of 8');
});

test('a toggle in Settings removes only its own kind', async () => {
  const { services } = await renderApp({ path: '/settings/reminders', records });

  fireEvent(screen.getByLabelText('10 days to book'), 'valueChange', false);
  await flushUpdates();

  expect(describePending(services.notifier, 'cert')).toEqual(['cert_4d Aug 7, 9:00 AM']);
});

test('deleting a cruise removes its reminders and its certificate’s', async () => {
  const { services } = await renderApp({ path: '/cruises/cruise-1', records });
  expect(services.notifier.getPending()).toHaveLength(4);

  await press('Delete cruise');

  expect(services.notifier.getPending()).toEqual([]);
});

test('a certificate that arrives by sync gets its reminders', async () => {
  const app = await renderApp({ records: { cruises } });
  const remote = serializeSnapshot({ ...EMPTY_SNAPSHOT, ...records });
  app.services.syncStore.files.set('other.json', remote);

  await app.foreground();

  expect(describePending(app.services.notifier, 'cert')).toHaveLength(2);
});

test.each([
  ['Add a cruise', [], '/cruise-form'],
  ['Choose reminders', ['chart_drop' as const], '/settings/reminders'],
])('an empty list offers "%s"', async (label, disabledReminderKinds, expectedPath) => {
  const app = await renderApp({ path: '/reminders', preferences: { disabledReminderKinds } });

  await press(label);

  expect(app.getPathname()).toBe(expectedPath);
});

test('a refused reminder is shown, and trying again sets it', async () => {
  const { services } = await renderApp({
    path: '/reminders',
    records,
    configure: ({ notifier }) =>
      jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('refused')),
  });
  jest.mocked(services.notifier.schedule).mockRestore();

  await press('Try again');

  expect(screen.queryByText('Reminders not set')).not.toBeOnTheScreen();
  expect(services.notifier.getPending()).toHaveLength(4);
});

describe('without permission', () => {
  test('the deadline card shows a banner that leads to the system settings', async () => {
    const { services } = await renderApp({ records, notificationPermission: 'denied' });

    await press('Reminders are off. Open Settings');

    expect(services.systemLinks.openSettings).toHaveBeenCalledTimes(1);
    expect(services.notifier.getPending()).toEqual([]);
  });

  test('granting it later schedules everything and removes the banner', async () => {
    const app = await renderApp({ path: '/reminders', records, notificationPermission: 'denied' });
    expect(screen.getAllByText('Off')).toHaveLength(4);

    app.services.notifier.permission = 'granted';
    await app.foreground();

    expect(app.services.notifier.getPending()).toHaveLength(4);
    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  test('a user who skipped the request can turn reminders on', async () => {
    const { services } = await renderApp({
      path: '/reminders',
      records,
      notificationPermission: 'undetermined',
    });

    await press('Turn on');

    expect(services.notifier.getPending()).toHaveLength(4);
  });

  test('a denial before any request, as Android reports it, offers the request first', async () => {
    await renderApp({
      path: '/reminders',
      notificationPermission: 'denied',
      preferences: { hasRequestedNotifications: false },
    });

    await press('Turn on');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('a pressed notification', () => {
  test.each([
    ['redeem_afternoon', '/cruises/cruise-1'],
    ['chart_drop', '/sailings'],
    ['cert_10d', '/certificate-form'],
  ])('of kind %s opens %s', async (kind, expectedPath) => {
    const app = await renderApp({
      records: { cruises, pointEntries: [buildPointEntry()] },
      catalog: buildCatalogReply(),
    });
    const { notifier } = app.services;

    act(() =>
      notifier.press(notifier.getPending().find((reminder) => reminder.kind === kind)!.route),
    );
    await flushUpdates();

    expect(app.getPathname()).toBe(expectedPath);
  });

  test('returns to a tab from a pushed screen, without stacking another set of tabs', async () => {
    const app = await renderApp({ path: '/reminders' });

    act(() => app.services.notifier.press('/sailings'));
    await flushUpdates();

    expect([app.getPathname(), router.canDismiss()]).toEqual(['/sailings', false]);
  });

  test('over another cruise’s form, saves the certificate on its own cruise', async () => {
    const app = await renderApp({
      path: '/certificate-form?cruiseId=cruise-1',
      records: { cruises: [...cruises, buildCruise({ id: 'cruise-2' })] },
    });
    act(() => app.services.notifier.press('/certificate-form?cruiseId=cruise-2'));
    await flushUpdates();

    await press('Save certificate');

    expect((await app.readRecords()).certificates).toMatchObject([{ cruiseId: 'cruise-2' }]);
  });

  test('opens a tab from a cold start', async () => {
    const app = await renderApp({ configure: ({ notifier }) => notifier.press('/sailings') });

    expect(app.getPathname()).toBe('/sailings');
  });

  test('opens its screen from a cold start, above Cruises', async () => {
    const app = await renderApp({
      records,
      configure: ({ notifier }) => notifier.press('/certificate-form?cruiseId=cruise-1'),
    });
    expect(screen.getByRole('heading', { name: 'Add certificate' })).toBeOnTheScreen();

    await press('Close');

    expect(app.getPathname()).toBe('/');
  });
});
