import Papa from 'papaparse';

import { CABIN_LABELS } from './cabins';
import { getShipName, type CatalogSummary } from './catalog';
import { listCertificates } from './certificates/certificates';
import { compareKeys } from './compare';
import { summarizeCruise, type CruiseSummary } from './cruises/cruise-summary';
import { countNights } from './cruises/cruises';
import { formatTime, toCalendarDate, type CalendarDate } from './dates';
import type { Records } from './records';

export type CsvTable = 'cruises' | 'points' | 'certificates';

type Cell = string | number | null | undefined;

type TableBuilder = (records: Records, catalog: CatalogSummary, today: CalendarDate) => Cell[][];

/** Text that a spreadsheet would run as a formula, or alter by reading it as a number. */
const UNSAFE_TEXT_PATTERN = /^(\s*[=+\-@]|[\t\r]|0\d+$|\d{12,}$|\d+e\d+$)/i;

function summarizeCruises(
  { cruises, pointEntries }: Records,
  catalog: CatalogSummary,
  today: CalendarDate,
): CruiseSummary[] {
  return [...cruises]
    .sort((a, b) => compareKeys(a.sailDate, b.sailDate))
    .map((cruise) => summarizeCruise(cruise, pointEntries, catalog, today));
}

const buildCruiseTable: TableBuilder = (records, catalog, today) => [
  [
    'Ship',
    'Sail date',
    'Disembark date',
    'Nights',
    'Points',
    'Tier (points)',
    'Offer code',
    'Notes',
  ],
  ...summarizeCruises(records, catalog, today).map(
    ({ cruise, shipName, balance, effectiveTier }) => [
      shipName,
      cruise.sailDate,
      cruise.disembarkDate,
      countNights(cruise),
      balance,
      effectiveTier?.minPoints,
      cruise.offerCode,
      cruise.notes,
    ],
  ),
];

const buildPointsTable: TableBuilder = (records, catalog, today) => [
  ['Ship', 'Sail date', 'Date', 'Time', 'Balance', 'Note'],
  ...summarizeCruises(records, catalog, today).flatMap(({ cruise, shipName, entries }) =>
    entries.map(({ loggedAt, balance, note }) => [
      shipName,
      cruise.sailDate,
      toCalendarDate(loggedAt),
      formatTime(loggedAt),
      balance,
      note,
    ]),
  ),
];

const buildCertificateTable: TableBuilder = (records, catalog, today) => [
  [
    'Ship',
    'Sail date',
    'Offer code',
    'Value (USD)',
    'Tier (points)',
    'Book by',
    'Status',
    'Booked ship',
    'Booked sail date',
    'Booked cabin',
    'Reservation number',
  ],
  ...listCertificates(records, catalog, today).map((summary) => {
    const { offerCode, value, booking } = summary.certificate;
    return [
      summary.shipName,
      summary.cruise?.sailDate,
      offerCode,
      value,
      summary.tier?.minPoints,
      summary.expiresOn,
      summary.status,
      booking && getShipName(catalog.ships, booking.departure.shipId),
      booking?.departure.sailDate,
      booking && CABIN_LABELS[booking.cabinType],
      booking?.reservationNumber,
    ];
  }),
];

const TABLE_BUILDERS: Record<CsvTable, TableBuilder> = {
  cruises: buildCruiseTable,
  points: buildPointsTable,
  certificates: buildCertificateTable,
};

export function createCsvFile(
  table: CsvTable,
  records: Records,
  catalog: CatalogSummary,
  today: CalendarDate,
): { name: string; text: string } {
  const rows = TABLE_BUILDERS[table](records, catalog, today);
  const csv = Papa.unparse(rows, { escapeFormulae: UNSAFE_TEXT_PATTERN });
  // Excel reads a file without the byte order mark in the system's legacy encoding.
  return { name: `tidemark-${table}-${today}.csv`, text: `${Papa.BYTE_ORDER_MARK}${csv}\r\n` };
}
