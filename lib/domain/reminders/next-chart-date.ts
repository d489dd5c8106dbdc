import type { CatalogSummary } from '../catalog';
import { compareKeys } from '../compare';
import {
  addDays,
  addMonths,
  countDays,
  formatShortDate,
  type CalendarDate,
  type CalendarMonth,
} from '../dates';

const SAMPLE_MONTH_COUNT = 3;

export interface NextChartDate {
  date: CalendarDate;
  /** `overdue` is an estimate that has passed. */
  kind: 'announced' | 'estimated' | 'overdue';
}

/** A chart comes out in the month before its own, so its publish day counts from there. */
function getPublishMonthStart(chartMonth: CalendarMonth): CalendarDate {
  return `${addMonths(chartMonth, -1)}-01`;
}

/** The first publication of each month that has a final chart, newest month first. */
function listPublications({ charts }: CatalogSummary): [CalendarMonth, CalendarDate][] {
  const latestFirst = charts
    .filter(({ isFinal }) => isFinal)
    .sort((a, b) => compareKeys(b.publishedOn, a.publishedOn));
  const dateByMonth = new Map(latestFirst.map(({ month, publishedOn }) => [month, publishedOn]));
  return [...dateByMonth].sort(([a], [b]) => compareKeys(b, a));
}

/** Null when the catalog has neither a current date nor a final chart to estimate from. */
export function getNextChartDate(
  catalog: CatalogSummary,
  today: CalendarDate,
): NextChartDate | null {
  if (catalog.nextChartDate !== null && catalog.nextChartDate >= today) {
    return { date: catalog.nextChartDate, kind: 'announced' };
  }

  const publications = listPublications(catalog).slice(0, SAMPLE_MONTH_COUNT);
  const dayOffsets = publications
    .map(([month, publishedOn]) => countDays(getPublishMonthStart(month), publishedOn))
    .sort((a, b) => a - b);
  const newestMonth = publications[0]?.[0];
  const medianOffset = dayOffsets[Math.floor((dayOffsets.length - 1) / 2)];
  if (newestMonth === undefined || medianOffset === undefined) return null;

  const date = addDays(getPublishMonthStart(addMonths(newestMonth, 1)), medianOffset);
  return { date, kind: date < today ? 'overdue' : 'estimated' };
}

/** `Jul 23`, `Around Jul 23` or `Any day now` */
export function formatNextChartDate({ date, kind }: NextChartDate): string {
  if (kind === 'overdue') return 'Any day now';
  return kind === 'estimated' ? `Around ${formatShortDate(date)}` : formatShortDate(date);
}
