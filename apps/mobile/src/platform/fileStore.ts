export interface FileDownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/**
 * The app's private files. Every `path` is relative to the document directory, because iOS moves
 * that directory on app updates. Writing operations create missing parent directories.
 */
export interface FileStore {
  /** Returns a URI for image views and players. It is valid until the app restarts: never store it. */
  getUri(path: string): string;
  /** Returns the size in bytes, or `null` when no file exists at `path`. */
  getSize(path: string): Promise<number | null>;
  /** Returns the names of the files in `directoryPath`, or `[]` when it does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Reads at most `length` bytes from `offset` without loading the rest of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, content: Uint8Array): Promise<void>;
  /** Copies a picked, recorded or stored file without reading it into JavaScript. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Streams a response to `path` outside JavaScript. A failure can leave a partial file. */
  download(url: string, path: string, options: FileDownloadOptions): Promise<void>;
  /** Moves a file, replacing any file at `destinationPath`. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the size in bytes of a directory tree, or 0 when it does not exist. */
  getDirectorySize(directoryPath: string): Promise<number>;
  getAvailableBytes(): Promise<number>;
}
