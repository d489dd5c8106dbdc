import { buildCertificate, buildCruise } from '@/test/support/builders';

import type { Scenario } from './scenario';

const path = '/reminders';
const records = { cruises: [buildCruise()], certificates: [buildCertificate()] };
const manyCertificates = Array.from({ length: 40 }, (_, index) =>
  buildCertificate({ id: `certificate-${index}` }),
);

export const scenarios: Scenario[] = [
  { name: 'reminders-last-full-day', path, now: '2026-07-11T16:00', records },
  { name: 'reminders-denied', path, notificationPermission: 'denied', records },
  { name: 'reminders-not-asked', path, notificationPermission: 'undetermined', records },
  { name: 'reminders-empty-offline', path, network: 'offline' },
  {
    name: 'reminders-switched-off',
    path,
    preferences: { disabledReminderKinds: ['chart_drop'] },
  },
  { name: 'reminders-over-limit', path, records: { ...records, certificates: manyCertificates } },
  {
    name: 'reminders-settings-denied',
    path: '/settings/reminders',
    notificationPermission: 'denied',
  },
];
