import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { isNote, type AnnotationEditor } from '../editing/annotationEditor';
import { SupersampledView } from '../pages/SupersampledView';
import type { PageLayout } from '../viewport/geometry';
import { NoteCard } from './NoteCard';
import type { OpenNote } from './NoteSheet';

interface PageNotesProps {
  editor: AnnotationEditor;
  layer: 'base' | 'own';
  page: PageLayout;
  scale: number;
  isTouchable: boolean;
  isReadOnly: boolean;
  onOpen: (note: OpenNote) => void;
}

export function PageNotes({
  editor,
  layer,
  page,
  scale,
  isTouchable,
  isReadOnly,
  onOpen,
}: PageNotesProps) {
  const { pageIndex } = page;
  const notes = useStore(
    editor.store,
    useShallow(({ pages }) => pages.get(pageIndex)?.[layer].filter(isNote) ?? []),
  );
  if (notes.length === 0) return null;
  return (
    <SupersampledView size={page} factor={scale}>
      {notes.map((stored) => (
        <NoteCard
          key={stored.id}
          note={stored.content}
          page={{ width: page.width * scale, height: page.height * scale }}
          isReadOnly={isReadOnly}
          isTouchable={isTouchable}
          onPress={() => onOpen({ pageIndex, note: stored.content, stored, isReadOnly })}
          onMove={(position) =>
            editor.saveNote(pageIndex, stored, { ...stored.content, ...position })
          }
        />
      ))}
    </SupersampledView>
  );
}
