/** A camera preview that fills its parent. It asks for the camera permission when it mounts. */
export interface QrScannerViewProps {
  /** Called once, with the text of the first QR code in view. */
  onScan: (text: string) => void;
  /** Receives a `PermissionDeniedError` when the user has denied the camera. */
  onError: (error: Error) => void;
}
