import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../../common/decorators/uuid-param.decorator.js';
import { CreateGroupRequest, UpdateGroupRequest } from './dto/group-requests.dto.js';
import { Group } from './dto/group.dto.js';
import { GroupsService } from './groups.service.js';

@Controller('groups')
@RequireRole('teacher')
@ApiErrors({ 404: ['not_found'], 409: ['class_archived'] })
export class GroupsController {
  constructor(private readonly groups: GroupsService) {}

  @Post()
  @ApiCreatedResponse({ type: Group })
  @ApiErrors({
    409: ['class_archived', 'too_many_groups', 'id_conflict'],
    422: ['validation_failed', 'student_not_in_class'],
  })
  createGroup(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: CreateGroupRequest,
  ): Promise<Group> {
    return this.groups.createGroup(user.id, request);
  }

  @Patch(':id')
  @ApiOkResponse({ type: Group })
  @ApiErrors({ 422: ['validation_failed', 'student_not_in_class'] })
  updateGroup(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') groupId: string,
    @Body() request: UpdateGroupRequest,
  ): Promise<Group> {
    return this.groups.updateGroup(user.id, groupId, request);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse({ description: "The group's thread stays, archived." })
  deleteGroup(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') groupId: string,
  ): Promise<void> {
    return this.groups.deleteGroup(user.id, groupId);
  }
}
