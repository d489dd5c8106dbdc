import { useCatalog } from '@/lib/catalog/hooks';
import { summarizeCruise, type CruiseSummary } from '@/lib/domain/cruise-summary';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

export function useCruiseSummary(cruiseId: string | undefined): CruiseSummary | null {
  const cruise = useRecords((records) => records.cruises.find(({ id }) => id === cruiseId));
  const pointEntries = useRecords((records) => records.pointEntries);
  const catalog = useCatalog();
  const today = useToday();
  return cruise ? summarizeCruise(cruise, pointEntries, catalog, today) : null;
}
