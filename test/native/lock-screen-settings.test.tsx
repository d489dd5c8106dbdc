import { fireEvent, render, screen } from '@testing-library/react-native';

import { LockScreenSettings } from '@/components/lock-screen/LockScreenSettings';
import { AppProviders } from '@/components/root/AppProviders';
import { seedFiles } from '@/dev/stand-ins';
import type { Cruise } from '@/lib/domain/records';
import { createFakeServices } from '@/test/fakes/services';
import { buildCruise, buildPointEntry, toTimestamp } from '@/test/support/builders';
import { flushUpdates } from '@/test/support/render-app';

async function renderSettings(cruises: Cruise[]) {
  jest.useFakeTimers({ now: toTimestamp('2026-07-08T12:00') });
  const setup = { records: { cruises, pointEntries: [buildPointEntry()] } };
  const services = createFakeServices(setup, undefined);
  await seedFiles(services.fileStore, setup);
  render(
    <AppProviders services={services}>
      <LockScreenSettings />
    </AppProviders>,
  );
  await flushUpdates();
  return services;
}

test('the preview shows the active cruise', async () => {
  await renderSettings([buildCruise()]);

  expect(screen.getByText(/2,600/)).toBeOnTheScreen();
  expect(screen.getByText(/Day 4 of 8/)).toBeOnTheScreen();
  expect(screen.getByText('2,000 tier · 400 to next')).toBeOnTheScreen();
});

test('before a cruise the preview says when the points will appear', async () => {
  await renderSettings([buildCruise({ sailDate: '2026-11-14', disembarkDate: '2026-11-21' })]);

  expect(
    screen.getByText('Your points appear here when Wonder of the Seas sails on Nov 14.'),
  ).toBeOnTheScreen();
});

test('without a cruise the preview names the next step', async () => {
  await renderSettings([]);

  expect(screen.getByText(/^Add a cruise/)).toBeOnTheScreen();
});

test('turning the setting off clears the preview and the lock screen', async () => {
  const { lockScreen } = await renderSettings([buildCruise()]);
  expect(lockScreen.state).not.toBeNull();

  fireEvent(screen.getByLabelText('Show my points'), 'valueChange', false);
  await flushUpdates();

  expect(screen.getByText('Your points stay off the lock screen.')).toBeOnTheScreen();
  expect(lockScreen.state).toBeNull();
});
