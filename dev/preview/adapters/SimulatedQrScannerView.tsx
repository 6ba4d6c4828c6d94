import { PermissionDeniedError } from '@deskleaf/mobile/src/platform/permissions';
import type { QrScannerViewProps } from '@deskleaf/mobile/src/platform/qrScanner';

const CONTAINER_STYLE = { display: 'grid', gap: 8, margin: 'auto' };

/** Stands in for the camera: Enter "scans" the typed text. */
export function SimulatedQrScannerView({ onScan, onError }: QrScannerViewProps) {
  return (
    <div style={CONTAINER_STYLE}>
      <input
        placeholder="Simulated QR code"
        onKeyDown={({ key, currentTarget }) => key === 'Enter' && onScan(currentTarget.value)}
      />
      <button onClick={() => onError(new PermissionDeniedError('The simulated camera is denied'))}>
        Deny the camera
      </button>
    </div>
  );
}
