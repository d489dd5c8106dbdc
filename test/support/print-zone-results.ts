// Runs in its own process, because Jest's `process.env` is a copy and cannot change the time zone.
// Launches in the first zone of its arguments, returns to the foreground in each further one, and
// prints the results of each as JSON.

import { summarizeCertificate } from '@/lib/domain/certificates/certificates';
import { toCalendarDate } from '@/lib/domain/dates';

import { buildCertificate, buildCruise, toTimestamp } from './builders';
import { buildReconcileInput, createTestReconciler, describePending } from './reconcile';

// The reminders span the clock changes in Sydney (October 4), London (25) and New York (November 1).
const cruise = buildCruise({ sailDate: '2026-09-27', disembarkDate: '2026-10-04' });
const certificates = [
  buildCertificate(),
  buildCertificate({ id: 'certificate-2', expiresOn: '2026-11-05', isExpiryEdited: true }),
];

async function printResults(zones: string[]) {
  process.env.TZ = zones[0];
  const input = buildReconcileInput({ cruises: [cruise], certificates });
  const { reconciler, notifier } = createTestReconciler('2026-09-30T12:00');
  await reconciler.update(input);

  function describeDeadline(localDateTime: string) {
    const today = toCalendarDate(toTimestamp(localDateTime));
    const summary = summarizeCertificate(buildCertificate(), input.records, input.catalog, today);
    return `${summary.expiresOn} ${summary.status} ${summary.daysLeft}`;
  }

  const results = [];
  for (const zone of zones) {
    process.env.TZ = zone;
    await reconciler.refresh();
    results.push({
      deadlines: ['2026-10-04T00:00', '2026-11-03T23:59', '2026-11-04T00:00'].map(describeDeadline),
      reminders: describePending(notifier),
      instants: notifier
        .getPending()
        .map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16)),
    });
  }
  console.log(JSON.stringify(results));
}

void printResults(process.argv.slice(2));
