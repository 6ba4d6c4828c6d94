import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { ServerConfig } from '../../config/server-config.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { getCodeSubject, TEACHER_CODE_LIMIT } from './auth-limits.js';
import { hashSecret } from './hash-secret.js';
import { ProfilesRepository } from './profiles.repository.js';
import { TeacherCodeRepository } from './teacher-code.repository.js';

@Injectable()
export class TeacherCodeService {
  constructor(
    private readonly config: ServerConfig,
    private readonly repository: TeacherCodeRepository,
    private readonly profiles: ProfilesRepository,
    private readonly attempts: AttemptsService,
  ) {}

  async isCodeRequired(): Promise<boolean> {
    if (this.config.teacherSignUpCode) return true;
    if (this.config.isTeacherSignUpOpen) return false;
    return (await this.repository.findCodeHash()) !== undefined || this.profiles.hasRosterProfile();
  }

  /** After a roster import, every code is rejected until the operator has created one. */
  async assertCode(code: string, ipAddress: string): Promise<void> {
    if (!(await this.isCodeRequired())) return;

    const chosenCode = this.config.teacherSignUpCode;
    const expectedHash = chosenCode ? hashSecret(chosenCode) : await this.repository.findCodeHash();
    // A code that the operator chose is not random, so all guesses at it share one counter.
    const subject = chosenCode ? ipAddress : getCodeSubject(ipAddress, code);
    await this.attempts.consumeAttempt(TEACHER_CODE_LIMIT, subject);
    // Comparing hashes keeps the duration from revealing a matching prefix.
    if (hashSecret(code) !== expectedHash) {
      throw new ApiException('teacher_code_invalid');
    }
    await this.attempts.refundAttempt(TEACHER_CODE_LIMIT, subject);
  }
}
