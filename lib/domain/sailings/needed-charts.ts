import type { CatalogSummary } from '../catalog';
import { listOpenCertificates } from '../certificates/certificates';
import { resolveCruiseChart } from '../cruises/cruise-chart';
import { groupCruises } from '../cruises/cruises';
import type { CalendarDate } from '../dates';
import type { Records } from '../records';

/** Returns the charts whose sailings an active cruise or an open certificate needs. */
export function listNeededChartIds(
  records: Pick<Records, 'cruises' | 'certificates'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): Set<string> {
  const activeCruises = groupCruises(records.cruises, today).active;
  const resolutions = [
    ...activeCruises.map((cruise) => resolveCruiseChart(cruise, catalog, today)),
    ...listOpenCertificates(records, catalog, today),
  ];
  return new Set(resolutions.map(({ expectedChartId }) => expectedChartId));
}
