import { parseChartId } from '../catalog';
import { formatMonth } from '../dates';
import type { ChartResolution } from './cruise-chart';

export interface ChartAvailability {
  /** True when the final chart of the cruise's own month is on the device. */
  isReady: boolean;
  shortLabel: string;
  description: string;
}

export function getChartAvailability(resolution: ChartResolution): ChartAvailability {
  const { chart, expectedChartId, isPreview } = resolution;
  const month = formatMonth(parseChartId(expectedChartId).month);
  if (chart && !isPreview) {
    return {
      isReady: true,
      shortLabel: 'Chart on this phone',
      description: `The ${month} chart is on this phone.`,
    };
  }
  if (chart?.id === expectedChartId) {
    return {
      isReady: false,
      shortLabel: 'Preview chart only',
      description: `The ${month} chart isn’t final yet, so its sailings can change.`,
    };
  }
  const standIn = chart ? ` ${formatMonth(chart.month)} stands in as a preview.` : '';
  return {
    isReady: false,
    shortLabel: 'Chart not on phone yet',
    description: `The ${month} chart isn’t on this phone.${standIn}`,
  };
}
