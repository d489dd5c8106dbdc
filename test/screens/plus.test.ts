import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { toTimestamp } from '@/test/support/builders';
import { flushUpdates, press, renderApp } from '@/test/support/render-app';

const PLUS = { plus: true, expiresAt: toTimestamp('2027-03-14T12:00') };
const SUBSCRIBER = { entitlement: PLUS, hasHadPlus: true };
const SUBSCRIBE = 'Subscribe for $19.99 a year';

async function openPaywall(billing = {}) {
  const app = await renderApp({ path: '/settings', billing });
  await press(/Get Tidemark Plus/);
  return app;
}

describe('the paywall', () => {
  test('closes after a purchase, and Settings shows Plus', async () => {
    const app = await openPaywall();

    await press(SUBSCRIBE);

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByText('Paid through Jul 8, 2027')).toBeOnTheScreen();
  });

  test('stays open without an error after a cancelled purchase', async () => {
    await openPaywall({ purchaseResult: 'cancelled' });

    await press(SUBSCRIBE);

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
    expect(screen.queryByText('The purchase didn’t finish')).toBeNull();
  });

  test('waits for a pending purchase and closes once it is approved', async () => {
    const app = await openPaywall({ purchaseResult: 'pending' });
    await press(SUBSCRIBE);
    expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();

    act(() => app.services.billing.grantPlus());
    await flushUpdates();

    expect(app.getPathname()).toBe('/settings');
  });

  test('reports a failed purchase', async () => {
    const { services } = await openPaywall();
    services.billing.connection = 'unreachable';

    await press(SUBSCRIBE);

    expect(screen.getByText('The purchase didn’t finish')).toBeOnTheScreen();
  });

  test('points to Restore when a purchase cannot be stored', async () => {
    const { services } = await openPaywall();
    services.fileStore.isDiskFull = true;

    await press(SUBSCRIBE);

    expect(screen.getByText(/If you were charged, tap Restore/)).toBeOnTheScreen();
  });

  test('shows an error for an unreachable store, and the price after a retry', async () => {
    const { services } = await openPaywall({ connection: 'unreachable' });
    expect(screen.getByText(/^Can’t reach/)).toBeOnTheScreen();

    services.billing.connection = 'online';
    await press('Try again');

    expect(screen.getByText('$19.99')).toBeOnTheScreen();
  });

  test('offers no purchase until the price has loaded', async () => {
    await openPaywall({ connection: 'stalled' });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('closes after a restore', async () => {
    const app = await openPaywall();
    app.services.billing.entitlement = PLUS;

    await press('Restore');

    expect(screen.getByText('Paid through Mar 14, 2027')).toBeOnTheScreen();
  });

  test('says so when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(screen.getByText('No subscription found')).toBeOnTheScreen();
  });

  test('links to the terms', async () => {
    const { services } = await openPaywall();

    await press('Terms');

    expect(services.systemLinks.openUrl).toHaveBeenCalledWith(services.config.termsUrl);
  });
});

describe('the cached entitlement', () => {
  test('outlives its expiry date while the store is unreachable', async () => {
    await renderApp({
      path: '/settings',
      now: '2027-04-01T12:00',
      preferences: SUBSCRIBER,
      billing: { connection: 'unreachable' },
    });

    expect(screen.getByText('Plus is active')).toBeOnTheScreen();
  });

  test('is revoked by the store’s answer on foreground', async () => {
    const app = await renderApp({ path: '/settings', preferences: SUBSCRIBER });
    app.services.billing.entitlement = { plus: false, expiresAt: null };

    await app.foreground();

    expect(screen.getByText('Plus has ended')).toBeOnTheScreen();
  });

  test('is not revoked by a slow answer from before the purchase', async () => {
    let resolveQuery;
    await renderApp({
      path: '/settings',
      configure: ({ billing }) => {
        billing.getEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));
      },
    });
    await press(/Get Tidemark Plus/);
    await press(SUBSCRIBE);

    resolveQuery({ plus: false, expiresAt: null });
    await flushUpdates();

    expect(screen.getByText('Paid through Jul 8, 2027')).toBeOnTheScreen();
  });
});

test('a subscriber can open the store’s management page', async () => {
  const { services } = await renderApp({ path: '/settings', preferences: SUBSCRIBER });
  const openManagement = jest.spyOn(services.billing, 'openManagement');

  await press('Manage subscription');

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test('with large text the Paywall keeps its notice and its links', async () => {
  const window = Dimensions.get('window');
  await renderApp({ path: '/paywall' });
  act(() => Dimensions.set({ window: { ...window, width: 320, fontScale: 2 } }));
  await flushUpdates();

  await press('Restore');

  expect(screen.getByText('No subscription found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Privacy' })).toBeOnTheScreen();
  act(() => Dimensions.set({ window }));
});
