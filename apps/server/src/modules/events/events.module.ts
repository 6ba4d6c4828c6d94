import { Module } from '@nestjs/common';
import { EventNotifier } from './event-notifier.js';
import { RealtimePublisher } from './realtime.publisher.js';
import { RecipientsRepository } from './recipients.repository.js';

@Module({
  providers: [EventNotifier, RealtimePublisher, RecipientsRepository],
  exports: [EventNotifier],
})
export class EventsModule {}
