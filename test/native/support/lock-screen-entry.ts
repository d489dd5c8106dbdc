import type { LockScreenEntry } from '@/lib/domain/lock-screen';

export function buildLockScreenEntry(overrides: Partial<LockScreenEntry> = {}): LockScreenEntry {
  return {
    date: '2026-07-08',
    phase: 'active',
    route: '/log-points?cruiseId=cruise-1',
    shipName: 'Wonder of the Seas',
    status: 'Day 4 of 8',
    value: '2,600',
    headline: '2,600 points',
    detail: '2,500 tier · 1,400 to next',
    fraction: 1 / 15,
    ...overrides,
  };
}
