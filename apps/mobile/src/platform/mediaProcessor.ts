export interface CompressionOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Each method rejects when the device cannot decode the file. */
export interface MediaProcessor {
  readDurationSec(uri: string, kind: 'audio' | 'video'): Promise<number>;
  /** Returns the URI of a temporary MP4 file, or `uri` when the video stays as it is. */
  compressVideo(uri: string, options: CompressionOptions): Promise<string>;
  /** Renders the first frame to a temporary JPEG file and returns its URI. */
  renderThumbnail(uri: string): Promise<string>;
}
