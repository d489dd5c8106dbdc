import { z } from 'zod';

import { CABIN_TYPES } from './cabins';

export const MAX_POINTS = 1_000_000;
export const MAX_NOTE_LENGTH = 2_000;

export const CHECKLIST_PHASES = [
  'boarding',
  'nightly',
  'before_last_night',
  'debarkation',
] as const;

const calendarDateSchema = z.string().date();
export const timestampSchema = z.number().int().nonnegative().max(8.64e15);

export const syncedRecordSchema = z.object({ id: z.string().min(1), updatedAt: timestampSchema });

const departureSchema = z.object({
  shipId: z.string(),
  shipClass: z.string(),
  region: z.string(),
  homePort: z.string(),
  sailDate: calendarDateSchema,
  nights: z.number().int(),
  itinerary: z.string(),
});

const goalSchema = z.object({ departure: departureSchema, cabinType: z.enum(CABIN_TYPES) });

export const cruiseSchema = syncedRecordSchema.extend({
  shipId: z.string(),
  sailDate: calendarDateSchema,
  disembarkDate: calendarDateSchema,
  notes: z.string(),
  createdAt: timestampSchema,
  /** Set by a scan or by the user; null means the chart follows from the dates. */
  chartId: z.string().nullable(),
  confirmedTierId: z.string().nullable(),
  offerCode: z.string().nullable(),
  isCertificatePromptDismissed: z.boolean(),
  goal: goalSchema.nullable(),
  pointsLimit: z.number().int().nullable(),
});

export const pointEntrySchema = syncedRecordSchema.extend({
  cruiseId: z.string(),
  balance: z.number().int().min(0).max(MAX_POINTS),
  loggedAt: timestampSchema,
  note: z.string(),
});

/** A copy of what the chart promised, kept for checking against the invoice. */
const bookingSchema = z.object({
  departure: departureSchema,
  cabinType: z.enum(CABIN_TYPES),
  guestCount: z.union([z.literal(1), z.literal(2)]).nullable(),
  isGuarantee: z.boolean(),
  freePlayUsd: z.number().nullable(),
  onboardCreditUsd: z.number().nullable(),
  reservationNumber: z.string(),
  /** The upcoming cruise that the booking added or matched. */
  cruiseId: z.string(),
});

export const certificateSchema = syncedRecordSchema.extend({
  cruiseId: z.string(),
  /** In US dollars; null when the user does not know it. */
  value: z.number().nonnegative().nullable(),
  offerCode: z.string(),
  tierId: z.string().nullable(),
  /** Applies when `isExpiryEdited` is true or the cruise is deleted; else the cruise decides. */
  expiresOn: calendarDateSchema,
  isExpiryEdited: z.boolean(),
  /** `expired` is derived from the date and never stored. */
  status: z.enum(['open', 'booked', 'dismissed']),
  createdAt: timestampSchema,
  booking: bookingSchema.nullable(),
});

export const checklistItemSchema = syncedRecordSchema.extend({
  cruiseId: z.string(),
  phase: z.enum(CHECKLIST_PHASES),
  text: z.string(),
  /** Null while the item is not done. */
  doneAt: timestampSchema.nullable(),
  isCustom: z.boolean(),
  createdAt: timestampSchema,
});

/** `id` is the departure id, so the save outlives the chart it was made from. */
export const savedSailingSchema = syncedRecordSchema.extend({
  departure: departureSchema,
  savedAt: timestampSchema,
});

export const SAVED_ORDER_ID = 'saved-order';

/** The order of saved sailings is one record, so that a reorder never resurrects a save. */
export const savedOrderSchema = syncedRecordSchema.extend({ departureIds: z.array(z.string()) });

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type Cruise = z.infer<typeof cruiseSchema>;
export type PointEntry = z.infer<typeof pointEntrySchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type Certificate = z.infer<typeof certificateSchema>;
export type ChecklistPhase = (typeof CHECKLIST_PHASES)[number];
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type SavedSailing = z.infer<typeof savedSailingSchema>;

/** A record before the store has assigned its `updatedAt`. */
export type Draft<T extends SyncedRecord> = Omit<T, 'updatedAt'>;

/** What the user sees: no tombstones, and no records that belong to a deleted cruise. */
export interface Records {
  cruises: readonly Cruise[];
  pointEntries: readonly PointEntry[];
  certificates: readonly Certificate[];
  checklistItems: readonly ChecklistItem[];
  /** In the user's order. */
  savedSailings: readonly SavedSailing[];
}
