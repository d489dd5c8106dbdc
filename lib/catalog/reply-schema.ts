import { z } from 'zod';

import { CABIN_TYPES } from '@/lib/domain/cabins';

import type { components } from './api-types';

type Schemas = components['schemas'];

export type CatalogReply = Schemas['Catalog'];
export type ReplyChart = Schemas['Chart'];
export type ReplySailing = Schemas['Sailing'];
export type ReplyChartRow = Schemas['ChartRow'];

const dateSchema = z.string().date();
const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
// A chart's `id` and `revision` become its file name.
const fileNamePartSchema = z.string().regex(/^[\w-]+$/);

const shipSchema = z.object({
  id: z.string(),
  name: z.string(),
  class: z.string(),
  casinoDeck: z.number().int().nullable(),
  casinoLocation: z.string(),
}) satisfies z.ZodType<Schemas['Ship']>;

const tierSchema = z.object({
  id: z.string(),
  name: z.string(),
  minPoints: z.number().int().nonnegative(),
  order: z.number().int(),
  freePlayUsd: z.number().nullable(),
  hasFlyer: z.boolean(),
}) satisfies z.ZodType<Schemas['Tier']>;

export const chartSchema = z.object({
  id: fileNamePartSchema,
  month: monthSchema,
  series: z.string(),
  isFinal: z.boolean(),
  publishedOn: dateSchema,
  revision: fileNamePartSchema,
  tiers: z.array(tierSchema).transform((tiers) => tiers.sort((a, b) => a.minPoints - b.minPoints)),
}) satisfies z.ZodType<ReplyChart>;

export const sailingSchema = z.object({
  id: z.string(),
  chartId: z.string(),
  shipId: z.string(),
  shipClass: z.string(),
  region: z.string(),
  homePort: z.string(),
  sailDate: dateSchema,
  nights: z.number().int().positive(),
  itinerary: z.string(),
  chartMonth: monthSchema,
  chartFinal: z.boolean(),
}) satisfies z.ZodType<ReplySailing>;

export const chartRowSchema = z.object({
  sailingId: z.string(),
  tierId: z.string(),
  cabinType: z.enum(CABIN_TYPES),
  guestCount: z.union([z.literal(2), z.literal(1)]).nullable(),
  isGuarantee: z.boolean(),
  onboardCreditUsd: z.number().nullable(),
}) satisfies z.ZodType<ReplyChartRow>;

// `z.array` would visit every element in one block; `parseReply` validates them in slices.
const uncheckedArraySchema = z.custom<unknown[]>(Array.isArray);

export const envelopeSchema = z.object({
  version: z.string().min(1),
  nextChartDate: dateSchema.nullable(),
  ships: z.array(shipSchema),
  charts: z.array(chartSchema),
  changedChartIds: z.array(z.string()),
  sailings: uncheckedArraySchema,
  chartRows: uncheckedArraySchema,
});
