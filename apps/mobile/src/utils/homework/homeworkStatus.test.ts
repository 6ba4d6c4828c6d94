import { createHomeworkMessage } from '@test/classroomFixtures';

import { getHomeworkStatus } from './homeworkStatus';

const TODAY = '2027-01-12';

it.each([
  ['overdue', 'past its due date', { dueDate: '2027-01-11' }],
  ['open', 'due today', { dueDate: TODAY }],
  ['done', 'done after its due date', { dueDate: '2027-01-11', doneBy: ['student-1'] }],
  [
    'open',
    'done by one of two students',
    { assignedTo: ['student-1', 'student-2'], doneBy: ['student-1'] },
  ],
  ['open', 'assigned to nobody', { assignedTo: [] }],
])('returns %s for homework that is %s', (expectedStatus, _description, fields) => {
  const { homework } = createHomeworkMessage(fields);

  expect(getHomeworkStatus(homework, { today: TODAY, isArchived: false })).toBe(expectedStatus);
});

it('has nothing overdue in an archived class', () => {
  const { homework } = createHomeworkMessage({ dueDate: '2027-01-11' });

  expect(getHomeworkStatus(homework, { today: TODAY, isArchived: true })).toBe('open');
});
