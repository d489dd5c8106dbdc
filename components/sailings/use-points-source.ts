import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { useCatalog } from '@/lib/catalog/hooks';
import {
  resolvePointsSource,
  type PointsParams,
  type PointsSource,
  type SourceContext,
} from '@/lib/domain/sailings/points-source';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

export function useSourceContext(): SourceContext {
  const cruises = useRecords((records) => records.cruises);
  const pointEntries = useRecords((records) => records.pointEntries);
  const certificates = useRecords((records) => records.certificates);
  const catalog = useCatalog();
  const today = useToday();
  return { records: { cruises, pointEntries, certificates }, catalog, today };
}

/** The result keeps its identity while points are logged on another cruise. */
export function usePointsSource({
  cruiseId,
  certificateId,
  chartId,
  tierId,
}: PointsParams): PointsSource {
  const context = useSourceContext();
  const source = resolvePointsSource({ cruiseId, certificateId, chartId, tierId }, context);
  const [previous, setPrevious] = useState(source);
  if (replaceEqualDeep(previous, source) === previous) return previous;
  setPrevious(source);
  return source;
}
