import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { upsertClass } from '@/database/classes/classRepository';
import { ClassroomSections } from '@/screens/desk/ClassroomSections';
import { sendMessage } from '@/services/messages/sendMessage';
import { addDays, getToday } from '@/utils/common/calendarDates';
import { createClassRoom, createHomeworkMessage, createThread } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { AgendaScreen } from './AgendaScreen';
import { UpcomingList } from './UpcomingHomework';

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

describe('homework in the send queue', () => {
  async function setHomework(postMessage, { dueDate = today, element = <AgendaScreen /> } = {}) {
    const server = installFakeClassroomServer();
    server.state.classes.push(createClassRoom({ id: 'class-2', name: 'Maths 7A' }));
    server.routes['GET /agenda'] = () => ({ items: [] });
    server.routes['POST /messages'] = postMessage;
    const account = await createTestAccount({ session: createTestSession({ role: 'teacher' }) });
    await account.classroomSync.catchUp();
    const homework = { title: 'Clouds', dueDate, isStudyPlan: false, steps: [] };
    await sendMessage(account, { thread: createThread(), text: '', attachments: [], homework });
    renderWithAccount(account, element);
    return { server, account };
  }

  const failRequest = () => Promise.reject(new TypeError('Network request failed'));

  it('is listed and marked on its due date as waiting', async () => {
    await setHomework(failRequest);

    expect(await screen.findByRole('button', { name: 'Clouds' })).toHaveTextContent(/Waiting/);
    expect(screen.getByLabelText(/, today, 1 not sent yet$/)).toBeOnTheScreen();
  });

  it.each([
    ['Also due this week', <UpcomingList key="agenda" selectedDate={today} audience={{}} />],
    ['Due soon', <ClassroomSections key="desk" />],
  ])('is listed under "%s"', async (_title, element) => {
    await setHomework(failRequest, { dueDate: addDays(today, 1), element });

    expect(await screen.findByRole('button', { name: 'Clouds' })).toHaveTextContent(
      /Tomorrow.*Waiting/,
    );
  });

  it('is listed as not sent after the server rejects it', async () => {
    await setHomework(() => createErrorResponse(403, 'class_archived'));

    expect(await screen.findByRole('button', { name: 'Clouds' })).toHaveTextContent(/Not sent/);
  });

  it('is hidden by the filter of another class', async () => {
    await setHomework(failRequest);
    await screen.findByText('Clouds');

    await selectChip('Maths 7A');

    expect(screen.queryByText('Clouds')).toBeNull();
  });

  it('is replaced by the sent homework after the server accepts it', async () => {
    const { server, account } = await setHomework(failRequest);
    await screen.findByText('Waiting');

    server.routes['POST /messages'] = async (request) =>
      createHomeworkMessage({ title: 'Clouds', dueDate: today }, { id: (await request.json()).id });
    act(() => account.sendQueue.drain());

    expect(await screen.findByLabelText(/, today, 1 due$/)).toBeOnTheScreen();
    expect(screen.queryByText('Waiting')).toBeNull();
  });
});
