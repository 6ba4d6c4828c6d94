import { Injectable } from '@nestjs/common';
import { generateCode } from '../../common/generate-code.js';
import { LIMITS } from '../../common/limits.js';
import { Database } from '../../database/database.js';
import { teacherCode } from '../../database/schema/auth.schema.js';
import { formatCode } from './format-code.js';
import { hashSecret } from './hash-secret.js';

@Injectable()
export class TeacherCodeRepository {
  constructor(private readonly database: Database) {}

  /** Replaces the earlier code. Only the hash is stored. */
  async issueCode(): Promise<string> {
    const code = generateCode(LIMITS.signInCodeLength);
    const values = { codeHash: hashSecret(code) };
    await this.database
      .insert(teacherCode)
      .values(values)
      .onConflictDoUpdate({ target: teacherCode.id, set: values });
    return formatCode(code);
  }

  async findCodeHash(): Promise<string | undefined> {
    const [row] = await this.database.select().from(teacherCode);
    return row?.codeHash;
  }
}
