import { useChartSailings, type ChartSailings } from '@/lib/catalog/hooks';
import type { Chart } from '@/lib/domain/catalog';
import { hasDeparted } from '@/lib/domain/sailings/listings';
import { useToday } from '@/lib/services/time';

/** The sailings of `chart` that have not departed. */
export function useFutureSailings(chart: Chart | null): ChartSailings {
  const chartSailings = useChartSailings(chart);
  const today = useToday();
  if (chartSailings.status !== 'ready') return chartSailings;
  const sailings = chartSailings.sailings.filter((sailing) => !hasDeparted(sailing, today));
  return { status: 'ready', sailings };
}
