import { Injectable, Logger } from '@nestjs/common';
import { chunk, uniq } from 'es-toolkit';
import { Pool } from 'pg';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { EVENT_CHANNEL, type EventNotification, type RealtimeEvents } from './realtime-events.js';

// A NOTIFY payload must stay under 8,000 bytes, and each user ID takes 39.
const USERS_PER_NOTIFICATION = 150;

const notifyInstances = definePreparedQuery<object, [payloads: string[]]>(
  'notify_instances',
  `select pg_notify('${EVENT_CHANNEL}', payload) from unnest($1::text[]) payload`,
);

@Injectable()
export class RealtimePublisher {
  private readonly logger = new Logger(RealtimePublisher.name);

  constructor(private readonly pool: Pool) {}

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
    await notifyInstances(this.pool, payloads).catch((error) => this.logger.error(error));
  }
}
