import { CABIN_LABELS, getCabinRank } from '../cabins';
import type { Offer, Sailing, Tier } from '../catalog';
import { formatTier, getTierIndex } from '../tiers';

import {
  findOfferAbove,
  formatPointsNeeded,
  hasMissingFlyerAbove,
  isBetterCabin,
  type TierOffer,
} from './upgrade';

export interface UpgradeNote {
  kind: 'passed_tier' | 'second_guest' | 'next_tier_worse' | 'missing_lists';
  text: string;
}

type Offers = Sailing['offers'];

/**
 * Returns the best cabin that a tier below the user's lists, if it is better than their own. Of
 * equal cabins it takes the highest tier, which covers the most guests and FreePlay.
 */
export function findPassedTierOffer(
  offers: Offers,
  tiers: readonly Tier[],
  points: number,
): TierOffer | null {
  const tierIndex = getTierIndex(tiers, points);
  // Without the user's own list, no cabin is known to be better than theirs.
  if (!tiers[tierIndex]?.hasFlyer) return null;

  let best: TierOffer | null = null;
  for (let index = tierIndex - 1; index >= 0; index--) {
    const offer = offers[index];
    const tier = tiers[index];
    const cabinToBeat: Offer | null | undefined = best?.offer ?? offers[tierIndex];
    if (offer && tier && isBetterCabin(offer, cabinToBeat?.cabinType)) best = { tier, offer };
  }
  return best;
}

/** `Balcony at the 2,000 tier – ask your host` */
export function formatPassedTierOffer({ tier, offer }: TierOffer): string {
  return `${CABIN_LABELS[offer.cabinType]} at the ${formatTier(tier)} – ask your host`;
}

/** Returns the lowest higher tier that adds a second guest in an equal or better cabin. */
export function findSecondGuestOffer(
  offers: Offers,
  tiers: readonly Tier[],
  points: number,
): TierOffer | null {
  const tierIndex = getTierIndex(tiers, points);
  const ownOffer = offers[tierIndex];
  if (ownOffer?.guestCount !== 1) return null;

  const ownRank = getCabinRank(ownOffer.cabinType);
  return findOfferAbove(
    offers,
    tiers,
    tierIndex,
    (offer) => offer.guestCount === 2 && getCabinRank(offer.cabinType) >= ownRank,
  );
}

function describeSecondGuest({ tier, offer }: TierOffer, points: number): string {
  const pointsNeeded = formatPointsNeeded(tier.minPoints - points);
  return `${pointsNeeded} covers a second guest in ${CABIN_LABELS[offer.cabinType]}`;
}

function describeWorseNextTier(
  offers: Offers,
  tiers: readonly Tier[],
  tierIndex: number,
): string | null {
  const ownOffer = offers[tierIndex];
  const nextOffer = offers[tierIndex + 1];
  const nextTier = tiers[tierIndex + 1];
  if (!ownOffer || !nextTier?.hasFlyer) return null;
  if (!nextOffer) return `The ${formatTier(nextTier)} does not list this sailing`;
  if (!isBetterCabin(ownOffer, nextOffer.cabinType)) return null;
  return `The ${formatTier(nextTier)} drops this sailing to ${CABIN_LABELS[nextOffer.cabinType]}`;
}

/** Returns the notes that apply beside the upgrade line. `offers` is parallel to `tiers`. */
export function listUpgradeNotes(
  offers: Offers,
  tiers: readonly Tier[],
  points: number,
): UpgradeNote[] {
  const tierIndex = getTierIndex(tiers, points);
  const passedTier = findPassedTierOffer(offers, tiers, points);
  const secondGuest = findSecondGuestOffer(offers, tiers, points);
  const notes: UpgradeNote[] = [];
  const addNote = (kind: UpgradeNote['kind'], text: string | null): void => {
    if (text) notes.push({ kind, text });
  };

  addNote('passed_tier', passedTier && formatPassedTierOffer(passedTier));
  addNote('second_guest', secondGuest && describeSecondGuest(secondGuest, points));
  addNote('next_tier_worse', describeWorseNextTier(offers, tiers, tierIndex));
  if (hasMissingFlyerAbove(tiers, tierIndex)) {
    addNote('missing_lists', 'Some higher tiers’ lists are not available yet');
  }
  return notes;
}
