import { z } from 'zod';

import type { components } from './api-types';

type Schemas = components['schemas'];

export type CatalogReply = Schemas['Catalog'];
export type ReplyChart = Schemas['Chart'];

export const dateSchema = z.string().date();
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
