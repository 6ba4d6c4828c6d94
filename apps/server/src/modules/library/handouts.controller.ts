import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { CreateHandoutRequest, RenameItemRequest } from './dto/library-requests.dto.js';
import { Handout, toHandout } from './dto/library.dto.js';
import { type ItemScope, LibraryItemsService } from './library-items.service.js';

function getScope(user: AuthenticatedUser): ItemScope {
  return { ownerId: user.id, kinds: ['handout'] };
}

@Controller('handouts')
export class HandoutsController {
  constructor(private readonly items: LibraryItemsService) {}

  @Post()
  @ApiCreatedResponse({ type: Handout })
  @ApiErrors({
    409: ['id_conflict'],
    413: ['quota_exceeded'],
    422: [
      'file_missing',
      'file_unreadable',
      'pdf_password_protected',
      'file_too_large',
      'validation_failed',
    ],
  })
  async createHandout(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: CreateHandoutRequest,
  ): Promise<Handout> {
    return toHandout(await this.items.createItem(getScope(user), request));
  }

  @Patch(':id')
  @ApiOkResponse({ type: Handout })
  @ApiErrors({ 404: ['not_found'] })
  async renameHandout(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() request: RenameItemRequest,
  ): Promise<Handout> {
    return toHandout(await this.items.renameItem(getScope(user), id, request.title));
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors({ 404: ['not_found'] })
  deleteHandout(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<void> {
    return this.items.deleteItem(getScope(user), id);
  }
}
