import { CABIN_LABELS, formatGuests } from '../cabins';
import type { Offer, Sailing, Tier } from '../catalog';
import type { CalendarDate } from '../dates';
import { getTierIndex } from '../tiers';

import {
  findOfferAbove,
  formatLowestOffer,
  formatUpgradeLine,
  getUpgradeLine,
  type TierOffer,
  type UpgradeLine,
} from './upgrade';
import { findPassedTierOffer } from './upgrade-notes';

/** The points against which a chart is read. */
export interface Standing {
  tiers: readonly Tier[];
  points: number;
  /** False when no more points can be earned, which leaves the upgrade line out of lists. */
  canEarn: boolean;
}

/** What a standing gives on one sailing. */
export interface Reward {
  /** The cabin shown: the user's own, else the nearest higher tier's, else a lower tier's. */
  offer: Offer;
  /** The tier that lists `offer`. */
  tier: Tier;
  /** `no_tier` is below the lowest tier, and `locked` is not listed at the user's tier. */
  access: 'unlocked' | 'locked' | 'no_tier';
  /** Null when no more points can be earned. */
  upgradeLine: UpgradeLine | null;
  passedTier: TierOffer | null;
}

export interface Listing extends Reward {
  sailing: Sailing;
}

function findNearestOfferBelow(
  offers: Sailing['offers'],
  tiers: readonly Tier[],
  tierIndex: number,
): TierOffer | null {
  const descendingOffers = offers.slice(0, tierIndex).reverse();
  const descendingTiers = tiers.slice(0, tierIndex).reverse();
  return findOfferAbove(descendingOffers, descendingTiers, -1, () => true);
}

/** Returns null when no tier lists the sailing. */
export function getReward(offers: Sailing['offers'], standing: Standing): Reward | null {
  const { tiers, points, canEarn } = standing;
  const tierIndex = getTierIndex(tiers, points);
  const passedTier = findPassedTierOffer(offers, tiers, points);
  const shown =
    findOfferAbove(offers, tiers, Math.max(tierIndex - 1, -1), () => true) ??
    passedTier ??
    findNearestOfferBelow(offers, tiers, tierIndex);
  if (!shown) return null;

  const tierAccess = offers[tierIndex] ? 'unlocked' : 'locked';
  return {
    ...shown,
    access: tierIndex < 0 ? 'no_tier' : tierAccess,
    upgradeLine: canEarn ? getUpgradeLine(offers, tiers, points) : null,
    passedTier,
  };
}

export function hasDeparted(sailing: Pick<Sailing, 'sailDate'>, today: CalendarDate): boolean {
  return sailing.sailDate < today;
}

/** Lists the sailings that have not departed, in their order in `sailings`, locked ones too. */
export function createListings(
  sailings: readonly Sailing[],
  standing: Standing,
  today: CalendarDate,
): Listing[] {
  // Sailings with equal offers share one array, so its reward is derived once.
  const rewards = new Map<Sailing['offers'], Reward | null>();
  const listings: Listing[] = [];
  for (const sailing of sailings) {
    if (hasDeparted(sailing, today)) continue;
    const reward = rewards.get(sailing.offers) ?? getReward(sailing.offers, standing);
    rewards.set(sailing.offers, reward);
    if (reward) listings.push({ ...reward, sailing });
  }
  return listings;
}

export interface RewardText {
  cabinText: string;
  detail: string | null;
  isUpgrade: boolean;
}

/**
 * The two texts of a list row: `Interior · 2 guests` with the upgrade line, or, where that line
 * would not say what the cabin takes, `Interior from 800 pts` with the guests.
 */
export function describeReward(reward: Reward): RewardText {
  const { access, offer, upgradeLine } = reward;
  const guests = formatGuests(offer.guestCount);
  const isUpgrade = upgradeLine?.kind === 'upgrade';
  const explainsLock = isUpgrade || upgradeLine?.kind === 'not_offered';
  if (access === 'no_tier' || (access === 'locked' && !explainsLock)) {
    return { cabinText: formatLowestOffer(reward), detail: guests, isUpgrade: false };
  }
  return {
    cabinText: `${CABIN_LABELS[offer.cabinType]} · ${guests}`,
    detail: upgradeLine && formatUpgradeLine(upgradeLine),
    isUpgrade,
  };
}
