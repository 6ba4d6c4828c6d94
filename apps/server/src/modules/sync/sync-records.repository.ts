import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNotNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import { LIMITS } from '../../common/limits.js';
import { buildBulkInsert } from '../../database/bulk-insert.js';
import { Database, type Transaction } from '../../database/database.js';
import type { AnnotatedItem, SyncRecord } from './dto/sync.dto.js';
import { ANNOTATION_PAGE_PATTERN, ERASED_DATA } from './record-types.js';
import {
  SYNC_STREAMS,
  type SyncStream,
  type SyncRecordRow,
  syncRecords,
} from '../../database/schema/sync.schema.js';

/** The versions above `cursor`, up to and including `version`. */
interface VersionRange {
  ownerId: string;
  cursor: number;
  version: number;
}

type ItemKey = Pick<SyncRecordRow, 'ownerId' | 'itemId'>;

const hasContent = and(isNotNull(syncRecords.data), ne(syncRecords.data, ERASED_DATA));

const annotationPageId = sql`substring(${syncRecords.data} from ${ANNOTATION_PAGE_PATTERN.source}::text)`;

function isInRange({ ownerId, cursor, version }: VersionRange, stream: SyncStream) {
  return and(
    eq(syncRecords.ownerId, ownerId),
    eq(syncRecords.stream, stream),
    gt(syncRecords.version, cursor),
    lte(syncRecords.version, version),
  );
}

function isChildOf({ ownerId, itemId }: ItemKey): SQL | undefined {
  return and(
    eq(syncRecords.ownerId, ownerId),
    eq(syncRecords.itemId, itemId),
    ne(syncRecords.type, 'item'),
  );
}

@Injectable()
export class SyncRecordsRepository {
  constructor(private readonly database: Database) {}

  findByIds(transaction: Transaction, ownerId: string, ids: string[]): Promise<SyncRecordRow[]> {
    return transaction
      .select()
      .from(syncRecords)
      .where(
        and(eq(syncRecords.ownerId, ownerId), sql`${syncRecords.id} = any(${sql.param(ids)})`),
      );
  }

  findPageRecords(transaction: Transaction, ownerId: string, itemIds: string[]) {
    return transaction
      .select()
      .from(syncRecords)
      .where(
        and(
          eq(syncRecords.ownerId, ownerId),
          inArray(syncRecords.itemId, itemIds),
          eq(syncRecords.type, 'notebookPage'),
        ),
      );
  }

  async findItem(transaction: Transaction, { ownerId, itemId }: ItemKey) {
    return (await this.findByIds(transaction, ownerId, [itemId])).find(
      (row) => row.type === 'item',
    );
  }

  async upsertRecords(transaction: Transaction, rows: SyncRecordRow[]): Promise<void> {
    if (rows.length === 0) return;
    await transaction.execute(sql`
      ${buildBulkInsert(syncRecords, rows)}
      on conflict (owner_id, id, type) do update set
        version = excluded.version, data = excluded.data, size_bytes = excluded.size_bytes,
        device_id = excluded.device_id, purge_at = excluded.purge_at, file_key = excluded.file_key`);
  }

  async getChildBytes(transaction: Transaction, item: ItemKey): Promise<number> {
    const [row] = await transaction
      .select({ sizeBytes: sql`coalesce(sum(${syncRecords.sizeBytes}), 0)`.mapWith(Number) })
      .from(syncRecords)
      .where(isChildOf(item));
    return row!.sizeBytes;
  }

  /** Whether a device other than `deviceId` annotated the item, or its page, after `baseVersion`. */
  async hasConcurrentAnnotation(
    transaction: Transaction,
    item: ItemKey & { deviceId: string; baseVersion: number; pageId?: string },
  ): Promise<boolean> {
    const rows = await transaction
      .select({ id: syncRecords.id })
      .from(syncRecords)
      .where(
        and(
          isChildOf(item),
          gt(syncRecords.version, item.baseVersion),
          eq(syncRecords.type, 'annotation'),
          ne(syncRecords.deviceId, item.deviceId),
          hasContent,
          item.pageId === undefined ? undefined : eq(annotationPageId, item.pageId),
        ),
      )
      .limit(1);
    return rows.length > 0;
  }

