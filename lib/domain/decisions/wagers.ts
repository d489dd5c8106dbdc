import { formatUsd } from '../format';

const SLOT_USD_PER_POINT = 5;
const VIDEO_POKER_USD_PER_POINT = 10;

/** Words the cost of `points` as the total wagered, which is not the amount lost. */
export function describeWagers(points: number): string {
  const slots = formatUsd(points * SLOT_USD_PER_POINT);
  const videoPoker = formatUsd(points * VIDEO_POKER_USD_PER_POINT);
  return `About ${slots} in wagers on slots, or ${videoPoker} on video poker. That is the total you bet, including winnings you play again.`;
}
