import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import type { Camera, CodeScannerProps } from '@/lib/services/native-views';
import type { PermissionStatus } from '@/lib/services/platform';

import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './permission';

export interface FakeCamera extends Camera, FakePermission {
  /** Delivers `text` to the mounted scanner, as if a code came into view. */
  scan(text: string): void;
  /** Reports to the mounted scanner that the camera cannot start. */
  fail(): void;
}

export function createFakeCamera(permission: PermissionStatus): FakeCamera {
  const scans = createEmitter<string>();
  const failures = createEmitter();

  function CodeScanner({ isTorchOn, onScan, onError }: CodeScannerProps): ReactNode {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    useEffect(() => failures.subscribe(onError), [onError]);
    return (
      <LinearGradient
        testID="camera-preview"
        colors={[isTorchOn ? colors.textMuted : colors.borderStrong, colors.card]}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return Object.assign(createFakePermission(permission), {
    CodeScanner,
    scan: scans.emit,
    fail: failures.emit,
  });
}
