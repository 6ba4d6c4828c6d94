import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { Database } from '../../database/database.js';
import { AccessService } from '../access/access.service.js';
import type { SignInCode } from '../auth/dto/sign-in-code.dto.js';
import { SignInCodesRepository } from '../auth/sign-in-codes.repository.js';
import { MembershipsRepository } from '../classroom/classes/memberships.repository.js';

@Injectable()
export class StudentResetService {
  constructor(
    private readonly access: AccessService,
    private readonly database: Database,
    private readonly memberships: MembershipsRepository,
    private readonly codes: SignInCodesRepository,
  ) {}

  /** A code opens the whole account, and any teacher can get a student to enter a join code. */
  issueCode(teacherId: string, classId: string, studentId: string): Promise<SignInCode> {
    return this.database.transaction(async (transaction) => {
      await this.access.requirePermission(teacherId, 'class.update', { transaction, classId });
      const membership = await this.memberships.findMembership(transaction, classId, studentId);
      if (membership?.status !== 'active') {
        throw new ApiException('membership_not_found');
      }
      if (!membership.isFromRoster) {
        throw new ApiException('student_not_from_roster');
      }
      return this.codes.issueCode(studentId, 'reset', transaction);
    });
  }
}
