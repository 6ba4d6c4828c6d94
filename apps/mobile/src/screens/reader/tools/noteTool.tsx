import { defineMessage } from '@formatjs/intl';

import { clampNotePosition } from '@/screens/reader/notes/noteLayout';
import { NoteSheet, type OpenNote } from '@/screens/reader/notes/NoteSheet';

import type { ToolContext, ToolDefinition, ToolHandler } from './toolDefinition';

export function showNoteSheet({ editor, setOverlay }: ToolContext, openNote: OpenNote): void {
  setOverlay(<NoteSheet editor={editor} openNote={openNote} onClose={() => setOverlay(null)} />);
}

function createNoteHandler(context: ToolContext): ToolHandler {
  return {
    onTap: (page, point) => {
      const note = { kind: 'note', text: '', ...clampNotePosition(point, page) } as const;
      showNoteSheet(context, { pageIndex: page.pageIndex, note, stored: null, isReadOnly: false });
    },
  };
}

export const noteTool: ToolDefinition = {
  icon: 'tool-note',
  label: defineMessage({ id: 'reader.tools.note', defaultMessage: 'Text note' }),
  hint: defineMessage({
    id: 'reader.tools.noteHint',
    defaultMessage: 'Tap the page to add a note.',
  }),
  createHandler: createNoteHandler,
};
