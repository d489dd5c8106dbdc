import { formatChartName } from '@/lib/domain/sailings/points-source';
import { useServices } from '@/lib/services/services';

/** The chart's name, followed by the build's catalog label if it has one. */
export function useChartCaption(chartId: string): string {
  const { catalogLabel } = useServices().config;
  return [formatChartName(chartId), catalogLabel].filter(Boolean).join(' · ');
}
