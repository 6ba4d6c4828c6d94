interface MessageEventData {
  classId: string;
  threadId: string;
  messageId: string;
}

/** Events carry IDs only. Clients fetch the content through the routes that check access. */
export interface RealtimeEvents {
  'message.new': MessageEventData;
  'message.updated': MessageEventData;
  'message.read': { classId: string; threadId: string; userId: string };
  'homework.done': MessageEventData & { userId: string };
  'thread.updated': { classId: string; threadId: string };
  'group.updated': { classId: string; groupId: string };
  'class.updated': { classId: string };
  'library.updated': Record<string, never>;
  'profile.updated': Record<string, never>;
}

export const EVENT_CHANNEL = 'realtime_event';

/** The payload of a notification on EVENT_CHANNEL. */
export interface EventNotification {
  userIds: string[];
  frame: { event: keyof RealtimeEvents; data: RealtimeEvents[keyof RealtimeEvents] };
}
