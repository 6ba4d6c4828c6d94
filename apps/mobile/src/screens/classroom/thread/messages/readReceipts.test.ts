import { createMessage, createThread, getInstant } from '../../../../../test/classroomFixtures';
import { getReadReceipts } from './readReceipts';

function createCursor(studentId: string, joinedSecond: number, readSecond: number) {
  return { studentId, joinedAt: getInstant(joinedSecond), readAt: getInstant(readSecond) };
}

describe('getReadReceipts', () => {
  const message = createMessage({ sentAt: getInstant(5) });

  it('counts the students whose cursor has reached the message', () => {
    const readCursors = [createCursor('reader', 0, 5), createCursor('behind', 0, 4)];

    expect(getReadReceipts(message, createThread({ readCursors }))).toEqual({
      recipientIds: ['reader', 'behind'],
      readerIds: ['reader'],
    });
  });

  it('leaves out a student who joined after the message', () => {
    const thread = createThread({ readCursors: [createCursor('newcomer', 6, 9)] });

    expect(getReadReceipts(message, thread)).toEqual({ recipientIds: [], readerIds: [] });
  });
});
