import type { CabinType } from './cabins';
import type { CalendarDate, CalendarMonth } from './dates';

export interface Ship {
  id: string;
  name: string;
  class: string;
  casinoDeck: number | null;
  casinoLocation: string;
}

export interface Tier {
  id: string;
  name: string;
  minPoints: number;
  order: number;
  freePlayUsd: number | null;
  /** A tier without a flyer has unknown sailings, which is different from having none. */
  hasFlyer: boolean;
}

/** One month's lists for one series. `id` is the offer-code prefix, such as `2607C`. */
export interface Chart {
  id: string;
  month: CalendarMonth;
  series: string;
  isFinal: boolean;
  publishedOn: CalendarDate;
  revision: string;
  /** Ascending by `minPoints`. */
  tiers: Tier[];
  /** False when the device keeps only this header and no longer holds the chart's sailings. */
  hasSailings: boolean;
}

/** What one tier gives on one sailing. */
export interface Offer {
  cabinType: CabinType;
  guestCount: 1 | 2 | null;
  isGuarantee: boolean;
  onboardCreditUsd: number | null;
}

/** A ship leaving port on a date, independent of any chart. */
export interface Departure {
  shipId: string;
  shipClass: string;
  region: string;
  homePort: string;
  sailDate: CalendarDate;
  nights: number;
  itinerary: string;
}

/** A departure as listed on one chart. */
export interface Sailing extends Departure {
  id: string;
  chartId: string;
  /** Parallel to the chart's `tiers`; null where that tier does not list the sailing. */
  offers: readonly (Offer | null)[];
}

/** The part of the catalog that is loaded at launch. It holds no sailings. */
export interface CatalogSummary {
  ships: readonly Ship[];
  charts: readonly Chart[];
  /** The thresholds that apply while no chart is known. */
  defaultTiers: readonly Tier[];
  nextChartDate: CalendarDate | null;
}

/** Identifies a departure across charts. */
export function getDepartureId(departure: Pick<Departure, 'shipId' | 'sailDate'>): string {
  return `${departure.shipId}:${departure.sailDate}`;
}

/** `2607C` for month `2026-07` and series `C`. */
export function getChartId(month: CalendarMonth, series: string): string {
  return `${month.slice(2, 4)}${month.slice(5, 7)}${series}`;
}

export function parseChartId(chartId: string): { month: CalendarMonth; series: string } {
  return { month: `20${chartId.slice(0, 2)}-${chartId.slice(2, 4)}`, series: chartId.slice(4) };
}

/** The class and the region that the server gives to a ship or an itinerary that it does not know. */
export const UNKNOWN_CATEGORY = 'Other';

/** `Oasis class`, or `Other ships` for `UNKNOWN_CATEGORY`. */
export function formatShipClass(shipClass: string): string {
  return shipClass === UNKNOWN_CATEGORY ? 'Other ships' : `${shipClass} class`;
}

/** `Wonder` for `Wonder of the Seas`. */
export function shortenShipName(shipName: string): string {
  return shipName.replace(' of the Seas', '');
}

/** A synced record can name a ship that this device's catalog does not list yet. */
export function getShipName(ships: readonly Ship[], shipId: string): string {
  const ship = ships.find(({ id }) => id === shipId);
  return ship?.name ?? `${shipId.charAt(0).toUpperCase()}${shipId.slice(1)} of the Seas`;
}
