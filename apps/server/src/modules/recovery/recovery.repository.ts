import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { wasMemberSinceSent } from '../access/attachment-access.sql.js';
import { selectAttachments } from '../classroom/messages/attachment-query.sql.js';
import { canSeeContent, isInAudience } from '../access/audience.sql.js';
import type { MessageLookup, MessageLookupRequest } from './dto/recovery.dto.js';

const selectLookups = definePreparedQuery<
  MessageLookup,
  [userId: string, messageIds: string[], attachmentIds: string[]]
>(
  'select_message_lookups',
  `select message.id,
     (select display_name from profiles where id = message.sender_id) as "senderName",
     case when not ${canSeeContent('member')} then 'removed'
       when ${isInAudience('member')} then 'current' else 'closed' end as access,
     coalesce(${selectAttachments('attachment.id = any($3)')}, '[]') as attachments
   from messages message
   join thread_members member on member.user_id = $1 and ${wasMemberSinceSent('member')}
   where message.id in (
     select unnest($2::uuid[]) union select message_id from attachments where id = any($3::uuid[])
   )`,
);

@Injectable()
export class RecoveryRepository {
  constructor(private readonly pool: Pool) {}

  findLookups(userId: string, request: MessageLookupRequest): Promise<MessageLookup[]> {
    return selectLookups(this.pool, userId, request.messageIds, request.attachmentIds);
  }
}
