import { listCasinoYears } from '@/lib/domain/decisions/casino-year';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

export function useCasinoYears(): ReturnType<typeof listCasinoYears> {
  const cruises = useRecords((records) => records.cruises);
  const pointEntries = useRecords((records) => records.pointEntries);
  return listCasinoYears({ cruises, pointEntries }, useToday());
}
