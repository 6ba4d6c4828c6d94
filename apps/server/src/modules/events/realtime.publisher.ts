import { Injectable, Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import { unwrapQueryError } from '../../database/database-errors.js';
import { Database } from '../../database/database.js';
import { EVENT_CHANNEL, type EventNotification, type RealtimeEvents } from './realtime-events.js';

// A NOTIFY payload must stay under 8,000 bytes, and each user ID takes 39.
const USERS_PER_NOTIFICATION = 150;

@Injectable()
export class RealtimePublisher {
  private readonly logger = new Logger(RealtimePublisher.name);
  private readonly notifyQuery;

  constructor(database: Database) {
    this.notifyQuery = database
      .select({ result: sql`pg_notify(${EVENT_CHANNEL}, payload)` })
      .from(sql`unnest(${sql.placeholder('payloads')}::text[]) payload`)
      .prepare('notify_instances');
  }

  /**
   * Sends an event to the users' sockets on every instance. Call it after commit: NOTIFY inside a
   * transaction serializes commits. A failure is only logged, because the write has succeeded.
   */
  async publishEvent<Event extends keyof RealtimeEvents>(
    recipientIds: string[],
    event: Event,
    data: RealtimeEvents[Event],
  ): Promise<void> {
    const payloads = chunk(uniq(recipientIds), USERS_PER_NOTIFICATION).map((userIds) =>
      JSON.stringify({ userIds, frame: { event, data } } satisfies EventNotification),
    );
    await this.notifyQuery
      .execute({ payloads })
      .catch((error) => this.logger.error(unwrapQueryError(error)));
  }
}
