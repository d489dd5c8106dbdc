import { z } from 'zod';

import { compareKeys } from '../compare';
import { getLastFullDay, groupCruises, type CruiseDates } from '../cruises/cruises';
import {
  addDays,
  toCalendarDate,
  toLocalTimestamp,
  type CalendarDate,
  type Timestamp,
} from '../dates';
import {
  CHECKLIST_PHASES,
  type ChecklistItem,
  type ChecklistPhase,
  type Cruise,
  type Draft,
} from '../records';
import { DEFAULT_ITEMS } from './checklist-defaults';

/** A casino night runs past midnight, so the checklist's day starts at this hour. */
const DAY_START_HOUR = 6;
const BOARDING_END_HOUR = 18;

const MAX_ITEM_LENGTH = 200;

export const checklistItemFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter what you want to remember.')
    .max(MAX_ITEM_LENGTH, `Keep it to ${MAX_ITEM_LENGTH} characters or fewer.`),
  phase: z.enum(CHECKLIST_PHASES),
});

export interface ChecklistEntry {
  item: Draft<ChecklistItem>;
  isDone: boolean;
}

export interface ChecklistSection {
  phase: ChecklistPhase;
  isCurrent: boolean;
  entries: ChecklistEntry[];
  doneCount: number;
}

function getChecklistDate(now: Timestamp): CalendarDate {
  const today = toCalendarDate(now);
  return now < toLocalTimestamp(today, DAY_START_HOUR) ? addDays(today, -1) : today;
}

/** Returns null once the cruise is over. Before it sails, the phase is `boarding`. */
export function getCurrentPhase(cruise: CruiseDates, now: Timestamp): ChecklistPhase | null {
  const date = getChecklistDate(now);
  if (date > cruise.disembarkDate) return null;
  if (now < toLocalTimestamp(cruise.sailDate, BOARDING_END_HOUR)) return 'boarding';
  if (date === cruise.disembarkDate) return 'debarkation';
  return date === getLastFullDay(cruise) ? 'before_last_night' : 'nightly';
}

/** A default item is stored only once it is touched, under an id that every phone derives alike. */
function listItems(
  cruise: Cruise,
  phase: ChecklistPhase,
  storedItems: readonly ChecklistItem[],
): Draft<ChecklistItem>[] {
  const defaultItems = Object.entries(DEFAULT_ITEMS[phase]).map(([key, text]) => {
    const id = `${cruise.id}:${phase}:${key}`;
    const doneAt = storedItems.find((item) => item.id === id)?.doneAt ?? null;
    const { createdAt } = cruise;
    return { id, cruiseId: cruise.id, phase, text, doneAt, isCustom: false, createdAt };
  });
  const customItems = storedItems
    .filter((item) => item.isCustom && item.phase === phase)
    .sort((a, b) => a.createdAt - b.createdAt || compareKeys(a.id, b.id));
  return [...defaultItems, ...customItems];
}

/** The four phases, starting with the current one and followed by those still to come. */
export function buildChecklist(
  cruise: Cruise,
  checklistItems: readonly ChecklistItem[],
  now: Timestamp,
): ChecklistSection[] {
  const storedItems = checklistItems.filter(({ cruiseId }) => cruiseId === cruise.id);
  const currentPhase = getCurrentPhase(cruise, now);
  const dayStart = toLocalTimestamp(getChecklistDate(now), DAY_START_HOUR);

  const sections = CHECKLIST_PHASES.map((phase) => {
    const entries = listItems(cruise, phase, storedItems).map((item) => ({
      item,
      isDone: item.doneAt !== null && (phase !== 'nightly' || item.doneAt >= dayStart),
    }));
    const doneCount = entries.filter(({ isDone }) => isDone).length;
    return { phase, isCurrent: phase === currentPhase, entries, doneCount };
  });
  const startIndex = currentPhase ? CHECKLIST_PHASES.indexOf(currentPhase) : 0;
  return [...sections.slice(startIndex), ...sections.slice(0, startIndex)];
}

export function toggleEntry(
  { item, isDone }: ChecklistEntry,
  now: Timestamp,
): Draft<ChecklistItem> {
  return { ...item, doneAt: isDone ? null : now };
}

/** The cruises to choose from, the default one first. */
export function listChecklistCruises(cruises: readonly Cruise[], today: CalendarDate): Cruise[] {
  const { active, upcoming, past } = groupCruises(cruises, today);
  return [...active, ...upcoming, ...past];
}
