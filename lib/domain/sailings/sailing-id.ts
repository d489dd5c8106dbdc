import type { CalendarDate } from '../dates';

/** `2607C:wonder:2026-11-14` */
export function getSailingId(chartId: string, shipId: string, sailDate: CalendarDate): string {
  return `${chartId}:${shipId}:${sailDate}`;
}

export function getSailingChartId(sailingId: string): string {
  return sailingId.split(':')[0] ?? '';
}
