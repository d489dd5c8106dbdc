import { addDays, countDays, formatDateRange, isCalendarDate } from '@/lib/domain/dates';

test.each([
  ['2026-06-01', 30, '2026-07-01'],
  ['2026-12-28', 7, '2027-01-04'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-03-01', -1, '2026-02-28'],
])('%s and %d days make %s', (start, dayCount, end) => {
  expect(addDays(start, dayCount)).toBe(end);
  expect(countDays(start, end)).toBe(dayCount);
});

test.each(['2026-02-30', '2026-13-01', '2026-7-1', 'June 13, 2026', ''])(
  '%j is not a date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test.each([
  ['2026-07-01', '2026-07-01', 'Jul 1, 2026'],
  ['2026-07-01', '2026-07-08', 'Jul 1 – 8, 2026'],
  ['2026-07-28', '2026-08-04', 'Jul 28 – Aug 4, 2026'],
  ['2026-12-28', '2027-01-04', 'Dec 28, 2026 – Jan 4, 2027'],
])('the range from %s to %s reads %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});
