import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { Library } from './dto/library.dto.js';
import { LibraryService } from './library.service.js';

@Controller('library')
export class LibraryController {
  constructor(private readonly library: LibraryService) {}

  @Get()
  @ApiOkResponse({ type: Library })
  getLibrary(@CurrentUser() user: AuthenticatedUser): Promise<Library> {
    return this.library.getLibrary(user.id);
  }
}
