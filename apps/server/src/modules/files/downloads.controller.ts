import { applyDecorators, Controller, Get, Req, Res } from '@nestjs/common';
import { ApiHeader, ApiOkResponse, ApiResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { FileStorage } from '../../storage/file-storage.js';
import { AccessService } from '../access/access.service.js';
import { FileText } from './dto/file-text.dto.js';
import { FilesRepository } from './files.repository.js';
import { sendFile } from './send-file.js';

function ApiFileResponse(mimeType: string) {
  const content = { [mimeType]: { schema: { type: 'string', format: 'binary' } } };
  return applyDecorators(
    ApiHeader({ name: 'Range', required: false }),
    ApiResponse({ status: 200, description: 'The whole file', content }),
    ApiResponse({ status: 206, description: 'The requested range', content }),
    ApiErrors({ 404: ['not_found'], 416: ['range_not_satisfiable'] }),
  );
}

@Controller()
export class DownloadsController {
  constructor(
    private readonly access: AccessService,
    private readonly files: FilesRepository,
    private readonly storage: FileStorage,
  ) {}

  @Get('files/:key')
  @ApiFileResponse('*/*')
  async downloadFile(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('key') key: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const file = await this.access.requirePermission(user.id, 'file.read', { key });
    await sendFile(this.storage, file, request, response);
  }

  @Get('files/:key/text')
  @ApiOkResponse({ type: FileText })
  @ApiErrors({ 404: ['not_found'] })
  async getFileText(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('key') key: string,
  ): Promise<FileText> {
    await this.access.requirePermission(user.id, 'file.read', { key });
    const text = await this.files.findText(key);
    if (!text) throw ApiException.createNotFound();
    return text;
  }

  @Get('games/:key.zip')
  @ApiFileResponse('application/zip')
  async downloadGame(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('key') key: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const file = await this.access.requirePermission(user.id, 'file.read', { key });
    if (file.kind !== 'gamePackage') throw ApiException.createNotFound();
    await sendFile(this.storage, file, request, response);
  }
}
