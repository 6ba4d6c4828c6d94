import { ApiProperty } from '@nestjs/swagger';
import {
  type CatalogExtraRow,
  EXTRA_KINDS,
  EXTRA_MEDIA_KINDS,
  type StoredExtraMedia,
  type StoredOutlineEntry,
} from '../../../database/schema/catalog.schema.js';

export class BookSummary {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty({ type: String, nullable: true })
  subtitle!: string | null;

  @ApiProperty()
  subject!: string;

  @ApiProperty({ type: 'integer' })
  grade!: number;

  @ApiProperty({ description: 'A BCP 47 language tag.' })
  language!: string;

  @ApiProperty({ format: 'uuid' })
  coverKey!: string;

  @ApiProperty({ description: 'Relative to the server address.' })
  coverUrl!: string;

  @ApiProperty({ type: 'integer' })
  pageCount!: number;
}

export class PageRef {
  @ApiProperty({ type: 'integer' })
  index!: number;

  @ApiProperty({ description: 'The printed page number.' })
  label!: string;

  @ApiProperty({ description: 'In PDF points, after crop and rotation.' })
  width!: number;

  @ApiProperty({ description: 'In PDF points, after crop and rotation.' })
  height!: number;

  @ApiProperty({ format: 'uuid', description: 'WebP at screen resolution.' })
  imageKey!: string;

  @ApiProperty({ format: 'uuid', description: 'WebP at zoom resolution.' })
  zoomImageKey!: string;

  @ApiProperty({ format: 'uuid', description: 'WebP.' })
  thumbnailKey!: string;

  @ApiProperty({ type: 'integer', description: 'The sum of the three images.' })
  sizeBytes!: number;
}

export class OutlineEntry implements StoredOutlineEntry {
  @ApiProperty()
  title!: string;

  @ApiProperty({ type: 'integer' })
  pageIndex!: number;

  @ApiProperty({ type: 'integer', description: '0 for a top-level entry.' })
  depth!: number;
}

export class ExtraMedia implements StoredExtraMedia {
  @ApiProperty({ format: 'uuid' })
  key!: string;

  @ApiProperty({ enum: EXTRA_MEDIA_KINDS, enumName: 'ExtraMediaKind' })
  kind!: (typeof EXTRA_MEDIA_KINDS)[number];

  @ApiProperty()
  mimeType!: string;

  @ApiProperty({ description: 'Without the leading dot.' })
  extension!: string;

  @ApiProperty({ type: 'integer' })
  sizeBytes!: number;

  @ApiProperty({ type: Number, nullable: true })
  durationSec!: number | null;

  @ApiProperty({ type: String, nullable: true })
  caption!: string | null;
}

class Extra {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ type: 'integer' })
  pageIndex!: number;

  @ApiProperty({ enum: EXTRA_KINDS, enumName: 'ExtraKind' })
  kind!: (typeof EXTRA_KINDS)[number];

  @ApiProperty()
  title!: string;

  @ApiProperty({ type: Number, nullable: true, description: '0 at the page top, 1 at its bottom.' })
  markerPosition!: number | null;

  @ApiProperty({ type: [String] })
  mediaKeys!: string[];

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  gamePackageKey!: string | null;

  @ApiProperty({ type: 'integer' })
  sizeBytes!: number;

  @ApiProperty({ type: [ExtraMedia] })
  media!: ExtraMedia[];
}

export class CatalogBook extends BookSummary {
  @ApiProperty({ type: [PageRef] })
  pages!: PageRef[];

  @ApiProperty({ type: [OutlineEntry] })
  outline!: OutlineEntry[];

  @ApiProperty({ type: [Extra] })
  extras!: Extra[];
}

export type BookSummaryRow = Omit<BookSummary, 'coverUrl'>;

export function toBookSummary(row: BookSummaryRow): BookSummary {
  const { id, title, subtitle, subject, grade, language, coverKey, pageCount } = row;
  const coverUrl = `/files/${coverKey}`;
  return { id, title, subtitle, subject, grade, language, coverKey, coverUrl, pageCount };
}

export function toExtra(row: CatalogExtraRow): Extra {
  const { id, pageIndex, kind, title, markerPosition, gamePackageKey, sizeBytes, media } = row;
  const mediaKeys = media.map((item) => item.key);
  return {
    id,
    pageIndex,
    kind,
    title,
    markerPosition,
    mediaKeys,
    gamePackageKey,
    sizeBytes,
    media,
  };
}
