import { CABIN_LABELS, formatCabinOffer, getCabinRank } from '../cabins';
import { getDepartureId, type Offer, type Sailing, type Ship, type Tier } from '../catalog';
import { formatCount, formatUsd } from '../format';
import type { SavedSailing } from '../records';
import { applyFilters } from '../sailings/filter-index';
import type { FilterSet } from '../sailings/filter-set';
import { getTierIndex } from '../tiers';

/** A sailing belongs to the first kind that fits. */
export const CHANGE_KINDS = [
  'added',
  'removed',
  'upgraded',
  'downgraded',
  'second_guest',
  'unchanged',
] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface SailingChange {
  kind: ChangeKind;
  sailing: Sailing;
  current: Offer | null;
  next: Offer | null;
}

/** A tier and the one above it. `tier` is null below the lowest tier. */
export interface TierStep {
  tierIndex: number;
  tier: Tier | null;
  nextTier: Tier;
  /** False while either tier's flyer is missing, which makes its sailings unknown. */
  hasLists: boolean;
}

/** Returns null at the highest tier. */
export function getTierStep(tiers: readonly Tier[], points: number): TierStep | null {
  const tierIndex = getTierIndex(tiers, points);
  const tier = tiers[tierIndex] ?? null;
  const nextTier = tiers[tierIndex + 1];
  if (!nextTier) return null;
  return { tierIndex, tier, nextTier, hasLists: nextTier.hasFlyer && (tier?.hasFlyer ?? true) };
}

/** Returns 0 when either flyer omits the guests. */
function countAddedGuests(current: Offer, next: Offer): number {
  return current.guestCount && next.guestCount ? next.guestCount - current.guestCount : 0;
}

function getChangeKind(current: Offer | null, next: Offer | null): ChangeKind {
  if (!current) return 'added';
  if (!next) return 'removed';
  const rankChange = getCabinRank(next.cabinType) - getCabinRank(current.cabinType);
  const addedGuestCount = countAddedGuests(current, next);
  if (rankChange > 0) return 'upgraded';
  if (rankChange < 0 || addedGuestCount < 0) return 'downgraded';
  return addedGuestCount > 0 ? 'second_guest' : 'unchanged';
}

/** Returns one change for each sailing that the tier at `tierIndex` or the next one lists. */
export function compareTiers(sailings: readonly Sailing[], tierIndex: number): SailingChange[] {
  const changes: SailingChange[] = [];
  for (const sailing of sailings) {
    const current = sailing.offers[tierIndex] ?? null;
    const next = sailing.offers[tierIndex + 1] ?? null;
    if (current || next)
      changes.push({ kind: getChangeKind(current, next), sailing, current, next });
  }
  return changes;
}

export function countChanges(changes: readonly SailingChange[]): Record<ChangeKind, number> {
  const counts = {
    added: 0,
    removed: 0,
    upgraded: 0,
    downgraded: 0,
    second_guest: 0,
    unchanged: 0,
  };
  for (const { kind } of changes) counts[kind] += 1;
  return counts;
}

/** A change matches when either tier's cabin does, so that a cabin filter hides no downgrade. */
export function filterChanges(
  changes: readonly SailingChange[],
  filters: FilterSet,
  ships: readonly Ship[],
): SailingChange[] {
  const items = changes.flatMap(({ sailing, current, next }) => [
    { sailing, offer: current },
    { sailing, offer: next },
  ]);
  const matches = new Set(applyFilters(items, filters, ships).map(({ sailing }) => sailing));
  return changes.filter(({ sailing }) => matches.has(sailing));
}

/** Returns the changes of `saves`, in the user's order. */
export function selectSavedChanges(
  changes: readonly SailingChange[],
  saves: readonly SavedSailing[],
): SailingChange[] {
  if (saves.length === 0) return [];
  const changeById = new Map(changes.map((change) => [getDepartureId(change.sailing), change]));
  return saves.flatMap(({ id }) => changeById.get(id) ?? []);
}

function isImprovement({ kind }: SailingChange): boolean {
  return kind === 'added' || kind === 'upgraded' || kind === 'second_guest';
}

/** Returns null when the user has saved nothing. */
export function describeSavedChanges(
  savedChanges: readonly SailingChange[],
  saveCount: number,
): string | null {
  if (saveCount === 0) return null;
  const improvedCount = savedChanges.filter(isImprovement).length;
  if (improvedCount === 0) return 'The next tier improves none of your saved sailings.';
  if (saveCount === 1) return 'The next tier improves your saved sailing.';
  return `The next tier improves ${improvedCount} of your ${formatCount(saveCount, 'saved sailing')}.`;
}

/** `Balcony → Interior, but adds a second guest` */
export function describeChange({ kind, current, next }: SailingChange): string {
  if (!current) return next ? `Added: ${formatCabinOffer(next)}` : '';
  if (!next) return `Removed: ${formatCabinOffer(current)}`;
  if (kind === 'unchanged') return `Same: ${formatCabinOffer(next)}`;

  const addedGuestCount = countAddedGuests(current, next);
  const cabin = CABIN_LABELS[current.cabinType];
  if (current.cabinType === next.cabinType) {
    return `${cabin}, ${addedGuestCount > 0 ? 'adds a' : 'drops the'} second guest`;
  }
  if (addedGuestCount === 0) return `${cabin} → ${formatCabinOffer(next)}`;

  const conjunction = addedGuestCount > 0 === (kind === 'upgraded') ? 'and' : 'but';
  const guestChange = addedGuestCount > 0 ? 'adds a second guest' : 'drops the second guest';
  return `${cabin} → ${CABIN_LABELS[next.cabinType]}, ${conjunction} ${guestChange}`;
}

/** `$100 → $150`, or null when neither flyer states FreePlay. */
export function describeFreePlayChange({ tier, nextTier }: TierStep): string | null {
  const current = tier?.freePlayUsd ?? null;
  const next = nextTier.freePlayUsd;
  if (current === next) return next === null ? null : `${formatUsd(next)} at both tiers`;
  return [current, next]
    .map((amount) => (amount === null ? 'None listed' : formatUsd(amount)))
    .join(' → ');
}

/** Returns the `changes` of one kind, with those that are in `savedChanges` first. */
export function listChangesOfKind(
  changes: readonly SailingChange[],
  savedChanges: readonly SailingChange[],
  kind: ChangeKind,
): SailingChange[] {
  const matches = changes.filter((change) => change.kind === kind);
  return [...new Set([...savedChanges.filter((change) => matches.includes(change)), ...matches])];
}
