import type { FileRow } from '../files.schema.js';

export type FileMetadata = Pick<FileRow, 'pages' | 'durationSec'> & {
  mimeType: string;
  extension: string;
};

export type InspectionRefusal = 'unreadable' | 'passwordRequired' | 'tooManyPages';

export type InspectionResult = { metadata: FileMetadata } | { refusal: InspectionRefusal };
