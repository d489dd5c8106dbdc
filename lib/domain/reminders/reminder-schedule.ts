import { getShipName, type CatalogSummary } from '../catalog';
import {
  CRITICAL_DAYS_LEFT,
  formatCertificateTitle,
  listMissingCertificates,
  listOpenCertificates,
  WARNING_DAYS_LEFT,
  type CertificateSummary,
  type MissingCertificate,
} from '../certificates/certificates';
import { compareKeys } from '../compare';
import { getCruiseRoute, getLastFullDay } from '../cruises/cruises';
import {
  addDays,
  formatShortDate,
  toLocalTimestamp,
  type CalendarDate,
  type Timestamp,
} from '../dates';
import { formatUsd } from '../format';
import { groupBy } from '../group-by';
import type { Cruise, Records } from '../records';
import { formatTier } from '../tiers';
import { getNextChartDate } from './next-chart-date';
import { REMINDER_HOURS, type Reminder, type ReminderKind } from './reminder';

export interface DatedReminder extends Reminder {
  /** The local date of `fireAt`. */
  date: CalendarDate;
  /** What the reminder is about, for a list: `body` is worded for the day it fires. */
  subject: string;
}

/** A notification shows on a locked phone, so its text never contains an offer code. */
type ReminderContent = Pick<DatedReminder, 'targetId' | 'title' | 'subject' | 'body' | 'route'>;

function createReminder(
  kind: ReminderKind,
  date: CalendarDate,
  content: ReminderContent,
): DatedReminder {
  const id = `${kind}:${content.targetId}:${date}`;
  return { id, kind, date, fireAt: toLocalTimestamp(date, REMINDER_HOURS[kind]), ...content };
}

/** A deadline whose `setAt` is after its 4-day reminder gets one on the last day. */
function createDeadlineReminders(
  expiresOn: CalendarDate,
  setAt: Timestamp,
  content: Omit<ReminderContent, 'title'>,
): DatedReminder[] {
  const createAdvanceReminder = (kind: ReminderKind, daysLeft: number): DatedReminder =>
    createReminder(kind, addDays(expiresOn, -daysLeft), {
      ...content,
      title: `${daysLeft} days left to book`,
    });
  const first = createAdvanceReminder('cert_10d', WARNING_DAYS_LEFT);
  const second = createAdvanceReminder('cert_4d', CRITICAL_DAYS_LEFT);
  if (setAt < second.fireAt) return [first, second];
  // `setAt` can come from a clock that is ahead, so the advance reminders can still be due.
  const last = createReminder('cert_deadline', expiresOn, {
    ...content,
    title: 'Last day to book',
  });
  return [first, second, last];
}

/** An edit of the record that holds the deadline can have moved it. */
function getDeadlineSetAt({ certificate, cruise }: CertificateSummary): Timestamp {
  const source = cruise && !certificate.isExpiryEdited ? cruise : certificate;
  return Math.max(certificate.createdAt, source.updatedAt);
}

export function createCertificateReminders(summary: CertificateSummary): DatedReminder[] {
  const { certificate, cruise, shipName, expiresOn } = summary;
  const value = certificate.value === null ? '' : `${formatUsd(certificate.value)} `;
  const origin = shipName === null ? '' : ` from ${shipName}`;
  return createDeadlineReminders(expiresOn, getDeadlineSetAt(summary), {
    targetId: certificate.id,
    subject: [formatCertificateTitle(summary), shipName].filter(Boolean).join(' · '),
    body: `Book your ${value}certificate${origin} by ${formatShortDate(expiresOn)}.`,
    route: cruise ? getCruiseRoute(cruise) : '/',
  });
}

function createMissingCertificateReminders(missing: MissingCertificate): DatedReminder[] {
  const { cruise, shipName, tier, expiresOn, updatedAt } = missing;
  return createDeadlineReminders(expiresOn, updatedAt, {
    targetId: cruise.id,
    subject: `${formatTier(tier)} · ${shipName}`,
    body: `You reached the ${formatTier(tier)} on ${shipName}. Add your certificate and book by ${formatShortDate(expiresOn)}.`,
    route: `/certificate-form?cruiseId=${encodeURIComponent(cruise.id)}`,
  });
}

function createRedeemReminders(cruise: Cruise, catalog: CatalogSummary): DatedReminder[] {
  const lastFullDay = getLastFullDay(cruise);
  if (lastFullDay === null) return [];

  const shipName = getShipName(catalog.ships, cruise.shipId);
  const target = { targetId: cruise.id, subject: shipName, route: getCruiseRoute(cruise) };
  return [
    createReminder('redeem_afternoon', lastFullDay, {
      ...target,
      title: 'Redeem your points',
      body: `It’s the last full day on ${shipName}. The FreePlay bonus also needs a next-cruise deposit made on board.`,
    }),
    createReminder('redeem_evening', lastFullDay, {
      ...target,
      title: 'Last night to redeem',
      body: `Points left on your card are lost when you leave ${shipName} tomorrow.`,
    }),
  ];
}

function createChartReminders(catalog: CatalogSummary, today: CalendarDate): DatedReminder[] {
  const nextChartDate = getNextChartDate(catalog, today);
  if (!nextChartDate) return [];
  return [
    createReminder('chart_drop', nextChartDate.date, {
      targetId: 'catalog',
      title: 'New reward chart due',
      subject: 'Next month’s sailings',
      body: 'It’s expected today. See which sailings and cabins are on it.',
      route: '/sailings',
    }),
  ];
}

/** Today's and later reminders, earliest first. Today's include those whose time has passed. */
export function listReminders(
  records: Pick<Records, 'cruises' | 'certificates' | 'pointEntries'>,
  catalog: CatalogSummary,
  disabledKinds: readonly ReminderKind[],
  today: CalendarDate,
): DatedReminder[] {
  return [
    ...listOpenCertificates(records, catalog, today).flatMap(createCertificateReminders),
    ...listMissingCertificates(records, catalog, today).flatMap(createMissingCertificateReminders),
    ...records.cruises
      .filter(({ disembarkDate }) => disembarkDate > today)
      .flatMap((cruise) => createRedeemReminders(cruise, catalog)),
    ...createChartReminders(catalog, today),
  ]
    .filter(({ kind, date }) => date >= today && !disabledKinds.includes(kind))
    .sort((a, b) => a.fireAt - b.fireAt || compareKeys(a.id, b.id));
}

/** Keeps the order of `reminders`. */
export function groupRemindersByDate(
  reminders: readonly DatedReminder[],
): [date: CalendarDate, reminders: DatedReminder[]][] {
  return [...groupBy(reminders, ({ date }) => date)];
}
