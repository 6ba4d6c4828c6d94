import { Injectable } from '@nestjs/common';
import { and, between, eq, gte, isNull, lt, not, or, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { getEndOfDay, getStartOfDay } from '../../../common/calendar-dates.js';
import { Database } from '../../../database/database.js';
import { toLiteral } from '../../../database/fragments.sql.js';
import { homework } from '../../../database/schema/homework.schema.js';
import type { Message } from '../messages/dto/message.dto.js';
import {
  selectHomeworkMessageRows,
  selectMessageRows,
  selectVisibleMessages,
} from '../messages/message-query.sql.js';
import { prepareMessageQuery } from '../messages/message-reader.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { NO_DELIVERY_DEADLINE } from '../../access/audience.sql.js';
import { selectViewer } from '../../access/thread-access.sql.js';
import type { AgendaQuery } from './dto/agenda.dto.js';

function matchOptionalId(column: SQLWrapper, placeholderName: string) {
  const id = sql`${sql.placeholder(placeholderName)}::uuid`;
  return or(isNull(id), eq(column, id));
}

function selectAgendaMessages(database: Database) {
  const viewer = selectViewer(sql.placeholder('viewerId'));
  const message = unionAll(
    selectHomeworkMessageRows(database).where(
      and(
        eq(homework.threadId, viewer.threadId),
        between(homework.dueDate, sql.placeholder('startDate'), sql.placeholder('endDate')),
      ),
    ),
    selectMessageRows(database).where(
      and(
        eq(messages.threadId, viewer.threadId),
        gte(messages.sentAt, sql.placeholder('startsAt')),
        lt(messages.sentAt, sql.placeholder('endsAt')),
        or(isNull(messages.deliverableUntil), eq(messages.deliverableUntil, NO_DELIVERY_DEADLINE)),
      ),
    ),
  ).as('message');
  return selectVisibleMessages(database, viewer, message)
    .query.where(
      and(
        eq(message.kind, toLiteral('message')),
        not(message.removed),
        matchOptionalId(viewer.classId, 'classId'),
        matchOptionalId(viewer.audienceId, 'groupId'),
      ),
    )
    .orderBy(message.sentAt, message.id);
}

@Injectable()
export class AgendaRepository {
  private readonly selectMessages;

  constructor(pool: Pool, database: Database) {
    this.selectMessages = prepareMessageQuery(
      pool,
      'select_agenda_messages',
      selectAgendaMessages(database),
    );
  }

  /** Homework due in the range and other messages sent in it, ordered by sentAt. */
  findMessages(viewerId: string, query: AgendaQuery): Promise<Message[]> {
    const { startDate, endDate, timeZone, classId, groupId } = query;
    return this.selectMessages(viewerId, {
      startDate,
      endDate,
      startsAt: getStartOfDay(startDate, timeZone),
      endsAt: getEndOfDay(endDate, timeZone),
      classId,
      groupId,
    });
  }
}
