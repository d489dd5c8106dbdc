import type { DeviceSetup, StandIns } from '@/dev/stand-ins';
import type { SyncUnavailableReason } from '@/lib/services/sync-store';

export interface PreviewSetup extends DeviceSetup {
  apiUrl?: string;
  /** The phone's text size setting, where 2 is 200%. */
  fontScale?: number;
  syncFailure?: SyncUnavailableReason;
}

declare global {
  interface Window {
    /** Set by Playwright before the app starts. */
    previewSetup?: PreviewSetup;
    /** For the browser console and Playwright, such as `standIns.billing.lapse()`. */
    standIns: StandIns;
  }
}
