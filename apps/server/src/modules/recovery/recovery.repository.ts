import { Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { selectValue } from '../../database/fragments.sql.js';
import { selectAttachments } from '../classroom/messages/attachment-query.sql.js';
import { profiles } from '../../database/schema/auth.schema.js';
import { attachments, messages } from '../../database/schema/messages.schema.js';
import { canSeeContent, isInAudience, wasInAudience } from '../access/audience.sql.js';
import { selectViewer } from '../access/thread-access.sql.js';
import { selectDisplayName } from '../classroom/threads/thread-summary.sql.js';
import type { MessageLookup, MessageLookupRequest } from './dto/recovery.dto.js';

function selectLookups(database: Database) {
  const viewer = selectViewer(sql.placeholder('userId'));
  const attachmentIds = sql`${sql.placeholder('attachmentIds')}::uuid[]`;
  const isRequested = eq(attachments.id, sql`any(${attachmentIds})`);
  const messageIds = sql`(select unnest(${sql.placeholder('messageIds')}::uuid[])
    union ${selectValue(attachments.messageId, attachments, isRequested)})`;
  return database
    .select({
      id: messages.id,
      senderName: selectDisplayName(messages.senderId),
      isFromTeacher: sql<boolean>`${selectValue(profiles.role, profiles, eq(profiles.id, messages.senderId))} = 'teacher'`,
      access: sql<MessageLookup['access']>`case
        when not ${canSeeContent(viewer, messages)} then 'removed'
        when ${isInAudience(viewer, messages)} then 'current' else 'closed' end`,
      attachments: sql<MessageLookup['attachments']>`coalesce(
        ${selectAttachments(viewer, messages, attachmentIds)}, '[]')`,
    })
    .from(messages)
    .innerJoin(viewer, wasInAudience(viewer, messages))
    .where(inArray(messages.id, messageIds));
}

@Injectable()
export class RecoveryRepository {
  private readonly lookupsQuery;

  constructor(database: Database) {
    this.lookupsQuery = selectLookups(database).prepare('select_message_lookups');
  }

  findLookups(userId: string, request: MessageLookupRequest): Promise<MessageLookup[]> {
    return this.lookupsQuery.execute({ ...request, userId });
  }
}
