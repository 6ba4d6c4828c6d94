import { createMessage, createThread, getInstant } from '@test/classroomFixtures';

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

  it.each([
    ['counts', 6, ['rejoined']],
    ['leaves out', 4, []],
  ])('%s a rejoined student who left at second %i', (_, leftSecond, expectedIds) => {
    const earlierMemberships = [{ joinedAt: getInstant(0), leftAt: getInstant(leftSecond) }];
    const readCursors = [{ ...createCursor('rejoined', 8, 9), earlierMemberships }];

    expect(getReadReceipts(message, createThread({ readCursors })).readerIds).toEqual(expectedIds);
  });

  it('leaves out a student who joined after the message', () => {
    const thread = createThread({ readCursors: [createCursor('newcomer', 6, 9)] });

    expect(getReadReceipts(message, thread)).toEqual({ recipientIds: [], readerIds: [] });
  });
});
