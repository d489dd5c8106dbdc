import { buildChecklist, toggleEntry } from '@/lib/domain/checklist/checklist';
import type { ChecklistItem } from '@/lib/domain/records';
import { buildCruise, toTimestamp } from '@/test/support/builders';

import type { Scenario } from './scenario';

const cruise = buildCruise();
const nextCruise = buildCruise({
  id: 'cruise-2',
  shipId: 'independence',
  sailDate: '2026-12-28',
  disembarkDate: '2027-01-04',
});

const doneAt = toTimestamp('2026-07-08T23:00');
const doneItems = buildChecklist(cruise, [], doneAt)
  .flatMap(({ phase, entries }) =>
    phase === 'boarding' ? entries : entries.slice(0, phase === 'nightly' ? 1 : 0),
  )
  .map((entry) => ({ ...toggleEntry(entry, doneAt), updatedAt: 1 }));

const customItem: ChecklistItem = {
  id: 'item-1',
  updatedAt: 1,
  cruiseId: cruise.id,
  phase: 'nightly',
  text: 'Ask at the host desk about the dinner reservation and our luggage tags',
  doneAt: null,
  isCustom: true,
  createdAt: 1,
};

const records = { cruises: [cruise, nextCruise], checklistItems: [...doneItems, customItem] };

export const scenarios: Scenario[] = [
  { name: 'checklist-empty', path: '/checklist' },
  { name: 'checklist-active', path: '/checklist', records },
  { name: 'checklist-upcoming', path: '/checklist', records: { cruises: [nextCruise] } },
  { name: 'checklist-last-night', path: '/checklist', records, now: '2026-07-11T16:00' },
  {
    name: 'checklist-item-error',
    path: '/checklist-item?cruiseId=cruise-1&phase=nightly',
    records,
    prepare: (page) => page.getByRole('button', { name: 'Save' }).click(),
  },
  { name: 'checklist-item-edit', path: '/checklist-item?cruiseId=cruise-1&itemId=item-1', records },

  { name: 'casinos', path: '/casinos', network: 'offline' },
  { name: 'casinos-own-ship', path: '/casinos', records },
  { name: 'casinos-approximate', path: '/casinos?shipId=independence' },
  {
    name: 'casinos-no-match',
    path: '/casinos',
    prepare: (page) => page.getByRole('searchbox').fill('Titanic'),
  },
];
