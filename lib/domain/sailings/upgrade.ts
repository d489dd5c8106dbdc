import { CABIN_LABELS, getCabinRank, type CabinType } from '../cabins';
import type { Offer, Sailing, Tier } from '../catalog';
import { formatNumber, formatUsd } from '../format';
import { getTierIndex } from '../tiers';

/** A tier, with what it gives on one sailing. */
export interface TierOffer {
  tier: Tier;
  offer: Offer;
}

export interface CabinUpgrade extends TierOffer {
  kind: 'upgrade';
  pointsNeeded: number;
}

const UPGRADE_TEXTS = {
  list_unavailable: 'List not available yet',
  never_improves: 'No tier improves this sailing',
  not_offered: 'Not offered at your tier',
  unknown_above: 'No upgrade in the lists so far',
  best: 'Best cabin on this sailing',
  only_lower: 'No higher tier improves this sailing',
};

export type UpgradeLine = CabinUpgrade | { kind: keyof typeof UPGRADE_TEXTS };

type Offers = Sailing['offers'];

/** Returns the lowest tier above `tierIndex` whose offer satisfies `isMatch`. */
export function findOfferAbove(
  offers: Offers,
  tiers: readonly Tier[],
  tierIndex: number,
  isMatch: (offer: Offer) => boolean,
): TierOffer | null {
  for (let index = tierIndex + 1; index < tiers.length; index++) {
    const offer = offers[index];
    const tier = tiers[index];
    if (offer && tier && isMatch(offer)) return { tier, offer };
  }
  return null;
}

function hasOneCabinType(offers: Offers): boolean {
  const cabinType = offers.find((offer) => offer !== null)?.cabinType;
  return offers.every((offer) => offer === null || offer.cabinType === cabinType);
}

export function isBetterCabin(offer: Offer | null, cabinType: CabinType | undefined): boolean {
  return getCabinRank(offer?.cabinType) > getCabinRank(cabinType);
}

export function hasMissingFlyerAbove(tiers: readonly Tier[], tierIndex: number): boolean {
  return tiers.some((tier, index) => index > tierIndex && !tier.hasFlyer);
}

/** `offers` is parallel to `tiers`. The first rule that matches decides. */
export function getUpgradeLine(
  offers: Offers,
  tiers: readonly Tier[],
  points: number,
): UpgradeLine {
  const tierIndex = getTierIndex(tiers, points);
  const cabinType = offers[tierIndex]?.cabinType;
  const isBetter = (offer: Offer | null): boolean => isBetterCabin(offer, cabinType);

  if (tiers[tierIndex]?.hasFlyer === false) return { kind: 'list_unavailable' };
  if (!offers.includes(null) && hasOneCabinType(offers)) return { kind: 'never_improves' };

  const upgrade = findOfferAbove(offers, tiers, tierIndex, isBetter);
  if (upgrade)
    return { kind: 'upgrade', ...upgrade, pointsNeeded: upgrade.tier.minPoints - points };

  if (!cabinType) return { kind: 'not_offered' };
  if (cabinType !== 'suite' && hasMissingFlyerAbove(tiers, tierIndex)) {
    return { kind: 'unknown_above' };
  }
  if (hasOneCabinType(offers)) return { kind: 'never_improves' };
  return { kind: offers.some(isBetter) ? 'only_lower' : 'best' };
}

/** `+4,500 pts` */
export function formatPointsNeeded(pointsNeeded: number): string {
  return `+${formatNumber(pointsNeeded)} pts`;
}

/** `+4,500 pts → Junior Suite` or `Best cabin on this sailing` */
export function formatUpgradeLine(line: UpgradeLine): string {
  if (line.kind !== 'upgrade') return UPGRADE_TEXTS[line.kind];
  return `${formatPointsNeeded(line.pointsNeeded)} → ${CABIN_LABELS[line.offer.cabinType]}`;
}

/** `Interior from 800 pts` */
export function formatLowestOffer({ tier, offer }: TierOffer): string {
  return `${CABIN_LABELS[offer.cabinType]} from ${formatNumber(tier.minPoints)} pts`;
}

/** `$250 FreePlay` and `$50 onboard credit`, each only if the offer has it. */
export function listBonuses({ tier, offer }: TierOffer, creditLabel = 'onboard credit'): string[] {
  const bonuses: string[] = [];
  if (tier.freePlayUsd) bonuses.push(`${formatUsd(tier.freePlayUsd)} FreePlay`);
  if (offer.onboardCreditUsd) bonuses.push(`${formatUsd(offer.onboardCreditUsd)} ${creditLabel}`);
  return bonuses;
}

/** `$250 FreePlay + $50 onboard credit`, or null when the offer has neither. */
export function formatBonuses(tierOffer: TierOffer, creditLabel?: string): string | null {
  return listBonuses(tierOffer, creditLabel).join(' + ') || null;
}
