import { homeworkProgressHandler } from '@/services/homework/homeworkProgress';
import { deleteItemHandler, saveItemHandler } from '@/services/library/itemSendHandlers';
import { attachmentBackupHandler } from '@/services/messages/attachments/attachmentBackups';
import { threadReadHandler } from '@/services/messages/catchUp/threadReads';
import { messageHandler } from '@/services/messages/messageHandler';

import type { SendHandler } from './sendHandler';

/** Every kind of queued write. */
export const SEND_HANDLERS: SendHandler[] = [
  threadReadHandler,
  messageHandler,
  homeworkProgressHandler,
  saveItemHandler,
  deleteItemHandler,
  attachmentBackupHandler,
];
