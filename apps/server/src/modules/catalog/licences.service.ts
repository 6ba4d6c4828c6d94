import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';
import { Database, type Transaction } from '../../database/database.js';
import { defineAttemptLimit } from '../attempts/attempt-limit.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { EventNotifier } from '../events/event-notifier.js';
import { type BookLicence, type RedeemCodeRequest, toBookLicence } from './dto/book-licence.dto.js';
import { LicencesRepository } from './licences.repository.js';

const REDEEM_LIMIT = defineAttemptLimit('redeem', LIMITS.redeemMaxAttempts);

@Injectable()
export class LicencesService {
  constructor(
    private readonly database: Database,
    private readonly licences: LicencesRepository,
    private readonly attempts: AttemptsService,
    private readonly notifier: EventNotifier,
  ) {}

  async getLicences(ownerId: string): Promise<BookLicence[]> {
    return (await this.licences.findByOwner(ownerId)).map(toBookLicence);
  }

  async redeemCode(ownerId: string, request: RedeemCodeRequest): Promise<BookLicence> {
    const licence = await this.attempts.limitGuesses(REDEEM_LIMIT, ownerId, 'invalid_code', () =>
      this.database.transaction((transaction) => this.exchangeCode(transaction, ownerId, request)),
    );
    await this.notifier.notifyNewLicences([{ ownerId }]);
    return licence;
  }

  private async exchangeCode(
    transaction: Transaction,
    ownerId: string,
    { code, requestId }: RedeemCodeRequest,
  ): Promise<BookLicence> {
    const bookCode = await this.licences.lockCode(transaction, code);
    if (!bookCode) {
      throw new ApiException('invalid_code');
    }
    const { book, redeemedBy, redeemRequestId } = bookCode;
    if (redeemedBy) {
      const isRetry = redeemedBy === ownerId && redeemRequestId === requestId;
      const licence = isRetry && (await this.licences.findLicence(transaction, ownerId, book.id));
      if (!licence) throw new ApiException('code_already_used');
      return toBookLicence({ licence, book });
    }

    const licence = await this.licences.insertLicence(transaction, ownerId, book.id);
    if (!licence) {
      throw new ApiException('book_already_owned', { details: { catalogBookId: book.id } });
    }
    await this.licences.markCodeRedeemed(transaction, code, ownerId, requestId);
    return toBookLicence({ licence, book });
  }
}
