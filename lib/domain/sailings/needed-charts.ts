import type { CatalogSummary } from '../catalog';
import { resolveCruiseChart } from '../cruise-chart';
import { groupCruises } from '../cruises';
import type { CalendarDate } from '../dates';
import type { Records } from '../records';

/** Returns the charts whose sailings an active cruise or an open certificate needs. */
export function listNeededChartIds(
  records: Records,
  catalog: CatalogSummary,
  today: CalendarDate,
): Set<string> {
  const resolutions = groupCruises(records.cruises, today).active.map((cruise) =>
    resolveCruiseChart(cruise, catalog, today),
  );
  return new Set(resolutions.map(({ expectedChartId }) => expectedChartId));
}
