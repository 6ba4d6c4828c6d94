import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';

import { SEND_HANDLERS } from './sendHandlers';
import { startSendQueue, type SendQueue } from './sendQueue';

export function startAccountSendQueue(context: AccountContext): SendQueue {
  const sendQueue = startSendQueue(context, SEND_HANDLERS);
  subscribeToReconnect(context.connectivity, context.signal, sendQueue.drain);
  subscribeToForeground(context.signal, sendQueue.drain);
  return sendQueue;
}
