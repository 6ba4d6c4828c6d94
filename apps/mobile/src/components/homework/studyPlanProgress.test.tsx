import { screen } from '@testing-library/react-native';

import { createHomeworkMessage, createThread } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { HomeworkContent } from './HomeworkContent';
import { HomeworkRow } from './HomeworkRow';

const DONE_PLAN = createHomeworkMessage({
  isStudyPlan: true,
  steps: ['Read', 'Draw'],
  stepIds: ['read', 'draw'],
  completedStepIds: ['read'],
  doneBy: ['student-1'],
});

beforeEach(() => void installFakeClassroomServer());

it('counts every step of a done study plan in its row', async () => {
  const row = <HomeworkRow message={DONE_PLAN} thread={createThread()} onPress={jest.fn()} />;

  renderWithAccount(await createTestAccount(), row);

  expect(await screen.findByText(/^2 of 2 steps done/)).toBeOnTheScreen();
});

it('checks every step of a done study plan', async () => {
  const content = <HomeworkContent message={DONE_PLAN} isArchived={false} variant="page" />;

  renderWithAccount(await createTestAccount(), content);

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
