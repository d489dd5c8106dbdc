import type { ComponentType } from 'react';

import type { CalendarDate } from '@/lib/domain/dates';

import type { PermissionStatus } from './platform';

/** Mounted while a date field is open: an inline calendar on iOS and a dialog on Android. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  /** Asks the field to unmount the picker. */
  onClose(): void;
}

export interface CodeScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent and takes no children. */
  CodeScanner: ComponentType<CodeScannerProps>;
}
