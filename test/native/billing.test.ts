import { Linking, Platform } from 'react-native';

import { createBilling } from '@/lib/native/billing';

import { createNativeError } from './support/native-error';

const mockStore = {
  getPrice: jest.fn(),
  getSubscription: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('@/modules/billing', () => ({ requireBillingModule: () => mockStore }));

const EXPIRES_AT = 1_815_000_000_000;

function setUpBilling({ isOnline = true } = {}) {
  Object.values(mockStore).forEach((mock) => mock.mockReset());
  if (isOnline) mockStore.getPrice.mockResolvedValue('$19.99');
  else mockStore.getPrice.mockRejectedValue(createNativeError('ERR_BILLING'));

  const billing = createBilling({ productId: 'plus_yearly', androidPackage: 'com.example.app' });
  const listener = jest.fn();
  return { billing, listener, unsubscribe: billing.onEntitlementChange(listener) };
}

async function emitPurchasesChange() {
  const [eventName, handleEvent] = mockStore.addListener.mock.lastCall;
  expect(eventName).toBe('onPurchasesChange');
  handleEvent();
  await new Promise((resolve) => setTimeout(resolve));
}

test('the price is that of the configured product', async () => {
  const { billing } = setUpBilling();

  expect(await billing.getPrice()).toBe('$19.99');
  expect(mockStore.getPrice).toHaveBeenCalledWith('plus_yearly');
});

test('a cached subscription grants Plus offline', async () => {
  const { billing } = setUpBilling({ isOnline: false });
  mockStore.getSubscription.mockResolvedValue({ status: 'purchased', expiresAt: EXPIRES_AT });

  expect(await billing.getEntitlement()).toEqual({ plus: true, expiresAt: EXPIRES_AT });
});

test.each(['none', 'pending'])('status %s is not Plus when the store answers', async (status) => {
  const { billing } = setUpBilling();
  mockStore.getSubscription.mockResolvedValue({ status });

  expect(await billing.getEntitlement()).toEqual({ plus: false, expiresAt: null });
});

test('an empty cache rejects offline instead of revoking Plus', async () => {
  const { billing } = setUpBilling({ isOnline: false });
  mockStore.getSubscription.mockResolvedValue({ status: 'none' });

  await expect(billing.getEntitlement()).rejects.toThrow('ERR_BILLING');
});

test('a purchase reaches the listeners', async () => {
  const { billing, listener } = setUpBilling();
  mockStore.purchase.mockResolvedValue({ status: 'purchased' });

  expect(await billing.purchase()).toBe('purchased');
  expect(listener.mock.calls).toEqual([[{ plus: true, expiresAt: null }]]);
});

test.each(['pending', 'cancelled'])('a %s purchase changes no entitlement', async (status) => {
  const { billing, listener } = setUpBilling();
  mockStore.purchase.mockResolvedValue({ status });

  expect(await billing.purchase()).toBe(status);
  expect(listener).not.toHaveBeenCalled();
});

test('a purchase flow that yields no purchase is an error', async () => {
  const { billing } = setUpBilling();
  mockStore.purchase.mockResolvedValue({ status: 'none' });

  await expect(billing.purchase()).rejects.toThrow('productId=plus_yearly');
});

test('restore resolves to the restored entitlement', async () => {
  const { billing } = setUpBilling();
  mockStore.restore.mockResolvedValue({ status: 'purchased', expiresAt: EXPIRES_AT });

  expect(await billing.restore()).toEqual({ plus: true, expiresAt: EXPIRES_AT });
});

test('a refund reaches the listeners', async () => {
  const { listener } = setUpBilling();
  mockStore.getSubscription.mockResolvedValue({ status: 'none' });

  await emitPurchasesChange();

  expect(listener.mock.calls).toEqual([[{ plus: false, expiresAt: null }]]);
});

test('a change that the store cannot confirm reaches no listener', async () => {
  const { listener } = setUpBilling({ isOnline: false });
  mockStore.getSubscription.mockResolvedValue({ status: 'none' });

  await emitPurchasesChange();

  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', async () => {
  const { billing, listener, unsubscribe } = setUpBilling();
  mockStore.purchase.mockResolvedValue({ status: 'purchased' });

  unsubscribe();
  await billing.purchase();

  expect(listener).not.toHaveBeenCalled();
});

test('management opens the platform’s subscription page', async () => {
  await setUpBilling().billing.openManagement();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android:
        'https://play.google.com/store/account/subscriptions?sku=plus_yearly&package=com.example.app',
    }),
  );
});
