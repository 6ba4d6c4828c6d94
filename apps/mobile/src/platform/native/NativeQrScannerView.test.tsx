import { render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';

import { PermissionDeniedError } from '@/platform/permissions';

import { NativeQrScannerView } from './NativeQrScannerView';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function renderScanner(permission) {
  jest.mocked(useCameraPermissions).mockReturnValue([permission]);
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<NativeQrScannerView {...handlers} />);
  return handlers;
}

it('reports a code once although every frame contains it', () => {
  const { onScan } = renderScanner({ granted: true });
  const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;

  onBarcodeScanned({ data: 'K7M4QX' });
  onBarcodeScanned({ data: 'K7M4QX' });

  expect(onScan.mock.calls).toEqual([['K7M4QX']]);
});

it('starts no camera and reports no error while the system asks', () => {
  const { onError } = renderScanner(null);

  expect(screen.toJSON()).toBeNull();
  expect(onError).not.toHaveBeenCalled();
});

it('reports a denied permission', () => {
  const { onError } = renderScanner({ granted: false });

  expect(onError).toHaveBeenCalledWith(expect.any(PermissionDeniedError));
});
