import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { getEndOfDay, getStartOfDay } from '../../../common/calendar-dates.js';
import type { Message } from '../messages/dto/message.dto.js';
import { defineMessageQuery } from '../messages/message-query.sql.js';
import { NO_DELIVERY_DEADLINE } from '../../access/audience.sql.js';
import type { AgendaQuery } from './dto/agenda.dto.js';

const selectAgendaMessages = defineMessageQuery<
  [
    startDate: string,
    endDate: string,
    startsAt: Date,
    endsAt: Date,
    classId: string | null,
    groupId: string | null,
  ]
>('select_agenda_messages', {
  source: `(
    select messages.* from homework join messages on messages.id = homework.message_id
    where homework.thread_id = thread.id and due_date between $2 and $3
    union all
    select * from messages
    where thread_id = thread.id and sent_at >= $4 and sent_at < $5
      and (deliverable_until is null or deliverable_until = ${NO_DELIVERY_DEADLINE})
  )`,
  perThread: `kind = 'message' and not removed`,
  final: `
    where ($6::uuid is null or thread.class_id = $6) and ($7::uuid is null or thread.audience_id = $7)
    order by message.sent_at, message.id`,
});

@Injectable()
export class AgendaRepository {
  constructor(private readonly pool: Pool) {}

  /** Homework due in the range and other messages sent in it, ordered by sentAt. */
  findMessages(viewerId: string, query: AgendaQuery): Promise<Message[]> {
    const { startDate, endDate, timeZone, classId, groupId } = query;
    return selectAgendaMessages(
      this.pool,
      viewerId,
      startDate,
      endDate,
      getStartOfDay(startDate, timeZone),
      getEndOfDay(endDate, timeZone),
      classId ?? null,
      groupId ?? null,
    );
  }
}
