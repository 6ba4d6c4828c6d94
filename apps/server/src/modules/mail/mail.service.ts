import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { ServerConfig } from '../../config/server-config.js';

@Injectable()
export class MailService {
  private readonly transport;

  constructor({ mail }: ServerConfig) {
    this.transport = mail && createTransport(mail.smtpUrl, { from: mail.from });
  }

  get isConfigured(): boolean {
    return this.transport !== undefined;
  }

  async sendText(address: string, subject: string, text: string): Promise<void> {
    if (!this.transport) throw new Error('SMTP_URL is not set');
    // As a string, the recipient would be parsed as a list of addresses.
    await this.transport.sendMail({ to: { name: '', address }, subject, text });
  }
}
