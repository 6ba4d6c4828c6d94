import { ApiProperty } from '@nestjs/swagger';
import { EnumField } from '../../../common/validation/field.decorators.js';
import {
  type FileRow,
  UPLOAD_KINDS,
  type UploadKind,
} from '../../../database/schema/files.schema.js';

export class UploadQuery {
  @EnumField(UPLOAD_KINDS, { enumName: 'UploadKind' })
  kind!: UploadKind;
}

export class UploadProgress {
  @ApiProperty({ type: 'integer', description: 'Equals totalBytes when the upload is complete.' })
  receivedBytes!: number;

  @ApiProperty({ type: 'integer' })
  totalBytes!: number;
}

export function toUploadProgress({ receivedBytes, sizeBytes }: FileRow): UploadProgress {
  return { receivedBytes: receivedBytes ?? sizeBytes, totalBytes: sizeBytes };
}
