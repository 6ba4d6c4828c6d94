import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { NameSheet } from '@/components/common/NameSheet';
import { getTimeZone } from '@/utils/common/calendarDates';
import { createClassRoom, createHomeworkMessage } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { ClassFormSheet } from './classes/ClassFormSheet';
import { GroupFormScreen } from './classes/groups/GroupFormScreen';
import { EditHomeworkSheet } from './homework/detail/EditHomeworkSheet';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  usePreventRemove: jest.fn(),
}));

const STUDENT = { id: 'student-1', displayName: 'Ada', email: 'ada@school.example' };
const GROUP = { id: 'group-1', name: 'Readers', focusNote: 'Poems', studentIds: [STUDENT.id] };
const CLASS_ROOM = createClassRoom({ students: [STUDENT], groups: [GROUP] });
const HOMEWORK = createHomeworkMessage({ isStudyPlan: true, steps: ['Read'], stepIds: ['read'] });

/** Returns the bodies of the requests to `route`. */
async function renderForm(element, route = 'PATCH /classes/:id') {
  const bodies = [];
  const server = installFakeClassroomServer();
  server.state.classes = [CLASS_ROOM];
  server.routes[route] = async (request) => {
    bodies.push(await request.json());
    return createErrorResponse(404, 'not_found');
  };
  const account = await createTestAccount({ session: createTestSession({ role: 'teacher' }) });
  await account.classroomSync.catchUp();
  renderWithAccount(account, element);
  return bodies;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it("sends only a homework's edited title", async () => {
  const sheet = <EditHomeworkSheet message={HOMEWORK} onClose={jest.fn()} />;
  const bodies = await renderForm(sheet, 'PATCH /homework/:id');

  fireEvent.changeText(screen.getByLabelText('Homework title'), 'Rivers');
  pressButton('Save changes');

  await waitFor(() => expect(bodies).toEqual([{ title: 'Rivers', timeZone: getTimeZone() }]));
});

it('sends an edited step with its ID', async () => {
  const sheet = <EditHomeworkSheet message={HOMEWORK} onClose={jest.fn()} />;
  const bodies = await renderForm(sheet, 'PATCH /homework/:id');

  fireEvent.changeText(screen.getByDisplayValue('Read'), 'Draw');
  pressButton('Save changes');

  const plan = { isStudyPlan: true, steps: ['Draw'], stepIds: ['read'] };
  await waitFor(() => expect(bodies).toEqual([{ ...plan, timeZone: getTimeZone() }]));
});

it("sends only a class's edited name", async () => {
  const bodies = await renderForm(<ClassFormSheet classRoom={CLASS_ROOM} onClose={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Class name'), 'Science 7B');
  pressButton('Save');

  await waitFor(() => expect(bodies).toEqual([{ name: 'Science 7B' }]));
});

it("sends only a group's edited name", async () => {
  const route = { params: { classId: CLASS_ROOM.id, groupId: GROUP.id } };
  const bodies = await renderForm(<GroupFormScreen route={route} />, 'PATCH /groups/:id');

  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Writers');
  pressButton('Save group');

  await waitFor(() => expect(bodies).toEqual([{ name: 'Writers' }]));
});

it('does not save an unedited name', async () => {
  const props = { onSubmit: jest.fn().mockResolvedValue(null), onClose: jest.fn() };
  await renderForm(
    <NameSheet title="Rename" label="Title" field={z.string()} initialName="Maths" {...props} />,
  );

  pressButton('Save');

  await waitFor(() => expect(props.onClose).toHaveBeenCalled());
  expect(props.onSubmit).not.toHaveBeenCalled();
});
