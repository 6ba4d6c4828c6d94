import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database, type QueryExecutor, type Transaction } from '../../database/database.js';
import { sessions } from '../../database/schema/auth.schema.js';
import { syncAccounts, syncDevices } from '../../database/schema/sync.schema.js';

export type SyncAccountRow = typeof syncAccounts.$inferSelect;

@Injectable()
export class SyncAccountsRepository {
  constructor(private readonly database: Database) {}

  /** Creates the row if it is missing, and locks it until the transaction ends. */
  async lockAccount(transaction: Transaction, ownerId: string): Promise<SyncAccountRow> {
    const [account] = await transaction
      .insert(syncAccounts)
      .values({ ownerId })
      .onConflictDoUpdate({
        target: syncAccounts.ownerId,
        set: { version: syncAccounts.version },
      })
      .returning();
    return account!;
  }

  async hasSessions(transaction: Transaction, ownerId: string): Promise<boolean> {
    return (await transaction.$count(sessions, eq(sessions.profileId, ownerId))) > 0;
  }

  async updateAccount(
    transaction: Transaction,
    { ownerId, ...values }: SyncAccountRow,
  ): Promise<void> {
    await transaction.update(syncAccounts).set(values).where(eq(syncAccounts.ownerId, ownerId));
  }

  /** Returns the account's version and the highest one that the device was given. */
  async getVersions(ownerId: string, deviceId: string) {
    const [row] = await this.database
      .select({
        version: syncAccounts.version,
        minApiVersion: syncAccounts.minApiVersion,
        seenVersion: syncDevices.seenVersion,
      })
      .from(syncAccounts)
      .leftJoin(
        syncDevices,
        and(eq(syncDevices.ownerId, ownerId), eq(syncDevices.deviceId, deviceId)),
      )
      .where(eq(syncAccounts.ownerId, ownerId));
    return {
      version: row?.version ?? 0,
      seenVersion: row?.seenVersion ?? 0,
      minApiVersion: row?.minApiVersion,
    };
  }

  async raiseSeenVersion(
    device: typeof syncDevices.$inferInsert,
    executor: QueryExecutor = this.database,
  ): Promise<void> {
    await executor
      .insert(syncDevices)
      .values(device)
      .onConflictDoUpdate({
        target: [syncDevices.ownerId, syncDevices.deviceId],
        set: { seenVersion: sql`greatest(${syncDevices.seenVersion}, excluded.seen_version)` },
      });
  }
}
