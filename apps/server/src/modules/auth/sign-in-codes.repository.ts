import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { generateCode } from '../../common/generate-code.js';
import { LIMITS } from '../../common/limits.js';
import { Database, type QueryExecutor, type Transaction } from '../../database/database.js';
import { type CodeChannel, profiles, signInCodes } from '../../database/schema/auth.schema.js';
import type { SignInCode } from './dto/sign-in-code.dto.js';
import { formatCode } from './format-code.js';
import { hashSecret } from './hash-secret.js';

const CODE_KINDS = {
  email: { channel: 'email', expiryMin: LIMITS.emailedCodeExpiryMin },
  reset: { channel: 'school', expiryMin: LIMITS.resetCodeExpiryHours * 60 },
  roster: { channel: 'school', expiryMin: LIMITS.rosterCodeExpiryDays * 24 * 60 },
} satisfies Record<string, { channel: CodeChannel; expiryMin: number }>;

const isUnexpired = gt(signInCodes.expiresAt, sql`now()`);

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  async issueCode(
    profileId: string,
    kind: keyof typeof CODE_KINDS,
    executor: QueryExecutor = this.database,
  ): Promise<SignInCode> {
    const [code] = await this.issueCodes([profileId], kind, executor);
    return code!;
  }

  /** Replaces each account's earlier code of the same channel. Only the hashes are stored. */
  async issueCodes(
    profileIds: string[],
    kind: keyof typeof CODE_KINDS,
    executor: QueryExecutor,
  ): Promise<SignInCode[]> {
    const { channel, expiryMin } = CODE_KINDS[kind];
    const codes = profileIds.map(() => generateCode(LIMITS.signInCodeLength));
    const rows = await executor
      .insert(signInCodes)
      .select(
        sql`select profile_id, ${channel}, code_hash, now() + make_interval(mins => ${expiryMin})
          from unnest(${sql.param(profileIds)}::uuid[], ${sql.param(codes.map(hashSecret))}::text[])
            as code (profile_id, code_hash)`,
      )
      .onConflictDoUpdate({
        target: [signInCodes.profileId, signInCodes.channel],
        set: { codeHash: sql`excluded.code_hash`, expiresAt: sql`excluded.expires_at` },
      })
      .returning({ expiresAt: signInCodes.expiresAt });
    return codes.map((code) => ({ code: formatCode(code), expiresAt: rows[0]!.expiresAt }));
  }

  /** Deletes a matching, unexpired code and returns its profile ID. `code` is normalized. */
  async consumeCode(
    transaction: Transaction,
    email: string,
    code: string,
  ): Promise<string | undefined> {
    const profileIds = transaction
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.email, email));
    const [row] = await transaction
      .delete(signInCodes)
      .where(
        and(
          eq(signInCodes.codeHash, hashSecret(code)),
          inArray(signInCodes.profileId, profileIds),
          isUnexpired,
        ),
      )
      .returning({ profileId: signInCodes.profileId });
    return row?.profileId;
  }

  async findSchoolCodeHolderIds(transaction: Transaction): Promise<Set<string>> {
    const rows = await transaction
      .select({ profileId: signInCodes.profileId })
      .from(signInCodes)
      .where(and(eq(signInCodes.channel, 'school'), isUnexpired));
    return new Set(rows.map((row) => row.profileId));
  }

  async deleteByProfile(transaction: Transaction, profileId: string): Promise<void> {
    await transaction.delete(signInCodes).where(eq(signInCodes.profileId, profileId));
  }
}
