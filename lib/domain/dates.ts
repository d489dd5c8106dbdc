import moment from 'moment';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type CalendarDate = string;
/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;
/** An instant, in milliseconds since the Unix epoch. */
export type Timestamp = number;

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const DAY_MS = 24 * 60 * 60 * 1000;

// Reading the fields by position is many times faster than moment's format parser.
function getFields(date: CalendarDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

// UTC has no daylight-saving transitions, so every day is 24 hours long.
function toUtcTimestamp(date: CalendarDate): Timestamp {
  return Date.UTC(...getFields(date));
}

function parseDate(date: CalendarDate): moment.Moment {
  return moment.utc(toUtcTimestamp(date));
}

export function isCalendarDate(text: string): boolean {
  return moment.utc(text, DATE_FORMAT, true).isValid();
}

/** Returns the date of `timestamp` in the device's time zone. */
export function toCalendarDate(timestamp: Timestamp): CalendarDate {
  return moment(timestamp).format(DATE_FORMAT);
}

/** Returns the instant of `hour`:00 on `date` in the device's time zone. */
export function toLocalTimestamp(date: CalendarDate, hour: number): Timestamp {
  return moment([...getFields(date), hour]).valueOf();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(toUtcTimestamp(date) + dayCount * DAY_MS).format(DATE_FORMAT);
}

/** Returns a negative count when `end` is before `start`. */
export function countDays(start: CalendarDate, end: CalendarDate): number {
  return (toUtcTimestamp(end) - toUtcTimestamp(start)) / DAY_MS;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return parseDate(`${month}-01`).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** `Jul 1, 2026` */
export function formatDate(date: CalendarDate): string {
  return parseDate(date).format('MMM D, YYYY');
}

/** `Jul 1` */
export function formatShortDate(date: CalendarDate): string {
  return parseDate(date).format('MMM D');
}

/** `Wed, Jul 1, 2026` */
export function formatWeekdayDate(date: CalendarDate): string {
  return parseDate(date).format('ddd, MMM D, YYYY');
}

/** `Jul 1 – 8, 2026`, `Jul 28 – Aug 4, 2026` or `Dec 28, 2026 – Jan 4, 2027` */
export function formatDateRange(start: CalendarDate, end: CalendarDate): string {
  if (start === end) return formatDate(start);
  if (getMonth(start) === getMonth(end)) {
    return `${formatShortDate(start)} – ${parseDate(end).format('D, YYYY')}`;
  }
  const isSameYear = parseDate(start).isSame(parseDate(end), 'year');
  return `${isSameYear ? formatShortDate(start) : formatDate(start)} – ${formatDate(end)}`;
}

/** `July 2026` */
export function formatMonth(month: CalendarMonth): string {
  return parseDate(`${month}-01`).format('MMMM YYYY');
}

/** `3:00 PM`, in the device's time zone. */
export function formatTime(timestamp: Timestamp): string {
  return moment(timestamp).format('h:mm A');
}

/** `Jul 1, 3:00 PM`, in the device's time zone. */
export function formatDateTime(timestamp: Timestamp): string {
  return moment(timestamp).format('MMM D, h:mm A');
}
