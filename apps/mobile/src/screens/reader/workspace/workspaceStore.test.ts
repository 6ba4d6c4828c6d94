import { createToolSettingsStore } from '@/services/reader/toolSettings/toolSettings';

import { createWorkspace } from './workspaceStore';

const BOOK = { itemType: 'book', itemId: 'book' };
const NOTEBOOK = { itemType: 'notebook', itemId: 'notebook' };
const HANDOUT = { itemType: 'handout', itemId: 'handout' };

const openBook = () => createWorkspace(BOOK, createToolSettingsStore());
const listItems = ({ store }) => store.getState().panes.map(({ item }) => item);
const listTools = ({ store }) => store.getState().panes.map(({ tool }) => tool);

it('gives both panes the pen when a notebook opens beside a book', () => {
  const workspace = openBook();

  workspace.openBeside(NOTEBOOK);

  expect(listTools(workspace)).toEqual(['pen', 'pen']);
});

it('keeps a tool per item while the items are not split', () => {
  const workspace = openBook();
  workspace.openItem(NOTEBOOK);

  workspace.selectTool('eraser');

  expect(listTools(workspace)).toEqual(['hand', 'eraser']);
});

it('replaces the inactive pane with a third item', () => {
  const workspace = openBook();
  workspace.openBeside(NOTEBOOK);

  workspace.openBeside(HANDOUT);

  expect(listItems(workspace)).toEqual([HANDOUT, NOTEBOOK]);
});

it('activates the pane that has an item instead of opening it twice', () => {
  const workspace = openBook();
  workspace.openBeside(NOTEBOOK);

  workspace.openItem({ ...BOOK, pageIndex: 3 }, 1);

  expect(listItems(workspace)).toEqual([{ ...BOOK, pageIndex: 3 }, NOTEBOOK]);
  expect(workspace.store.getState().activePaneId).toBe(0);
});

it('does not close the only pane', () => {
  const workspace = openBook();

  expect(workspace.closePane(0)).toBe(false);
  expect(listItems(workspace)).toEqual([BOOK]);
});
