import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { PermissionDeniedError } from '@/platform/permissions';
import type { QrScannerViewProps } from '@/platform/qrScanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function NativeQrScannerView({ onScan, onError }: QrScannerViewProps) {
  const [permission] = useCameraPermissions({ request: true });
  const hasScanned = useRef(false);
  const isDenied = permission?.granted === false;
  const reportDenial = useEffectEvent(() =>
    onError(new PermissionDeniedError('The camera permission is not granted')),
  );

  useEffect(() => {
    if (isDenied) reportDenial();
  }, [isDenied]);

  // The camera reports a code again in every frame that shows it.
  function handleScan({ data }: { data: string }): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onScan(data);
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleScan}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
