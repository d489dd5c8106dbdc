import { CABIN_TYPES } from '@/lib/domain/cabins';

import type { components } from './api-types';

// A reply has tens of thousands of these items, and zod takes 25 times their `JSON.parse`.

type ReplySailing = Omit<components['schemas']['Sailing'], 'chartMonth' | 'chartFinal'>;
type ReplyChartRow = components['schemas']['ChartRow'];

type Unchecked<T> = { [Field in keyof T]?: unknown } | null;

const CABIN_TYPE_SET = new Set<unknown>(CABIN_TYPES);

/** Checks only that `sailDate` is a string. Few dates are distinct, so the caller checks each once. */
export function isReplySailing(item: unknown): item is ReplySailing {
  const sailing = item as Unchecked<ReplySailing>;
  return (
    typeof sailing?.id === 'string' &&
    typeof sailing.chartId === 'string' &&
    typeof sailing.shipId === 'string' &&
    typeof sailing.shipClass === 'string' &&
    typeof sailing.region === 'string' &&
    typeof sailing.homePort === 'string' &&
    typeof sailing.sailDate === 'string' &&
    typeof sailing.itinerary === 'string' &&
    typeof sailing.nights === 'number' &&
    Number.isInteger(sailing.nights) &&
    sailing.nights > 0
  );
}

export function isReplyChartRow(item: unknown): item is ReplyChartRow {
  const row = item as Unchecked<ReplyChartRow>;
  return (
    typeof row?.sailingId === 'string' &&
    typeof row.tierId === 'string' &&
    CABIN_TYPE_SET.has(row.cabinType) &&
    (row.guestCount === 2 || row.guestCount === 1 || row.guestCount === null) &&
    typeof row.isGuarantee === 'boolean' &&
    (row.onboardCreditUsd === null || typeof row.onboardCreditUsd === 'number')
  );
}
