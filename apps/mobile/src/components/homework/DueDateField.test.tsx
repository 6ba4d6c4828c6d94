import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/utils/common/calendarDates';
import { formatDate } from '@/utils/common/dateFormats';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { DueDateField } from './DueDateField';

it.each([
  ['yesterday as past', -1, ', in the past'],
  ['today as not past', 0, ', today'],
])('labels %s in the calendar', async (_description, dayOffset, expectedSuffix) => {
  installFakeServer();
  const date = addDays(getToday(), dayOffset);
  renderWithAccount(await createTestAccount(), <DueDateField value={date} onChange={jest.fn()} />);

  fireEvent.press(await screen.findByRole('button', { name: /^Due date/ }));

  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
    formatDate(date, 'fullDate') + expectedSuffix,
  );
});
