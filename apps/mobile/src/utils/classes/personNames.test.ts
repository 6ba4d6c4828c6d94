import { getThreadTitle } from '@/utils/messages/threadText';
import { createClassRoom, createMessage, createThread, getInstant } from '@test/classroomFixtures';

import { getSender, qualifyDuplicateNames, qualifyThreadTitle } from './personNames';

function createClassWith(...students: [displayName: string, email?: string][]) {
  return qualifyDuplicateNames(
    createClassRoom({
      students: students.map(([displayName, email], index) => ({
        id: `student-${index}`,
        displayName,
        email,
        joinedAt: getInstant(0),
      })),
    }),
  );
}

function listNames(...students: Parameters<typeof createClassWith>) {
  return createClassWith(...students).students.map(({ displayName }) => displayName);
}

describe('qualifyDuplicateNames', () => {
  it('qualifies only the names that differ by case, accents or spaces', () => {
    expect(
      listNames(
        ['Zoë Li', 'zli@a.example'],
        ['zoe  li', 'zli2@a.example'],
        ['Max', 'max@a.example'],
      ),
    ).toEqual(['Zoë Li (zli)', 'zoe  li (zli2)', 'Max']);
  });

  it('uses the whole email when the local parts are equal', () => {
    expect(listNames(['Max', 'max@a.example'], ['Max', 'max@b.example'])).toEqual([
      'Max (max@a.example)',
      'Max (max@b.example)',
    ]);
  });

  it("qualifies a name that copies a classmate's qualifier", () => {
    expect(listNames(['Max', 'max@a.example'], ['Max (max)', 'tom@a.example'])).toEqual([
      'Max (max)',
      'Max (max) (tom)',
    ]);
  });

  it("leaves the names in a student's copy, which has no emails", () => {
    expect(listNames(['Max'], ['Max'])).toEqual(['Max', 'Max']);
  });
});

it("qualifies the title of the teacher's private thread", () => {
  const classRoom = createClassWith(['Max', 'max@a.example'], ['Max', 'max2@a.example']);
  const thread = createThread({ audienceType: 'student', audienceId: 'student-1', title: 'Max' });

  expect(qualifyThreadTitle(thread, classRoom, 'teacher-1').title).toBe('Max (max2)');
});

it('formats the qualifier of a former namesake at display, and stores no text', () => {
  const thread = createThread({ audienceType: 'student', audienceId: 'former', title: 'Max' });

  const storedThread = qualifyThreadTitle(thread, createClassWith(['Max']), 'teacher-1');

  expect([storedThread.title, getThreadTitle(storedThread)]).toEqual([
    'Max',
    'Max (former student)',
  ]);
});

describe('getSender', () => {
  it('marks a sender who has left and has the name of a current student', () => {
    const message = createMessage({ senderId: 'former', senderName: 'Max' });

    expect(getSender(message, createClassWith(['Max'])).name).toBe('Max (former student)');
  });

  it('recognizes the teacher in the private thread of a class that the student has left', () => {
    const message = createMessage({ audienceType: 'student', audienceId: 'student-0' });

    expect(getSender(message, null).isTeacher).toBe(true);
  });
});
