import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { Database, type QueryExecutor, type Transaction } from '../../database/database.js';
import type { FileText } from './dto/file-text.dto.js';
import { type FileRow, files, fileTexts } from '../../database/schema/files.schema.js';
import { syncAccounts } from '../../database/schema/sync.schema.js';
import type { FileMetadata } from './inspection/inspection-result.js';

function getTimeAfter(dayCount: number) {
  return sql`now() + make_interval(days => ${dayCount})`;
}

// False for a file that a library item uses.
const canExpire = isNotNull(files.expiresAt);
const isExpired = lte(files.expiresAt, sql`clock_timestamp()::timestamptz(3)`);

@Injectable()
export class FilesRepository {
  constructor(private readonly database: Database) {}

  async findFile(
    key: string,
    executor: QueryExecutor = this.database,
  ): Promise<FileRow | undefined> {
    const [file] = await executor.select().from(files).where(eq(files.key, key));
    return file;
  }

  async lockFile(
    transaction: Transaction,
    ownerId: string,
    key: string,
  ): Promise<FileRow | undefined> {
    const [file] = await transaction
      .select()
      .from(files)
      .where(and(eq(files.key, key), eq(files.ownerId, ownerId)))
      .for('no key update');
    return file;
  }

  /** Serializes the owner's quota checks until the transaction ends. */
  async lockQuota(transaction: Transaction, ownerId: string): Promise<void> {
    const lockName = `quota:${ownerId}`;
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  }

  /** Returns the size of the owner's files and synced records that count toward the quota. */
  async getUsedBytes(ownerId: string, executor: QueryExecutor = this.database): Promise<number> {
    const recordBytes = executor
      .select({ usedBytes: syncAccounts.usedBytes })
      .from(syncAccounts)
      .where(eq(syncAccounts.ownerId, ownerId));
    const usedBytes = sql`coalesce(sum(${files.sizeBytes}), 0) + coalesce(${recordBytes}, 0)`;
    const [row] = await executor
      .select({ usedBytes: usedBytes.mapWith(Number) })
      .from(files)
      .where(and(eq(files.ownerId, ownerId), eq(files.countsTowardQuota, true)));
    return row!.usedBytes;
  }

  /** Resolves to undefined when the key exists. */
  async insertUpload(
    transaction: Transaction,
    values: Pick<FileRow, 'key' | 'kind' | 'ownerId' | 'sizeBytes' | 'countsTowardQuota'>,
    expiryDays: number,
  ): Promise<FileRow | undefined> {
    const [file] = await transaction
      .insert(files)
      .values({ ...values, receivedBytes: 0, expiresAt: getTimeAfter(expiryDays) })
      .onConflictDoNothing()
      .returning();
    return file;
  }

  async setProgress(
    transaction: Transaction,
    key: string,
    receivedBytes: number | null,
    expiryDays: number,
  ): Promise<void> {
    await transaction
      .update(files)
      .set({ receivedBytes, expiresAt: getTimeAfter(expiryDays) })
      .where(eq(files.key, key));
  }

  async setMetadata(key: string, metadata: FileMetadata): Promise<void> {
    await this.database
      .update(files)
      .set(metadata)
      .where(and(eq(files.key, key), isNull(files.mimeType)));
  }

  async insertText(fileKey: string, text: FileText): Promise<void> {
    await this.database
      .insert(fileTexts)
      .values({ fileKey, ...text })
      .onConflictDoNothing();
  }

  async findText(fileKey: string): Promise<FileText | undefined> {
    const [text] = await this.database
      .select({ language: fileTexts.language, pages: fileTexts.pages })
      .from(fileTexts)
      .where(eq(fileTexts.fileKey, fileKey));
    return text;
  }

  async retainFile(
    transaction: Transaction,
    key: string,
    durationSec: number | null,
  ): Promise<void> {
    await transaction
      .update(files)
      .set({ countsTowardQuota: true, expiresAt: null, durationSec })
      .where(eq(files.key, key));
  }

  async releaseFile(transaction: Transaction, key: string): Promise<void> {
    await transaction
      .update(files)
      .set({ countsTowardQuota: false, expiresAt: sql`now()` })
      .where(eq(files.key, key));
  }

  /** Releases the quota of a file that no library item uses, and sets its next expiry. */
  async releaseUnused(key: string, expiryDays: number): Promise<void> {
    await this.database
      .update(files)
      .set({ countsTowardQuota: false, expiresAt: getTimeAfter(expiryDays) })
      .where(and(eq(files.key, key), canExpire));
  }

  async findExpiredKeys(): Promise<string[]> {
    const rows = await this.database.select({ key: files.key }).from(files).where(isExpired);
    return rows.map((row) => row.key);
  }

  /** Resolves to whether the row was deleted. Rejects when a foreign key refers to it. */
  async deleteIfExpired(transaction: Transaction, key: string): Promise<boolean> {
    const { rowCount } = await transaction.delete(files).where(and(eq(files.key, key), isExpired));
    return rowCount === 1;
  }
}
