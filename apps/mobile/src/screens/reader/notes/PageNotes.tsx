import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { isNote, type AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { SupersampledView } from '@/screens/reader/pages/SupersampledView';
import { SelectionFollower } from '@/screens/reader/selection/SelectionFollower';
import type { PageLayout, Size } from '@/screens/reader/viewport/geometry';

import { NoteCard } from './NoteCard';
import { clampNotePosition, NOTE_METRICS, separateCards } from './noteLayout';
import type { OpenNote } from './NoteSheet';

const UNMEASURED_SIZE = {
  width: NOTE_METRICS.minWidth,
  height: NOTE_METRICS.lineHeight + 2 * NOTE_METRICS.padding,
};

interface PageNotesProps {
  editor: AnnotationEditor;
  page: PageLayout;
  scale: number;
  /** Whether the user's own notes are read-only too. */
  isReadOnly: boolean;
  onOpen: (note: OpenNote) => void;
}

function useLayerNotes(editor: AnnotationEditor, pageIndex: number, layer: 'base' | 'own') {
  return useStore(
    editor.store,
    useShallow(({ pages }) => pages.get(pageIndex)?.[layer].filter(isNote) ?? []),
  );
}

export function PageNotes({ editor, page, scale, onOpen, ...props }: PageNotesProps) {
  const { pageIndex } = page;
  const baseNotes = useLayerNotes(editor, pageIndex, 'base');
  const ownNotes = useLayerNotes(editor, pageIndex, 'own');
  const [sizesById, setSizesById] = useState<Record<string, Size>>({});
  const cards = [...baseNotes, ...ownNotes].map((stored) => ({
    stored,
    isReadOnly: props.isReadOnly || baseNotes.includes(stored),
    ...clampNotePosition(stored.content, page),
    ...(sizesById[stored.id] ?? UNMEASURED_SIZE),
  }));
  if (cards.length === 0) return null;
  // Screen readers follow this order.
  const sortedCards = separateCards(cards, page).sort((a, b) => a.y - b.y || a.x - b.x);
  return (
    <SupersampledView size={page} factor={scale}>
      {sortedCards.map(({ stored, isReadOnly, x, y, width, height }) => (
        <SelectionFollower
          key={stored.id}
          selection={editor.selection}
          annotationId={stored.id}
          pointsPerUnit={(page.width * scale) / PAGE_WIDTH_UNITS}
        >
          <NoteCard
            note={stored.content}
            pageIndex={pageIndex}
            rect={{ x, y, width, height }}
            page={{ width: page.width * scale, height: page.height * scale }}
            isReadOnly={isReadOnly}
            onMeasure={(size) => setSizesById((sizes) => ({ ...sizes, [stored.id]: size }))}
            onPress={() => {
              const note = { ...stored.content, ...clampNotePosition({ x, y }, page) };
              onOpen({ pageIndex, note, stored, isReadOnly });
            }}
            onMove={(position) =>
              editor.saveNote(pageIndex, stored, { ...stored.content, ...position })
            }
          />
        </SelectionFollower>
      ))}
    </SupersampledView>
  );
}
