import type { ChecklistPhase } from '../records';

export const PHASE_LABELS: Record<ChecklistPhase, string> = {
  boarding: 'Boarding day',
  nightly: 'Every night',
  before_last_night: 'Before the last night',
  debarkation: 'Debarkation morning',
};

/** Texts by key. A key is part of a stored record's id, so it must never change. */
export const DEFAULT_ITEMS: Record<ChecklistPhase, Record<string, string>> = {
  boarding: {
    refresh: 'Open Sailings while you have signal, to get the latest chart',
    host: 'Find the casino host desk and check your player account',
    'free-play': 'Ask if you have any FreePlay',
    budget: 'Set a budget for the cruise',
  },
  nightly: {
    card: 'Check that your card is in the machine, or the dealer is rating you',
    log: 'Log your balance before you leave the casino',
    'cash-out': 'Cash out and take your card',
  },
  before_last_night: {
    tier: 'Confirm your points and tier with the host',
    deposit: 'Ask about the next-cruise deposit, which the FreePlay bonus needs',
    hours: 'Find out when the casino closes',
    redeem: 'Redeem your remaining points, since any left are lost',
    chips: 'Cash in chips and any credit left on your card',
  },
  debarkation: {
    collect: 'Collect your certificate, and take a photo of it',
    certificate: 'Add the certificate here to track its deadline',
    account: 'Check the casino charges on your onboard account',
    'tax-forms': 'Pack any jackpot tax forms',
  },
};
