import { Body, Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../../common/decorators/uuid-param.decorator.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { ClassesService } from './classes.service.js';
import {
  CreateClassRequest,
  JoinClassRequest,
  UpdateClassRequest,
  UpdateMembershipRequest,
} from './dto/class-requests.dto.js';
import { ClassRoom } from './dto/class-room.dto.js';
import { MembershipsService } from './memberships.service.js';

@Controller('classes')
export class ClassesController {
  constructor(
    private readonly classes: ClassesService,
    private readonly memberships: MembershipsService,
  ) {}

  @Get()
  @ApiOkResponse({ type: [ClassRoom] })
  listClasses(@CurrentUser() user: AuthenticatedUser): Promise<ClassRoom[]> {
    return this.classes.listClasses(user);
  }

  @Post()
  @RequireRole('teacher')
  @ApiCreatedResponse({ type: ClassRoom })
  @ApiErrors({ 409: ['id_conflict', 'class_archived'] })
  createClass(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: CreateClassRequest,
  ): Promise<ClassRoom> {
    return this.classes.createClass(user, request);
  }

  @Post('join')
  @HttpCode(200)
  @RequireRole('student')
  @ApiOkResponse({ type: ClassRoom })
  @ApiErrors({
    403: ['joining_closed', 'removed_from_class'],
    409: ['class_full'],
    422: ['validation_failed', 'join_code_invalid'],
    429: ['rate_limited'],
  })
  async joinClass(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: JoinClassRequest,
  ): Promise<ClassRoom> {
    const classId = await this.memberships.joinClass(user.id, request.joinCode);
    return this.classes.getClass(user, classId);
  }

  @Get(':id')
  @ApiOkResponse({ type: ClassRoom })
  @ApiErrors({ 404: ['not_found'] })
  getClass(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') classId: string,
  ): Promise<ClassRoom> {
    return this.classes.getClass(user, classId);
  }

  @Patch(':id')
  @RequireRole('teacher')
  @ApiOkResponse({ type: ClassRoom })
  @ApiErrors({ 404: ['not_found'], 409: ['class_archived'] })
  updateClass(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') classId: string,
    @Body() request: UpdateClassRequest,
  ): Promise<ClassRoom> {
    return this.classes.updateClass(user, classId, request);
  }

  @Post(':id/join-code')
  @HttpCode(200)
  @RequireRole('teacher')
  @ApiOkResponse({ type: ClassRoom })
  @ApiErrors({ 404: ['not_found'], 409: ['class_archived'] })
  resetJoinCode(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') classId: string,
  ): Promise<ClassRoom> {
    return this.classes.resetJoinCode(user, classId);
  }

  @Patch(':id/students/:studentId')
  @RequireRole('teacher')
  @ApiOkResponse({ type: ClassRoom })
  @ApiErrors({ 404: ['not_found'], 409: ['class_archived'] })
  async updateMembership(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') classId: string,
    @UuidParam('studentId') studentId: string,
    @Body() request: UpdateMembershipRequest,
  ): Promise<ClassRoom> {
    await this.memberships.setMuted(user.id, classId, studentId, request.isMuted);
    return this.classes.getClass(user, classId);
  }

  @Delete(':id/students/:studentId')
  @HttpCode(204)
  @ApiNoContentResponse({ description: 'The teacher removed the student, or the student left.' })
  @ApiErrors({ 403: ['forbidden'], 404: ['not_found'], 409: ['class_archived'] })
  endMembership(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') classId: string,
    @UuidParam('studentId') studentId: string,
  ): Promise<void> {
    if (user.role === 'teacher') return this.memberships.removeStudent(user.id, classId, studentId);
    if (user.id !== studentId) throw new ApiException('removal_forbidden');
    return this.memberships.leaveClass(studentId, classId);
  }

  @Delete(':id/removed-students/:studentId')
  @HttpCode(204)
  @RequireRole('teacher')
  @ApiNoContentResponse({ description: 'The student can join again with the code.' })
  @ApiErrors({ 404: ['not_found'], 409: ['class_archived'] })
  allowRejoin(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') classId: string,
    @UuidParam('studentId') studentId: string,
  ): Promise<void> {
    return this.memberships.allowRejoin(user.id, classId, studentId);
  }
}
