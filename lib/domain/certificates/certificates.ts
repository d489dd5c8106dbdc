import { getChartId, getShipName, type CatalogSummary, type Tier } from '../catalog';
import { getDefaultChartId, resolveChart, type ChartResolution } from '../cruises/cruise-chart';
import { summarizeCruise } from '../cruises/cruise-summary';
import { getCruisePhase, type CruiseDates } from '../cruises/cruises';
import { addDays, countDays, getMonth, type CalendarDate, type Timestamp } from '../dates';
import { formatCount, formatUsd } from '../format';
import type { Certificate, Cruise, Records } from '../records';
import { findTier, formatTier } from '../tiers';
import { findOfferCode } from './offer-code';

export const BOOKING_WINDOW_DAYS = 30;
export const WARNING_DAYS_LEFT = 10;
export const CRITICAL_DAYS_LEFT = 4;

export type CertificateStatus = Certificate['status'] | 'expired';

export const CERTIFICATE_STATUS_LABELS: Record<CertificateStatus, string> = {
  open: 'Open',
  booked: 'Booked',
  dismissed: 'Dismissed',
  expired: 'Expired',
};

export type Urgency = 'normal' | 'warning' | 'critical';

export interface Deadline {
  /** The last day to book. */
  expiresOn: CalendarDate;
  /** 0 on `expiresOn`, and negative after it. */
  daysLeft: number;
  urgency: Urgency;
}

/** Everything that is derived for one certificate. `urgency` is `normal` unless it is open. */
export interface CertificateSummary extends ChartResolution, Deadline {
  certificate: Certificate;
  status: CertificateStatus;
  /** Null when the cruise is deleted, as is `shipName`. */
  cruise: Cruise | null;
  shipName: string | null;
  tier: Tier | null;
}

/** A cruise that reached a tier and has no certificate entered, with its default deadline. */
export interface MissingCertificate extends Deadline {
  cruise: Cruise;
  shipName: string;
  tier: Tier;
  /** The last edit of the cruise or of its latest balance. */
  updatedAt: Timestamp;
}

export function getDefaultExpiry(cruise: Pick<CruiseDates, 'disembarkDate'>): CalendarDate {
  return addDays(cruise.disembarkDate, BOOKING_WINDOW_DAYS);
}

function getUrgency(daysLeft: number): Urgency {
  if (daysLeft <= CRITICAL_DAYS_LEFT) return 'critical';
  return daysLeft <= WARNING_DAYS_LEFT ? 'warning' : 'normal';
}

function getDeadline(expiresOn: CalendarDate, today: CalendarDate): Deadline {
  const daysLeft = countDays(today, expiresOn);
  return { expiresOn, daysLeft, urgency: getUrgency(daysLeft) };
}

/** `12 days left` or `Last day` */
export function formatDaysLeft(daysLeft: number): string {
  return daysLeft === 0 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`;
}

/** `$1,200`, or the tier when the value is unknown. */
export function formatCertificateTitle({ certificate, tier }: CertificateSummary): string {
  if (certificate.value !== null) return formatUsd(certificate.value);
  return tier ? formatTier(tier) : 'Certificate';
}

/** The chart of the offer code, else the chart of `cruise`. With neither, no chart applies. */
function resolveCertificateChart(
  { offerCode, expiresOn }: Pick<Certificate, 'offerCode' | 'expiresOn'>,
  cruise: Cruise | null,
  catalog: CatalogSummary,
  today: CalendarDate,
): ChartResolution {
  const chartId =
    findOfferCode(offerCode)?.chartId ?? cruise?.chartId ?? (cruise && getDefaultChartId(cruise));
  if (chartId === null) {
    const expectedChartId = getChartId(getMonth(addDays(expiresOn, -BOOKING_WINDOW_DAYS)), 'C');
    return { expectedChartId, chart: null, isPreview: false, tiers: catalog.defaultTiers };
  }
  const allowStandIn = cruise !== null && getCruisePhase(cruise, today) !== 'past';
  return resolveChart(chartId, catalog, { allowStandIn });
}

export function summarizeCertificate(
  certificate: Certificate,
  records: Pick<Records, 'cruises'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): CertificateSummary {
  const cruise = records.cruises.find(({ id }) => id === certificate.cruiseId) ?? null;
  const expiresOn =
    cruise && !certificate.isExpiryEdited ? getDefaultExpiry(cruise) : certificate.expiresOn;
  const deadline = getDeadline(expiresOn, today);
  const isExpired = certificate.status === 'open' && deadline.daysLeft < 0;
  const status = isExpired ? 'expired' : certificate.status;
  const resolution = resolveCertificateChart(certificate, cruise, catalog, today);
  return {
    ...resolution,
    ...deadline,
    urgency: status === 'open' ? deadline.urgency : 'normal',
    certificate,
    status,
    cruise,
    shipName: cruise && getShipName(catalog.ships, cruise.shipId),
    tier: findTier(resolution.tiers, certificate.tierId),
  };
}

/** Summarizes every certificate: open ones first, then by deadline, then oldest first. */
export function listCertificates(
  records: Pick<Records, 'cruises' | 'certificates'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): CertificateSummary[] {
  return records.certificates
    .map((certificate) => summarizeCertificate(certificate, records, catalog, today))
    .sort(
      (a, b) =>
        Number(b.status === 'open') - Number(a.status === 'open') ||
        a.daysLeft - b.daysLeft ||
        a.certificate.createdAt - b.certificate.createdAt,
    );
}

/** Soonest deadline first. A certificate is still open on its expiry date. */
export function listOpenCertificates(
  records: Pick<Records, 'cruises' | 'certificates'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): CertificateSummary[] {
  const certificates = records.certificates.filter(({ status }) => status === 'open');
  return listCertificates({ cruises: records.cruises, certificates }, catalog, today).filter(
    ({ status }) => status === 'open',
  );
}

/**
 * Soonest deadline first. It includes cruises that have not ended, whose reminders must already
 * be scheduled in case the app is not opened again.
 */
export function listMissingCertificates(
  records: Pick<Records, 'cruises' | 'certificates' | 'pointEntries'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): MissingCertificate[] {
  const certifiedCruiseIds = new Set(records.certificates.map(({ cruiseId }) => cruiseId));
  const earliestDisembarkDate = addDays(today, -BOOKING_WINDOW_DAYS);
  return records.cruises
    .filter(({ disembarkDate }) => disembarkDate >= earliestDisembarkDate)
    .filter((cruise) => !cruise.isCertificatePromptDismissed && !certifiedCruiseIds.has(cruise.id))
    .flatMap((cruise) => {
      const summary = summarizeCruise(cruise, records.pointEntries, catalog, today);
      const { shipName, effectiveTier, entries } = summary;
      // A confirmed code proves a certificate, also when the chart on the device lacks its tier.
      const tier = effectiveTier ?? findTier(catalog.defaultTiers, cruise.confirmedTierId);
      if (!tier) return [];
      const updatedAt = Math.max(cruise.updatedAt, entries.at(-1)?.updatedAt ?? 0);
      return { ...getDeadline(getDefaultExpiry(cruise), today), cruise, shipName, tier, updatedAt };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft);
}

/** The missing certificates to ask the user for, from the day of disembarkation. */
export function listCertificatePrompts(
  records: Pick<Records, 'cruises' | 'certificates' | 'pointEntries'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): MissingCertificate[] {
  return listMissingCertificates(records, catalog, today).filter(
    ({ cruise }) => cruise.disembarkDate <= today,
  );
}
