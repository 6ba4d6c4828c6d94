import { LIMITS } from '../../common/limits.js';
import type { Transaction } from '../../database/database.js';
import type { ValidChange } from './record-types.js';
import type { SyncAccountRow } from './sync-accounts.repository.js';
import type { SyncRecordRow } from '../../database/schema/sync.schema.js';

/** Charged for a record's key and index entries, so that tiny records are not free. */
const RECORD_OVERHEAD_BYTES = 100;

export function getRecordBytes(data: string | null): number {
  return RECORD_OVERHEAD_BYTES + Buffer.byteLength(data ?? '');
}

/** Returns the `fileKey` of a picture or a clip. The text search spares parsing each stroke. */
export function getImageKey({ type, data }: Pick<ValidChange, 'type' | 'data'>): string | null {
  if (type !== 'annotation' || !data?.includes('"fileKey":')) return null;
  return (JSON.parse(data) as { content: { fileKey?: string } }).content.fileKey ?? null;
}

type RecordKey = Pick<SyncRecordRow, 'type' | 'id'>;

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/**
 * One transaction that holds an account's lock. It allocates versions, counts bytes, and collects
 * the changed records, so that one statement stores them all.
 */
export class AccountWrite {
  /** The images that have gained or lost an annotation, or whose item was deleted or restored. */
  readonly changedImageKeys = new Set<string>();
  private readonly storedRecords = new Map<string, SyncRecordRow>();
  private readonly changedRecords = new Map<string, SyncRecordRow>();

  constructor(
    readonly transaction: Transaction,
    readonly account: SyncAccountRow,
    readonly deviceId: string,
    private freeBytes: number,
  ) {}

  get ownerId(): string {
    return this.account.ownerId;
  }

  addStoredRecords(rows: SyncRecordRow[]): void {
    for (const row of rows) this.storedRecords.set(formatKey(row), row);
  }

  /** Finds only what `addStoredRecords` or `saveRecord` was given. */
  findRecord(key: RecordKey): SyncRecordRow | undefined {
    return this.changedRecords.get(formatKey(key)) ?? this.storedRecords.get(formatKey(key));
  }

  saveRecord(row: SyncRecordRow): void {
    if (row.type === 'annotation') {
      for (const key of [this.findRecord(row)?.fileKey, row.fileKey]) {
        if (key) this.changedImageKeys.add(key);
      }
    }
    this.changedRecords.set(formatKey(row), row);
  }

  /** Returns the current state of every record that `findRecord` finds. */
  listRecords(): SyncRecordRow[] {
    return [...new Map([...this.storedRecords, ...this.changedRecords]).values()];
  }

  listChangedRecords(): SyncRecordRow[] {
    return [...this.changedRecords.values()];
  }

  /**
   * Counts the added bytes, or returns false when they exceed the quota. The library stream has a
   * margin, so a full account can still rename, move and create items.
   */
  reserveBytes({ recordBytes = 0, fileBytes = 0, hasMargin = false }): boolean {
    const addedBytes = recordBytes + fileBytes;
    const marginBytes = hasMargin ? LIMITS.syncQuotaMarginBytes : 0;
    if (addedBytes > 0 && addedBytes > this.freeBytes + marginBytes) return false;
    this.freeBytes -= addedBytes;
    this.account.usedBytes += recordBytes;
    return true;
  }

  /** Returns the record under the account's next version. */
  createRow({
    type,
    id,
    itemId,
    data,
  }: Pick<ValidChange, 'type' | 'id' | 'itemId' | 'data'>): SyncRecordRow {
    this.account.version += 1;
    return {
      ownerId: this.ownerId,
      type,
      id,
      itemId,
      stream: type === 'annotation' ? 'annotations' : 'library',
      version: this.account.version,
      data,
      sizeBytes: getRecordBytes(data),
      deviceId: this.deviceId,
      purgeAt: null,
      fileKey: getImageKey({ type, data }),
    };
  }
}
