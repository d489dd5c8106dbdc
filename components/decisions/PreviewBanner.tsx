import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getChartAvailability } from '@/lib/domain/cruises/chart-availability';
import type { ChartResolution } from '@/lib/domain/cruises/cruise-chart';

/** Renders nothing for a cruise whose own chart is final. */
export function PreviewBanner({ resolution }: { resolution: ChartResolution }): ReactNode {
  if (!resolution.isPreview) return null;
  const { description } = getChartAvailability(resolution);
  return <Banner tone="warning" title="Preview" message={description} />;
}
