import type { Timestamp } from '@/lib/domain/dates';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  getNow(): Timestamp;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
}

export interface ErrorReporter {
  /** Never throws. Only the error's type and stack frames leave the device. */
  report(error: unknown): void;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  alert(title: string, message: string): void;
}

export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface AppConfig {
  appVersion: string;
  termsUrl: string;
  privacyUrl: string;
  /** A label shown with the catalog's sailings, or null for none. */
  catalogLabel: string | null;
}
