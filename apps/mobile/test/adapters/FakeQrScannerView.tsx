import { View } from 'react-native';

import type { QrScannerViewProps } from '@/platform/qrScanner';

/** Tests drive it with `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`. */
export function FakeQrScannerView(props: QrScannerViewProps) {
  return <View testID="qr-scanner" {...props} />;
}
