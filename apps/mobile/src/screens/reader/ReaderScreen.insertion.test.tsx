import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { insertNotebook } from '@/database/library/notebookRepository';
import { listPageAnnotations } from '@/database/reader/annotationRepository';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { decodeSamples, getSampleBounds } from './ink/strokeGeometry';
import { ReaderScreen } from './ReaderScreen';
import { listHandwritingLines } from './selection/findAnnotations';

async function openNotebook() {
  installFakeServer().isOnline = false;
  const account = await createTestAccount();
  const notebook = { id: 'item', title: 'Maths', paper: 'squared', pageCount: 1 };
  await insertNotebook(account.database, notebook);
  const params = { itemType: 'notebook', itemId: 'item' };
  renderWithAccount(account, <ReaderScreen route={{ params }} />);
  const layout = { width: 400, height: 600 };
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', { nativeEvent: { layout } });
  return account;
}

async function pressMenuItems(...labels) {
  for (const name of ['More', ...labels]) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

function waitForAnnotations({ database }, count) {
  return waitFor(async () => {
    const annotations = await listPageAnnotations(database, 'item', '0');
    expect(annotations).toHaveLength(count);
    return annotations;
  });
}

it('adds a shape on the grid in the colour and width of the pen', async () => {
  const account = await openNotebook();

  await pressMenuItems('Add a shape', 'Rectangle');

  const [{ content }] = await waitForAnnotations(account, 1);
  expect(content).toMatchObject({ kind: 'pen', ...account.toolSettings.getState().pen });
  const bounds = getSampleBounds(decodeSamples(content.points), 0);
  expect(bounds).toEqual({ x: 4000, y: 333, width: 2000, height: 1334 });
});

it('announces an added shape', async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const account = await openNotebook();

  await pressMenuItems('Add a shape', 'Line');

  await waitForAnnotations(account, 1);
  expect(announceSpy).toHaveBeenCalledWith('Shape added. Move it with the Lasso.');
});

it('removes an added shape with one undo', async () => {
  const account = await openNotebook();
  await pressMenuItems('Add a shape', 'Arrow');
  await waitForAnnotations(account, 1);

  fireEvent.press(screen.getByLabelText('Undo'));

  await waitForAnnotations(account, 0);
});

it('gives each added shape its own row in the Select list', async () => {
  const account = await openNotebook();

  await pressMenuItems('Add a shape', 'Circle');
  await waitForAnnotations(account, 1);
  await pressMenuItems('Add a shape', 'Triangle');

  expect(listHandwritingLines(await waitForAnnotations(account, 2))).toHaveLength(2);
});

it('adds a note without a tap on the page', async () => {
  const account = await openNotebook();

  await pressMenuItems('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note text'), 'Check this sum');
  fireEvent.press(screen.getByLabelText('Done'));

  const [{ content }] = await waitForAnnotations(account, 1);
  expect(content).toMatchObject({ kind: 'note', text: 'Check this sum' });
});
