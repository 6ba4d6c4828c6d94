import { Controller, Delete, HttpCode, Put, Query, Req } from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiHeader,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import type { Request } from 'express';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { parseUploadRange } from './content-range.js';
import { UploadProgress, UploadQuery } from './dto/upload.dto.js';
import { FileCleanupService } from './file-cleanup.service.js';
import { UploadsService } from './uploads.service.js';

@Controller('files')
export class UploadsController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly cleanup: FileCleanupService,
  ) {}

  @Put(':key')
  @ApiOperation({ summary: 'Store one chunk of a resumable upload, or ask for its state' })
  @ApiHeader({
    name: 'Content-Range',
    required: true,
    description:
      '`bytes start-end/total` with a chunk of uploadChunkBytes (fewer for the last one), ' +
      'or `bytes */total` with no body.',
  })
  @ApiConsumes('application/octet-stream')
  @ApiBody({ required: false, schema: { type: 'string', format: 'binary' } })
  @ApiOkResponse({ type: UploadProgress })
  @ApiErrors({
    404: ['not_found'],
    409: ['offset_mismatch', 'id_conflict'],
    413: ['file_too_large', 'quota_exceeded', 'daily_upload_limit'],
  })
  uploadFile(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('key') key: string,
    @Query() { kind }: UploadQuery,
    @Req() request: Request,
  ): Promise<UploadProgress> {
    const { totalBytes, chunk } = parseUploadRange(request.headers);
    const upload = { ownerId: user.id, key, kind, sizeBytes: totalBytes };
    return chunk
      ? this.uploads.receiveChunk(upload, chunk, request)
      : this.uploads.getProgress(upload);
  }

  @Delete(':key')
  @HttpCode(204)
  @ApiOperation({ summary: 'Cancel an upload that no library item uses, and release its quota' })
  @ApiNoContentResponse()
  cancelUpload(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('key') key: string,
  ): Promise<void> {
    return this.cleanup.discardUpload(user.id, key);
  }
}
