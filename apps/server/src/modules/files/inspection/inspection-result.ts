import type { PageText } from '../../catalog/dto/book-text.dto.js';
import type { FileText } from '../dto/file-text.dto.js';
import type { FileRow } from '../../../database/schema/files.schema.js';

export type FileMetadata = Pick<FileRow, 'pages' | 'durationSec'> & {
  mimeType: string;
  extension: string;
};

export type InspectionRejection = 'unreadable' | 'unplayable' | 'passwordRequired' | 'tooManyPages';

/** One line of the inspector's output after its result. */
export type TextRecord = { language: string } | { page: PageText };

export type InspectionResult =
  { metadata: FileMetadata; text?: FileText } | { rejection: InspectionRejection };