  /** Removes the data of the item's records, numbers them after `version` and returns their count. */
  async clearChildren(transaction: Transaction, item: ItemKey, version: number): Promise<number> {
    const { rowCount } = await transaction.execute(sql`
      update ${syncRecords} as target
      set data = null, size_bytes = 0, file_key = null,
        version = ${version}::bigint + child.row_index
      from (
        select id, type, row_number() over () as row_index
        from ${syncRecords} where ${and(isChildOf(item), hasContent)}
      ) as child
      where target.owner_id = ${item.ownerId} and target.id = child.id and target.type = child.type`);
    return rowCount ?? 0;
  }

  /** Returns the oldest records of the range that fit in one page, and whether more follow. */
  async findPage(range: VersionRange, stream: SyncStream, itemId?: string) {
    const { type, id, data, version, sizeBytes } = syncRecords;
    const totalBytes = sql`sum(${sizeBytes}) over (order by ${version} rows unbounded preceding)`;
    const fitsInPage = sql<boolean>`${totalBytes} <= ${LIMITS.syncPageMaxBytes}`;
    const rows = await this.database
      .select({
        type,
        id,
        itemId: syncRecords.itemId,
        version,
        fitsInPage,
        data: sql<string | null>`case when ${fitsInPage} then ${data} end`,
      })
      .from(syncRecords)
      .where(and(isInRange(range, stream), itemId ? eq(syncRecords.itemId, itemId) : undefined))
      .orderBy(version)
      .limit(LIMITS.syncBatchMaxRecords + 1);

    const pageRows = rows.slice(0, LIMITS.syncBatchMaxRecords).filter((row) => row.fitsInPage);
    const hasMore = pageRows.length < rows.length;
    const records = pageRows.map((row): SyncRecord => ({
      type: row.type,
      id: row.id,
      itemId: row.itemId,
      data: row.data,
    }));
    return { records, hasMore, cursor: hasMore ? pageRows.at(-1)!.version : range.version };
  }

  findAnnotatedItems(range: VersionRange, excludedDeviceId: string): Promise<AnnotatedItem[]> {
    const { itemId, version, deviceId, data } = syncRecords;
    return this.database
      .select({ itemId, version: sql`max(${version})`.mapWith(Number) })
      .from(syncRecords)
      .where(and(isInRange(range, 'annotations'), ne(deviceId, excludedDeviceId), isNotNull(data)))
      .groupBy(itemId);
  }

  findShelfRecords(ownerId: string) {
    const { type, id, itemId, data, stream } = syncRecords;
    return this.database
      .select({ type, id, itemId, data })
      .from(syncRecords)
      .where(
        and(
          eq(syncRecords.ownerId, ownerId),
          eq(stream, 'library'),
          inArray(type, ['item', 'collection', 'notebookPage']),
          isNotNull(data),
        ),
      );
  }

  findExpiredItems(): Promise<ItemKey[]> {
    return this.database
      .select({ ownerId: syncRecords.ownerId, itemId: syncRecords.itemId })
      .from(syncRecords)
      .where(lte(syncRecords.purgeAt, new Date()));
  }

  /** Yields the records that have content, one page at a time. */
  async *streamPages(ownerId: string) {
    for (const stream of SYNC_STREAMS) {
      const range = { ownerId, cursor: 0, version: Number.MAX_SAFE_INTEGER };
      while (range.cursor < range.version) {
        const page = await this.findPage(range, stream);
        range.cursor = page.cursor;
        yield page.records.flatMap(({ data, ...record }) =>
          data && data !== ERASED_DATA ? { ...record, data: JSON.parse(data) as object } : [],
        );
      }
    }
  }
}
