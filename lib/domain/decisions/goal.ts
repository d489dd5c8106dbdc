import { CABIN_TYPES, formatGuests, getCabinRank, type CabinType } from '../cabins';
import type { Offer, Sailing, Tier } from '../catalog';
import { formatCount } from '../format';
import { findOfferAbove, hasMissingFlyerAbove } from '../sailings/upgrade';
import { findPassedTierOffer, formatPassedTierOffer } from '../sailings/upgrade-notes';
import { getTierIndex } from '../tiers';

export interface GoalProgress {
  isReached: boolean;
  text: string;
  /** Set when a tier already passed lists a better cabin, since more play may be pointless. */
  passedTierNote: string | null;
}

/** A better cabin than `cabinType` also meets the goal. `offers` is parallel to `tiers`. */
export function getGoalProgress(
  cabinType: CabinType,
  offers: Sailing['offers'],
  tiers: readonly Tier[],
  points: number,
): GoalProgress {
  const tierIndex = getTierIndex(tiers, points);
  const meetsGoal = (offer: Offer): boolean =>
    getCabinRank(offer.cabinType) >= getCabinRank(cabinType);

  const ownOffer = offers[tierIndex];
  if (ownOffer && meetsGoal(ownOffer)) {
    const text = `Reached · ${formatGuests(ownOffer.guestCount)}`;
    return { isReached: true, text, passedTierNote: null };
  }

  function describeRemainder(): string {
    if (tiers[tierIndex]?.hasFlyer === false) return 'Your tier’s list isn’t available yet';
    const target = findOfferAbove(offers, tiers, tierIndex, meetsGoal);
    if (target) {
      const pointsNeeded = formatCount(target.tier.minPoints - points, 'point');
      const guests = formatGuests(target.offer.guestCount);
      return `${pointsNeeded} to go · ${guests}`;
    }
    return hasMissingFlyerAbove(tiers, tierIndex)
      ? 'Not in the lists so far'
      : 'No higher tier offers this cabin';
  }

  const passedTier = findPassedTierOffer(offers, tiers, points);
  return {
    isReached: false,
    text: describeRemainder(),
    passedTierNote: passedTier && formatPassedTierOffer(passedTier),
  };
}

/** Returns the cabins that any tier lists for a sailing, lowest first. */
export function listGoalCabins(offers: Sailing['offers']): CabinType[] {
  return CABIN_TYPES.filter((cabinType) => offers.some((offer) => offer?.cabinType === cabinType));
}
