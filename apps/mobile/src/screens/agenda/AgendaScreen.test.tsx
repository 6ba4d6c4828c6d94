import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createClassRoom,
  createHomeworkMessage,
  createThread,
} from '../../../test/classroomFixtures';
import { installFakeClassroomServer } from '../../../test/fakeClassroomServer';
import { createTestAccount, createTestSession, renderWithAccount } from '../../../test/testAccount';
import { upsertClass } from '../../database/classRepository';
import { addDays, getToday } from '../../utils/calendarDates';
import { AgendaScreen } from './AgendaScreen';

const today = getToday();

async function renderAgenda(role, state) {
  const server = installFakeClassroomServer();
  Object.assign(server.state, state);
  server.routes['GET /agenda'] = () => ({ items: [] });
  const account = await createTestAccount({ session: createTestSession({ role }) });
  await account.classroomSync.catchUp();
  renderWithAccount(account, <AgendaScreen />);
  return account;
}

async function selectChip(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

describe("a student's Diary", () => {
  it('marks a day in the calendar with the status of its homework', async () => {
    const messages = [
      createHomeworkMessage({ dueDate: today }),
      createHomeworkMessage({ dueDate: today, doneBy: ['student-1'] }),
    ];

    await renderAgenda('student', { messages });

    expect(await screen.findByLabelText(/, today, 1 due, 1 done$/)).toBeOnTheScreen();
  });

  it('counts only unfinished homework from before today as overdue', async () => {
    const yesterday = addDays(today, -1);
    const messages = [
      createHomeworkMessage({ dueDate: yesterday }),
      createHomeworkMessage({ dueDate: yesterday, doneBy: ['student-1'] }),
      createHomeworkMessage({ dueDate: today }),
    ];

    await renderAgenda('student', { messages });

    expect(await screen.findByText('1 task is overdue')).toBeOnTheScreen();
  });
});

describe("a teacher's Agenda", () => {
  const group = { id: 'group-1', classId: 'class-1', name: 'Readers', studentIds: [] };
  const groupAudience = { audienceType: 'group', audienceId: group.id };
  const mathsAudience = { classId: 'class-2', audienceId: 'class-2' };
  const createHomework = (title, fields) =>
    createHomeworkMessage({ title: `${title} homework`, dueDate: today }, fields);
  const state = {
    classes: [
      createClassRoom({ groups: [group] }),
      createClassRoom({ id: 'class-2', name: 'Maths 7A' }),
    ],
    threads: [
      createThread(),
      createThread({ id: 'thread-2', ...groupAudience }),
      createThread({ id: 'thread-3', ...mathsAudience }),
    ],
    messages: [
      createHomework('Science', {}),
      createHomework('Group', { threadId: 'thread-2', ...groupAudience }),
      createHomework('Maths', { threadId: 'thread-3', ...mathsAudience }),
    ],
  };

  function waitForTitles(expectedTitles: string[]) {
    const listTitles = () => screen.queryAllByText(/ homework$/).map(({ props }) => props.children);
    return waitFor(() => expect(listTitles().sort()).toEqual(expectedTitles));
  }

  it('filters by class', async () => {
    await renderAgenda('teacher', state);

    await selectChip('Science 6B');

    await waitForTitles(['Group homework', 'Science homework']);
  });

  it('filters by group', async () => {
    await renderAgenda('teacher', state);

    await selectChip('Science 6B');
    await selectChip('Readers');

    await waitForTitles(['Group homework']);
  });

  it('shows the whole class after the selected group is deleted', async () => {
    const { database } = await renderAgenda('teacher', state);
    await selectChip('Science 6B');
    await selectChip('Readers');

    await act(() => upsertClass(database, createClassRoom({ groups: [] })));

    await waitForTitles(['Group homework', 'Science homework']);
  });
});
