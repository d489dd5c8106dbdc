import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CodeScannerProps } from '@/lib/services/native-views';
import type { PermissionStatus } from '@/lib/services/platform';

// The formats that can hold letters. Retail barcodes hold only digits.
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'aztec', 'datamatrix', 'pdf417', 'code128', 'code39', 'code93'],
};

function CodeScanner({ isTorchOn, onScan, onError }: CodeScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

function toPermissionStatus({ status }: PermissionResponse): PermissionStatus {
  return status;
}

export const camera: Camera = {
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  CodeScanner,
};
