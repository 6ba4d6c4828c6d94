import { attachmentBackupHandler } from '../attachments/attachmentBackups';
import { threadReadHandler } from '../classroom/threadReads';
import { homeworkProgressHandler } from '../homework/homeworkProgress';
import { deleteItemHandler, saveItemHandler } from '../library/itemSendHandlers';
import { messageHandler } from '../messages/messageHandler';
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
