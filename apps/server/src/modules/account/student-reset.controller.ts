import { Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { SignInCode } from '../auth/dto/sign-in-code.dto.js';
import { StudentResetService } from './student-reset.service.js';

@Controller('classes/:id/students/:studentId')
export class StudentResetController {
  constructor(private readonly studentResets: StudentResetService) {}

  @RequireRole('teacher')
  @Post('reset-code')
  @ApiCreatedResponse({ type: SignInCode })
  @ApiErrors({ 403: ['forbidden'], 404: ['not_found'], 409: ['class_archived'] })
  issueResetCode(
    @CurrentUser() teacher: AuthenticatedUser,
    @UuidParam('id') classId: string,
    @UuidParam('studentId') studentId: string,
  ): Promise<SignInCode> {
    return this.studentResets.issueCode(teacher.id, classId, studentId);
  }
}
