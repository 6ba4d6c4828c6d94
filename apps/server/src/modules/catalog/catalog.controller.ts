import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { BooksService } from './books.service.js';
import { BookLicence, RedeemCodeRequest } from './dto/book-licence.dto.js';
import { BookText } from './dto/book-text.dto.js';
import { CatalogBook } from './dto/catalog-book.dto.js';
import { LicencesService } from './licences.service.js';

@Controller()
export class CatalogController {
  constructor(
    private readonly books: BooksService,
    private readonly licences: LicencesService,
  ) {}

  @Post('codes/redeem')
  @ApiCreatedResponse({ type: BookLicence })
  @ApiErrors({
    409: ['code_already_used', 'book_already_owned'],
    422: ['invalid_code', 'validation_failed'],
    429: ['rate_limited'],
  })
  redeemCode(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: RedeemCodeRequest,
  ): Promise<BookLicence> {
    return this.licences.redeemCode(user.id, request);
  }

  @Get('books/:id')
  @ApiOkResponse({ type: CatalogBook })
  @ApiErrors({ 404: ['not_found'] })
  getBook(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<CatalogBook> {
    return this.books.getBook(user.id, id);
  }

  @Get('books/:id/text')
  @ApiOkResponse({ type: BookText })
  @ApiErrors({ 404: ['not_found'] })
  getBookText(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<BookText> {
    return this.books.getBookText(user.id, id);
  }
}
