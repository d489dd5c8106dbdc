import type { Page } from '@playwright/test';

import type { Certificate } from '@/lib/domain/records';
import {
  buildCertificate,
  buildCruise,
  buildDeparture,
  buildPointEntry,
} from '@/test/support/builders';

import type { Scenario } from './scenario';

const cruises = [buildCruise()];
const pointEntries = [buildPointEntry()];
const open = { cruises, pointEntries, certificates: [buildCertificate()] };
const missing = { cruises, pointEntries };

const booked = buildCertificate({
  id: 'booked',
  status: 'booked',
  booking: {
    departure: buildDeparture(),
    cabinType: 'balcony',
    guestCount: 2,
    isGuarantee: true,
    freePlayUsd: 100,
    onboardCreditUsd: 50,
    reservationNumber: '4829173',
    cruiseId: 'cruise-2',
  },
});
const closed = [
  booked,
  buildCertificate({ id: 'dismissed', status: 'dismissed', value: 350, offerCode: '26BAF304' }),
  buildCertificate({ id: 'expired', value: null, expiresOn: '2026-07-07', isExpiryEdited: true }),
];

function buildExpiring(expiresOn: string, overrides: Partial<Certificate> = {}): Certificate {
  return buildCertificate({ id: expiresOn, expiresOn, isExpiryEdited: true, ...overrides });
}

const several = [
  buildExpiring('2026-07-20', { value: 450.5, offerCode: '2607C08', tierId: '08' }),
  buildExpiring('2026-07-28', { value: null, offerCode: '' }),
  buildCertificate(),
];
const longest = buildExpiring('2026-07-21', {
  value: 999_999.99,
  offerCode: 'HOST OFFER 26BAF304-ANNIVERSARY-SPECIAL-EXTENDED',
  tierId: 'VIP2',
});

async function submitInvalidValue(page: Page): Promise<void> {
  await page.getByLabel('Value (optional)').fill('1.200');
  await page.getByRole('button', { name: 'Save certificate' }).click();
}

const AFTER_CRUISE = '2026-07-20T12:00';
const ADD_PATH = '/certificate-form?cruiseId=cruise-1';
const DETAIL_PATH = '/cruises/cruise-1';

export const scenarios: Scenario[] = [
  { name: 'certificates-pinned', path: '/', records: open },
  {
    name: 'certificates-pinned-urgent',
    path: '/',
    now: AFTER_CRUISE,
    records: { ...open, certificates: several },
  },
  {
    name: 'certificates-pinned-many-denied',
    path: '/',
    notificationPermission: 'denied',
    records: { ...open, certificates: several },
  },
  { name: 'certificates-pinned-missing', path: '/', now: AFTER_CRUISE, records: missing },
  {
    name: 'certificates-pinned-longest',
    path: '/',
    now: AFTER_CRUISE,
    records: { cruises: [buildCruise({ shipId: 'independence' })], certificates: [longest] },
  },
  { name: 'certificates-detached', path: '/', records: { certificates: closed } },
  {
    name: 'certificates-on-cruise',
    path: DETAIL_PATH,
    now: AFTER_CRUISE,
    notificationPermission: 'undetermined',
    records: { ...open, certificates: [buildCertificate(), ...closed] },
  },
  { name: 'certificates-form-new', path: ADD_PATH, records: missing },
  {
    name: 'certificates-form-second',
    path: ADD_PATH,
    notificationPermission: 'denied',
    records: open,
  },
  {
    name: 'certificates-form-error',
    path: ADD_PATH,
    records: missing,
    prepare: submitInvalidValue,
  },
  {
    name: 'certificates-form-booked',
    path: '/certificate-form?certificateId=booked',
    records: { ...open, certificates: closed },
  },
  {
    name: 'certificates-form-expired',
    path: '/certificate-form?certificateId=expired',
    records: { ...open, certificates: closed },
  },
  { name: 'certificates-form-deleted', path: '/certificate-form?certificateId=deleted' },
];
