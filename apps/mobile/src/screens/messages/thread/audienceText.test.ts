import { createThread } from '@test/classroomFixtures';

import { describeRecipients } from './audienceText';

it('tells the teacher that a message to an empty group reaches no students', () => {
  const thread = createThread({ audienceType: 'group', title: 'Explorers', readCursors: [] });

  expect(describeRecipients(thread, 'teacher')).toBe('No students');
});
