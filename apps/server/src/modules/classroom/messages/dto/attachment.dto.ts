import { ApiProperty } from '@nestjs/swagger';
import { type Paper, PAPERS } from '../../../../common/papers.js';
import { PageSize } from '../../../files/dto/page-size.dto.js';
import {
  ATTACHMENT_TYPES,
  type AttachmentType,
} from '../../../../database/schema/messages.schema.js';

export class Attachment {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ enum: ATTACHMENT_TYPES, enumName: 'AttachmentType' })
  type!: AttachmentType;

  @ApiProperty({ format: 'uuid', description: "The sender's library item, which may be deleted." })
  itemId!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  fileKey!: string | null;

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  snapshotKey!: string | null;

  @ApiProperty({ type: 'integer', nullable: true })
  pageCount!: number | null;

  @ApiProperty({ type: 'integer', nullable: true, description: 'Books only.' })
  firstPageIndex!: number | null;

  @ApiProperty({
    type: [PageSize],
    nullable: true,
    description: 'A handout has one for each page. A notebook that is not A4 has one for all.',
  })
  pageSizes!: PageSize[] | null;

  @ApiProperty({ enum: PAPERS, enumName: 'Paper', nullable: true })
  paper!: Paper | null;

  @ApiProperty({ type: 'integer', nullable: true })
  durationSec!: number | null;

  @ApiProperty({ type: 'integer', nullable: true })
  sizeBytes!: number | null;

  @ApiProperty({ type: String, nullable: true })
  mimeType!: string | null;

  @ApiProperty({ type: String, nullable: true })
  extension!: string | null;
}
