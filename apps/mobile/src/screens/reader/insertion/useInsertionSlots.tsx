import { useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { useIntl } from '@/hooks/common/useIntl';
import type { PageInfo } from '@/hooks/reader/usePageInfo';
import { encodeSamples } from '@/screens/reader/ink/strokeGeometry';
import { clampNotePosition, NOTE_METRICS } from '@/screens/reader/notes/noteLayout';
import { NoteSheet, type OpenNote } from '@/screens/reader/notes/NoteSheet';
import type { ReaderSlots } from '@/screens/reader/readerSlots';
import { createPresetSamples } from '@/screens/reader/shapes/presetShapes';
import type { Shape } from '@/screens/reader/shapes/shape';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import {
  createZoom,
  getPageHeightUnits,
  MIN_SCALE,
  type Point,
  type Zoom,
} from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';
import type { InkSettings } from '@/services/reader/toolSettings/toolSettings';
import { showToast } from '@/stores/common/overlayStore';

import { findInsertionPoint } from './findInsertionPoint';
import { ShapeSheet } from './ShapeSheet';

interface InsertionContext {
  pane: PaneContext;
  pageInfo: PageInfo | null;
  camera: Camera;
  settledZoom: Zoom;
  pen: InkSettings;
}

/** The menu items that add a shape or a note without a pointer, and their sheets. */
export function useInsertionSlots({
  pane,
  pageInfo,
  camera,
  settledZoom,
  pen,
}: InsertionContext): Pick<ReaderSlots, 'menuItems' | 'overlay'> {
  const { formatMessage } = useIntl();
  const { editor } = pane;
  const [isShapeSheetOpen, setIsShapeSheetOpen] = useState(false);
  const [openNote, setOpenNote] = useState<OpenNote | null>(null);
  useEffect(() => {
    editor.pageOrderLock.setHeld('menuNote', openNote !== null);
    return () => editor.pageOrderLock.setHeld('menuNote', false);
  }, [editor, openNote]);

  if (!pageInfo || pane.getDocument().isReadOnly) return {};
  const { pageIndex, size } = pageInfo;

  /** Moves the camera to the point that it returns. */
  function revealInsertionPoint(): Point {
    const { base = [], own = [] } = editor.store.getState().pages.get(pageIndex) ?? {};
    const contents = [...base, ...own].map(({ content }) => content);
    const pageHeight = getPageHeightUnits(size);
    const point = findInsertionPoint(contents, pageHeight, settledZoom.centerY * pageHeight);
    // The centre of a spread of two pages is on neither, so both are shown whole.
    const scale = camera.mode === 'twoPages' ? MIN_SCALE : settledZoom.scale;
    const zoom = createZoom(settledZoom.spreadIndex, scale);
    scheduleOnUI(camera.jumpTo, { ...zoom, centerY: point.y / pageHeight });
    return point;
  }

  function addShape(kind: Shape['kind']): void {
    const points = encodeSamples(createPresetSamples(kind, revealInsertionPoint()));
    editor.addStroke(pageIndex, { kind: 'pen', ...pen, points });
    showToast({
      message: formatMessage({
        id: 'reader.shape.added',
        defaultMessage: 'Shape added. Move it with the Lasso.',
      }),
    });
  }

  function startNote(): void {
    const { x, y } = revealInsertionPoint();
    const position = clampNotePosition({ x: x - NOTE_METRICS.minWidth / 2, y }, size);
    const note = { kind: 'note', text: '', ...position } as const;
    setOpenNote({ pageIndex, note, stored: null, isReadOnly: false });
  }

  return {
    menuItems: [
      {
        label: formatMessage({ id: 'reader.shape.add', defaultMessage: 'Add a shape' }),
        icon: 'shapes-outline',
        onPress: () => setIsShapeSheetOpen(true),
      },
      {
        label: formatMessage({ id: 'reader.note.add', defaultMessage: 'Add a note' }),
        icon: 'tool-note',
        onPress: startNote,
      },
    ],
    overlay: (
      <>
        {isShapeSheetOpen && (
          <ShapeSheet onSelect={addShape} onClose={() => setIsShapeSheetOpen(false)} />
        )}
        {openNote && (
          <NoteSheet editor={editor} openNote={openNote} onClose={() => setOpenNote(null)} />
        )}
      </>
    ),
  };
}
