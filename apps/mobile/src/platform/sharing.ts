export interface ShareFileRequest {
  /** From `files.getUri`. Its last segment is the file name that the recipient sees. */
  uri: string;
  mimeType: 'application/pdf' | 'application/zip';
  title: string;
}

/**
 * Opens the system's share sheet, which also offers to save the file. On Android it can resolve
 * before the receiving app has read the file, so the caller must not delete the file right away.
 */
export type ShareFile = (request: ShareFileRequest) => Promise<void>;
