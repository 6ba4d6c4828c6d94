export type ImportKind = 'handout' | 'audio' | 'video';

export interface PickedFile {
  uri: string;
  name: string;
  /** `null` when the file's provider does not state it. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Opens the system picker, filtered to `kind`. Returns `[]` when the user cancels. */
  pickFiles(kind: ImportKind): Promise<PickedFile[]>;
  /** Deletes a picker's copy or a processing result. It never deletes the user's own file. */
  releaseTemporaryFile(uri: string): void;
}
