import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';

import { camera } from '@/lib/native/camera';

function renderScanner({ isTorchOn = false } = {}) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<camera.CodeScanner isTorchOn={isTorchOn} {...handlers} />);
  const nativeView = screen
    .UNSAFE_getByType(CameraView)
    .find((node) => typeof node.type === 'string');
  return { ...handlers, nativeView };
}

test.each(['granted', 'denied', 'undetermined'])('permission %s is passed on', async (status) => {
  jest.spyOn(ExpoCamera, 'getCameraPermissionsAsync').mockResolvedValue({ status } as never);
  jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync').mockResolvedValue({ status } as never);

  expect(await camera.getPermission()).toBe(status);
  expect(await camera.requestPermission()).toBe(status);
});

test('the scanner looks for QR codes and barcodes', () => {
  expect(renderScanner().nativeView.props).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: expect.arrayContaining(['qr', 'code128', 'code39']) },
  });
});

test('a scanned code is reported as text', () => {
  const { nativeView, onScan } = renderScanner();

  fireEvent(nativeView, 'barcodeScanned', { nativeEvent: { type: 'qr', data: '2607C05' } });

  expect(onScan).toHaveBeenCalledWith('2607C05');
});

test('a camera that cannot start is reported', () => {
  const { nativeView, onError } = renderScanner();

  fireEvent(nativeView, 'mountError', { nativeEvent: { message: 'Camera is in use' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('the torch follows isTorchOn', () => {
  expect(renderScanner({ isTorchOn: true }).nativeView.props.enableTorch).toBe(true);
});
