import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';

import type { Annotation, TextBox } from '@/database/schema/annotations';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { createId } from '@/utils/common/createId';

/** The longest time that a typed character is only in memory. */
const AUTOSAVE_INTERVAL_MS = 500;
/** The limit of the annotation schema, which many short lines of large text exceed. */
const MAX_HEIGHT = 1_000_000;

export interface TextBoxDraft {
  /** Identifies one edit from opening to closing, which is one undo step. */
  key: string;
  /** Not an index, because another device can insert or move pages during the edit. */
  pageId: string;
  content: TextBox;
  /** `null` until the box has text. */
  stored: Annotation<TextBox> | null;
}

export type TextBoxSession = ReturnType<typeof createTextBoxSession>;

/** Holds the text box that is being typed in, outside the views, which a rotation can replace. */
export function createTextBoxSession(editor: AnnotationEditor) {
  const store = createStore<{ draft: TextBoxDraft | null }>(() => ({ draft: null }));
  /** Set while the draft has unsaved changes. */
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromEditor: (() => void) | undefined;

  function findPageIndex({ pageId }: TextBoxDraft): number | null {
    return editor.store.getState().pageOrder.findPageIndex(pageId);
  }

  function saveDraft(): void {
    const { draft } = store.getState();
    const pageIndex = draft && findPageIndex(draft);
    if (draft && pageIndex !== null && saveTimer !== undefined) {
      const { text, height } = draft.content;
      const content = {
        ...draft.content,
        text: text.trimEnd(),
        height: Math.min(height, MAX_HEIGHT),
      };
      if (!isEqual(content, draft.stored?.content)) {
        const stored = editor.saveNote(pageIndex, draft.stored, content, draft.key);
        store.setState({ draft: { ...draft, stored } });
      }
    }
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  function closeDraft(): void {
    saveDraft();
    unsubscribeFromEditor?.();
    editor.pageOrderLock.setHeld('textBox', false);
    store.setState({ draft: null });
  }

  /** Undo or another device can remove the stored box or its page. Unsaved text is kept as a new one. */
  function closeRemovedDraft(): void {
    const { draft } = store.getState();
    if (!draft) return;
    const pageIndex = findPageIndex(draft);
    if (pageIndex === null) return closeDraft();
    if (!draft.stored || saveTimer !== undefined) return;
    const annotations = editor.store.getState().pages.get(pageIndex)?.own ?? [];
    if (!annotations.some(({ id }) => id === draft.stored?.id)) closeDraft();
  }

  return {
    store,
    saveDraft,
    closeDraft,

    openDraft(pageIndex: number, content: TextBox, stored: Annotation<TextBox> | null = null) {
      closeDraft();
      store.setState({
        draft: { key: createId(), pageId: editor.getPageId(pageIndex), content, stored },
      });
      editor.pageOrderLock.setHeld('textBox', true);
      unsubscribeFromEditor = editor.store.subscribe(closeRemovedDraft);
    },

    updateDraft(changes: Partial<TextBox>): void {
      const { draft } = store.getState();
      if (!draft) return;
      store.setState({ draft: { ...draft, content: { ...draft.content, ...changes } } });
      saveTimer ??= setTimeout(saveDraft, AUTOSAVE_INTERVAL_MS);
    },
  };
}
