import type { Page } from '@playwright/test';

import type { PreviewSetup } from '@/dev/browser/preview-setup';

/** The sample catalog and the builders' records are made for this day. */
export const SCENARIO_DATE = '2026-07-08';

/** One screen in one state. Each file in this directory exports `scenarios: Scenario[]`. */
export interface Scenario extends PreviewSetup {
  name: string;
  path: string;
  /** Local time, such as `2026-07-11T15:30`. The default is noon on `SCENARIO_DATE`. */
  now?: string;
  /**
   * `online` (the default) loads the sample catalog, `offline` has never reached the server,
   * `stalled` waits for its first reply, and `stale` holds a catalog and fails to refresh it.
   */
  network?: 'online' | 'offline' | 'stalled' | 'stale';
  /** Brings the screen into its state before the picture is taken. */
  prepare?(page: Page): Promise<unknown>;
}
