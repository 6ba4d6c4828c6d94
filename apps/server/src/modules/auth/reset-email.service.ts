import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { Database } from '../../database/database.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { MailService } from '../mail/mail.service.js';
import { RESET_EMAIL_IP_LIMIT, RESET_EMAIL_LIMIT, RESET_REQUEST_LIMIT } from './auth-limits.js';
import type { ResetEmailRequest } from './dto/auth-requests.dto.js';
import { hashRequest } from './hash-secret.js';
import { ProfilesRepository } from './profiles.repository.js';
import { createResetEmail } from './reset-email-texts.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';

@Injectable()
export class ResetEmailService implements OnModuleDestroy {
  private readonly logger = new Logger(ResetEmailService.name);
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly profiles: ProfilesRepository,
    private readonly codes: SignInCodesRepository,
    private readonly attempts: AttemptsService,
    private readonly mail: MailService,
  ) {}

  /** Resolves before the account is looked up, so no outcome or duration reveals that it exists. */
  async requestEmail(request: ResetEmailRequest, ipAddress: string): Promise<void> {
    if (!this.mail.isConfigured) {
      throw new ApiException('reset_email_disabled');
    }
    if (!(await this.admitRequest(request, ipAddress))) return;

    const delivery = this.deliverCode(request)
      .catch((error) => this.logger.error(error))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  /** Resolves to false for a retry, whose new code would invalidate the one already sent. */
  private admitRequest(
    { email, requestId }: ResetEmailRequest,
    ipAddress: string,
  ): Promise<boolean> {
    const requestHash = hashRequest(requestId, email);
    // A rejection by one limit rolls back the other counters.
    return this.database.transaction(async (transaction) => {
      if (
        requestHash &&
        !(await this.attempts.tryAttempt(RESET_REQUEST_LIMIT, requestHash, { transaction }))
      )
        return false;
      await this.attempts.consumeAttempt(RESET_EMAIL_LIMIT, email, { transaction });
      await this.attempts.consumeAttempt(RESET_EMAIL_IP_LIMIT, ipAddress, { transaction });
      return true;
    });
  }

  private async deliverCode({ email, language }: ResetEmailRequest): Promise<void> {
    const profile = await this.profiles.findByEmail(email);
    if (!profile) return;
    const { code } = await this.codes.issueCode(profile.id, 'email');
    const { subject, text } = createResetEmail(code, language);
    await this.mail.sendText(email, subject, text);
  }
}
