import { ApiProperty } from '@nestjs/swagger';
import { type Paper, PAPERS } from '../../../common/papers.js';
import { BookLicence } from '../../catalog/dto/book-licence.dto.js';
import { PageSize } from '../../files/dto/page-size.dto.js';
import { COLLECTION_TABS } from '../../sync/record-types.js';
import type { ItemWithFile } from '../library-items.repository.js';

export const MEDIA_KINDS = ['audio', 'video'] as const;

class UploadedItem {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  ownerId!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty({ format: 'uuid' })
  fileKey!: string;

  @ApiProperty({ type: 'integer' })
  sizeBytes!: number;

  @ApiProperty({ enum: ['synced'], description: 'The other states exist only on the device.' })
  uploadState!: 'synced';

  @ApiProperty()
  createdAt!: Date;

  @ApiProperty()
  updatedAt!: Date;
}

export class Handout extends UploadedItem {
  @ApiProperty({ type: 'integer' })
  pageCount!: number;

  @ApiProperty({ type: [PageSize] })
  pages!: PageSize[];

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  collectionId!: string | null;
}

export class MediaItem extends UploadedItem {
  @ApiProperty({ enum: MEDIA_KINDS, enumName: 'MediaKind' })
  kind!: (typeof MEDIA_KINDS)[number];

  @ApiProperty({
    type: 'integer',
    description: '0 when neither the file nor the client stated it.',
  })
  durationSec!: number;

  @ApiProperty()
  shared!: boolean;

  @ApiProperty()
  mimeType!: string;

  @ApiProperty({ description: 'Without the leading dot.' })
  extension!: string;
}

export class Notebook {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  ownerId!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty({ enum: PAPERS })
  paper!: Paper;

  @ApiProperty({ type: 'integer' })
  pageCount!: number;

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  collectionId!: string | null;

  @ApiProperty()
  updatedAt!: Date;
}

export class Collection {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  ownerId!: string;

  @ApiProperty({ enum: COLLECTION_TABS })
  tab!: (typeof COLLECTION_TABS)[number];

  @ApiProperty()
  name!: string;
}

export class Library {
  @ApiProperty({ type: [BookLicence] })
  books!: BookLicence[];

  @ApiProperty({ type: [Notebook] })
  notebooks!: Notebook[];

  @ApiProperty({ type: [Handout] })
  handouts!: Handout[];

  @ApiProperty({ type: [MediaItem] })
  media!: MediaItem[];

  @ApiProperty({ type: [Collection] })
  collections!: Collection[];

  @ApiProperty({ type: 'integer', description: 'Includes synced records and uploads in progress.' })
  usedBytes!: number;
}

function toUploadedItem({ item, file }: ItemWithFile): UploadedItem {
  return { ...item, sizeBytes: file.sizeBytes, uploadState: 'synced' };
}

// An item is created only for a verified file, so the file's metadata is never null below.

export function toHandout(row: ItemWithFile): Handout {
  const pages = row.file.pages!;
  return { ...toUploadedItem(row), pageCount: pages.length, pages, collectionId: null };
}

export function toMediaItem(row: ItemWithFile): MediaItem {
  const { kind, durationSec, mimeType, extension } = row.file;
  return {
    ...toUploadedItem(row),
    kind: kind === 'video' ? 'video' : 'audio',
    durationSec: durationSec ?? 0,
    shared: true,
    mimeType: mimeType!,
    extension: extension!,
  };
}
