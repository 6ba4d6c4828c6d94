import { PermissionDeniedError } from '@deskleaf/mobile/src/platform/permissions';
import type { QrScannerViewProps } from '@deskleaf/mobile/src/platform/qrScanner';

const CONTAINER_STYLE = { display: 'grid', gap: 8, margin: 'auto' };
const CONTROL_STYLE = { height: 44, padding: '0 12px', border: 0, borderRadius: 12 };

/** Stands in for the camera: Enter "scans" the typed text. */
export function SimulatedQrScannerView({ onScan, onError }: QrScannerViewProps) {
  return (
    <div style={CONTAINER_STYLE}>
      <input
        style={CONTROL_STYLE}
        placeholder="Simulated QR code"
        onKeyDown={({ key, currentTarget }) => key === 'Enter' && onScan(currentTarget.value)}
      />
      <button
        style={CONTROL_STYLE}
        onClick={() => onError(new PermissionDeniedError('The simulated camera is denied'))}
      >
        Deny the camera
      </button>
    </div>
  );
}
