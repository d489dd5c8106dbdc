import { compareKeys } from '../compare';
import { getCruisePhase } from '../cruises/cruises';
import { compareEntries } from '../cruises/point-entries';
import type { CalendarDate } from '../dates';
import { groupBy } from '../group-by';
import type { Cruise, Records } from '../records';

export interface YearlyStatus {
  name: string;
  minPoints: number;
}

/** Ascending. These are earned across cruises and are separate from certificate tiers. */
export const YEARLY_STATUSES: readonly YearlyStatus[] = [
  { name: 'Prime', minPoints: 2_500 },
  { name: 'Signature', minPoints: 25_000 },
  { name: 'Masters', minPoints: 100_000 },
];

export interface CasinoYear {
  /** The calendar year of its 1 April. */
  startYear: number;
  points: number;
  /** The cruises that have sailed or have points, latest first. */
  cruises: { cruise: Cruise; balance: number }[];
  status: YearlyStatus | null;
  nextStatus: YearlyStatus | null;
}

/** A casino year runs from 1 April to 31 March. */
function getCasinoStartYear(date: CalendarDate): number {
  const year = Number(date.slice(0, 4));
  return date >= `${year}-04-01` ? year : year - 1;
}

/** `Apr 2026 – Mar 2027` */
export function formatCasinoYear(startYear: number): string {
  return `Apr ${startYear} – Mar ${startYear + 1}`;
}

function createCasinoYear(startYear: number, cruises: CasinoYear['cruises']): CasinoYear {
  const points = cruises.reduce((sum, { balance }) => sum + balance, 0);
  return {
    startYear,
    points,
    cruises: cruises.sort((a, b) => compareKeys(b.cruise.disembarkDate, a.cruise.disembarkDate)),
    status: YEARLY_STATUSES.filter(({ minPoints }) => minPoints <= points).at(-1) ?? null,
    nextStatus: YEARLY_STATUSES.find(({ minPoints }) => minPoints > points) ?? null,
  };
}

/** Returns the current year, then every other year that has a cruise, latest first. */
export function listCasinoYears(
  records: Pick<Records, 'cruises' | 'pointEntries'>,
  today: CalendarDate,
): [current: CasinoYear, ...others: CasinoYear[]] {
  const entries = [...records.pointEntries].sort(compareEntries);
  const balanceByCruiseId = new Map(entries.map(({ cruiseId, balance }) => [cruiseId, balance]));

  const countedCruises = records.cruises
    .map((cruise) => ({ cruise, balance: balanceByCruiseId.get(cruise.id) ?? 0 }))
    .filter(({ cruise, balance }) => balance > 0 || getCruisePhase(cruise, today) !== 'upcoming');
  const cruisesByYear = groupBy(countedCruises, ({ cruise }) =>
    getCasinoStartYear(cruise.disembarkDate),
  );

  const currentYear = getCasinoStartYear(today);
  const otherYears = [...cruisesByYear.keys()].filter((year) => year !== currentYear);
  const summarizeYear = (year: number): CasinoYear =>
    createCasinoYear(year, cruisesByYear.get(year) ?? []);
  return [summarizeYear(currentYear), ...otherYears.sort((a, b) => b - a).map(summarizeYear)];
}
