import { parse } from 'papaparse';

import { createCsvFile } from '@/lib/domain/csv-export';
import {
  buildCatalogSummary,
  buildCertificate,
  buildCruise,
  buildPointEntry,
} from '@/test/support/builders';

function exportText(table, cruiseFields = {}, today = '2026-07-08') {
  const records = {
    cruises: [buildCruise(cruiseFields)],
    pointEntries: [buildPointEntry()],
    certificates: [buildCertificate()],
    checklistItems: [],
    savedSailings: [],
  };
  return createCsvFile(table, records, buildCatalogSummary(), today).text;
}

const exportNotes = (notes) =>
  parse(exportText('cruises', { notes }), { header: true }).data[0].Notes;

test('cruises export with a byte order mark and CRLF line ends', () => {
  expect(exportText('cruises')).toBe(
    '\uFEFFShip,Sail date,Disembark date,Nights,Points,Tier (points),Offer code,Notes\r\n' +
      'Wonder of the Seas,2026-07-05,2026-07-12,7,2600,2500,,\r\n',
  );
});

test('points export with their local date and time', () => {
  expect(exportText('points')).toContain('Wonder of the Seas,2026-07-05,2026-07-07,10:00 PM,2600,');
});

test('certificates export with their derived deadline and status', () => {
  expect(exportText('certificates', { disembarkDate: '2026-07-13' }, '2026-09-01')).toContain(
    'Wonder of the Seas,2026-07-05,2607C05,1200,2500,2026-08-12,expired,',
  );
});

test.each(['=SUM(A1)', '=1+1\nsecond line', ' =A1', '+500', '-2', '@host', '0451234', '2607E05'])(
  'the note %j stays text',
  (notes) => {
    expect(exportNotes(notes)).toBe(`'${notes}`);
  },
);

test('commas, quotes, line breaks and accents survive', () => {
  expect(exportNotes('Curaçao, "aft"\nbalcony')).toBe('Curaçao, "aft"\nbalcony');
});
