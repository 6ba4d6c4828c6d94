import { ApiProperty } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { ArrayMaxSize, IsArray, IsObject, IsString, ValidateNested } from 'class-validator';
import { LIMITS } from '../../../common/limits.js';
import {
  EnumField,
  IntegerField,
  TextField,
  UuidField,
  ValidateIfPresent,
} from '../../../common/validation/field.decorators.js';
import { SYNC_STREAMS, type SyncStream } from '../../../database/schema/sync.schema.js';

const VERSION_RANGE = { minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

const SYNC_OUTCOMES = [
  'accepted',
  'invalid',
  'quota_exceeded',
  'item_purged',
  'file_missing',
] as const;
export type SyncOutcome = (typeof SYNC_OUTCOMES)[number];

// The values are checked for each change separately, so that one cannot fail the whole request.
export class SyncRecord {
  @ApiProperty()
  @IsString()
  type!: string;

  @ApiProperty()
  @IsString()
  id!: string;

  @ApiProperty()
  @IsString()
  itemId!: string;

  @ApiProperty({ type: String, nullable: true, description: 'JSON, or null for a removed record.' })
  @ValidateIfPresent({ nullable: true })
  @IsString()
  data!: string | null;
}

export class SyncChange extends SyncRecord {
  @ApiProperty({
    type: [String],
    description: 'The fields of an item or page that changed. `*` sends the whole record again.',
  })
  @IsArray()
  @IsString({ each: true })
  fields!: string[];

  /** The device's library cursor when it made the change. */
  @IntegerField(VERSION_RANGE)
  baseVersion!: number;
}

export class SyncRequest {
  @TextField({ maxLength: 64 })
  deviceId!: string;

  /** The highest `version` that a response has given this device. */
  @IntegerField(VERSION_RANGE)
  knownVersion!: number;
}

export class SyncPushRequest extends SyncRequest {
  @ApiProperty({ type: [SyncChange], maxItems: LIMITS.syncBatchMaxRecords })
  @ValidateNested({ each: true })
  @IsObject({ each: true })
  @ArrayMaxSize(LIMITS.syncBatchMaxRecords)
  @IsArray()
  @Type(() => SyncChange)
  changes!: SyncChange[];
}

export class SyncPullRequest extends SyncRequest {
  @EnumField(SYNC_STREAMS, { enumName: 'SyncStream' })
  stream!: SyncStream;

  @IntegerField(VERSION_RANGE)
  cursor!: number;

  @UuidField({ optional: true })
  itemId?: string;
}

class SyncResponse {
  @ApiProperty({ type: 'integer' })
  version!: number;

  @ApiProperty({ type: 'integer', description: 'Epoch milliseconds.' })
  serverTime!: number;
}

export class SyncPushResponse extends SyncResponse {
  @ApiProperty({
    enum: SYNC_OUTCOMES,
    enumName: 'SyncOutcome',
    isArray: true,
    description: 'One for each change, in order.',
  })
  outcomes!: SyncOutcome[];
}

export class AnnotatedItem {
  @ApiProperty({ format: 'uuid' })
  itemId!: string;

  @ApiProperty({ type: 'integer', description: "The version of the item's newest annotation." })
  version!: number;
}

export class SyncPullResponse extends SyncResponse {
  @ApiProperty({ type: [SyncRecord] })
  records!: SyncRecord[];

  @ApiProperty({ type: 'integer' })
  cursor!: number;

  @ApiProperty()
  hasMore!: boolean;

  @ApiProperty({
    type: [AnnotatedItem],
    description: 'In the library stream: the items that other devices annotated within this page.',
  })
  annotatedItems!: AnnotatedItem[];
}
