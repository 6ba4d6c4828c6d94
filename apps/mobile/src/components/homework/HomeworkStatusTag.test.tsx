import { screen } from '@testing-library/react-native';

import * as submissionQueries from '@/services/homework/submissions/submissionQueries';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { HomeworkStatusTag } from './HomeworkStatusTag';

it.each([
  ['Sending', true],
  ['Waiting for connection', false],
])('tags a queued submission "%s" when isOnline is %s', async (expectedLabel, isOnline) => {
  installFakeClassroomServer().isOnline = isOnline;
  jest.spyOn(submissionQueries, 'findSubmissionStatus').mockResolvedValue('pending');
  const account = await createTestAccount();

  renderWithAccount(account, <HomeworkStatusTag homeworkId="homework-1" status="done" />);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
