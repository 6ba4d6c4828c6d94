import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { CreateMediaItemRequest, RenameItemRequest } from './dto/library-requests.dto.js';
import { MEDIA_KINDS, MediaItem, toMediaItem } from './dto/library.dto.js';
import { type ItemScope, LibraryItemsService } from './library-items.service.js';

function getScope(user: AuthenticatedUser): ItemScope {
  return { ownerId: user.id, kinds: [...MEDIA_KINDS] };
}

@Controller('media')
export class MediaController {
  constructor(private readonly items: LibraryItemsService) {}

  @Post()
  @ApiCreatedResponse({ type: MediaItem })
  @ApiErrors({
    409: ['id_conflict'],
    413: ['quota_exceeded'],
    422: ['file_missing', 'file_unreadable', 'media_unplayable', 'validation_failed'],
  })
  async createMediaItem(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: CreateMediaItemRequest,
  ): Promise<MediaItem> {
    return toMediaItem(await this.items.createItem(getScope(user), request));
  }

  @Patch(':id')
  @ApiOkResponse({ type: MediaItem })
  @ApiErrors({ 404: ['not_found'] })
  async renameMediaItem(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() request: RenameItemRequest,
  ): Promise<MediaItem> {
    return toMediaItem(await this.items.renameItem(getScope(user), id, request.title));
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors({ 404: ['not_found'] })
  deleteMediaItem(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<void> {
    return this.items.deleteItem(getScope(user), id);
  }
}
