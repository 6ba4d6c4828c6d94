import { Injectable } from '@nestjs/common';
import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import { LIMITS } from '../../common/limits.js';
import { Database, type Transaction } from '../../database/database.js';
import { knownDevices, profiles } from '../../database/schema/auth.schema.js';
import { hashSecret } from './hash-secret.js';

@Injectable()
export class KnownDevicesRepository {
  constructor(private readonly database: Database) {}

  async hasDevice(email: string, deviceKey: string): Promise<boolean> {
    const rows = await this.database
      .select({ profileId: knownDevices.profileId })
      .from(knownDevices)
      .innerJoin(profiles, eq(profiles.id, knownDevices.profileId))
      .where(and(eq(profiles.email, email), eq(knownDevices.keyHash, hashSecret(deviceKey))));
    return rows.length > 0;
  }

  /** Keeps only the latest devices, because each one adds to the account's password attempts. */
  async upsertDevice(
    transaction: Transaction,
    profileId: string,
    deviceKey: string,
  ): Promise<void> {
    const { keyHash, signedInAt } = knownDevices;
    const isOwnDevice = eq(knownDevices.profileId, profileId);
    await transaction
      .insert(knownDevices)
      .values({ profileId, keyHash: hashSecret(deviceKey) })
      .onConflictDoUpdate({
        target: [knownDevices.profileId, keyHash],
        set: { signedInAt: sql`now()` },
      });
    const latestHashes = transaction
      .select({ keyHash })
      .from(knownDevices)
      .where(isOwnDevice)
      .orderBy(desc(signedInAt))
      .limit(LIMITS.accountMaxKnownDevices);
    await transaction
      .delete(knownDevices)
      .where(and(isOwnDevice, notInArray(keyHash, latestHashes)));
  }
}
