import { intersectionBy, union } from 'es-toolkit';
import { createStore } from 'zustand';

import { addPageIndexes, NUMBERED_PAGE_ORDER, type PageOrder } from '@/database/library/pageOrder';
import { listPageAnnotations, type AnnotationChange } from '@/database/reader/annotationRepository';
import {
  isStroke,
  type Annotation,
  type AnnotationContent,
  type Note,
  type Stroke,
  type TextBox,
} from '@/database/schema/annotations';
import { createStrokeSplitter } from '@/screens/reader/ink/splitStroke';
import { createStrokeHitTest } from '@/screens/reader/ink/strokeHitTest';
import { createSelection } from '@/screens/reader/selection/selection';
import type { Point } from '@/screens/reader/viewport/geometry';
import type { Account } from '@/services/account/account';
import { omitRemovedImage } from '@/services/reader/clips/attachmentClips';
import { createId } from '@/utils/common/createId';

import {
  applyChange,
  EMPTY_HISTORY,
  filterHistory,
  recordChange,
  revertChange,
  type History,
} from './history';
import { createPageOrderLock } from './pageOrderLock';

export interface PageAnnotations {
  /** Somebody else's annotations, which cannot be edited. */
  base: Annotation[];
  own: Annotation[];
  hasLoadFailed: boolean;
}

interface EditorState {
  pages: ReadonlyMap<number, PageAnnotations>;
  history: History;
  pageOrder: PageOrder;
}

export type AnnotationEditor = ReturnType<typeof createAnnotationEditor>;

export function isNote(annotation: Annotation): annotation is Annotation<Note> {
  return annotation.content.kind === 'note';
}

function getText({ content }: Annotation): string | null {
  return 'text' in content ? content.text : null;
}

/** Holds the annotations of the open pages and the undo history of one open item. */
export function createAnnotationEditor(
  {
    database,
    annotationWriter,
    removedAttachmentIds,
  }: Pick<Account, 'database' | 'annotationWriter' | 'removedAttachmentIds'>,
  itemId: string,
  baseAnnotations: Annotation[] = [],
  initialPageOrder = NUMBERED_PAGE_ORDER,
) {
  const store = createStore<EditorState>(() => ({
    pages: new Map(),
    history: EMPTY_HISTORY,
    pageOrder: initialPageOrder,
  }));
  /** For each page that is being read, the changes that the read may have missed. */
  const concurrentChangesByPage = new Map<string, AnnotationChange[]>();

  function getPageId(pageIndex: number): string {
    const pageId = store.getState().pageOrder.getPageId(pageIndex);
    if (pageId === undefined)
      throw new RangeError(`pageIndex ${pageIndex} is not in itemId ${itemId}`);
    return pageId;
  }

  function findPageIndex(pageId: string): number | null {
    return store.getState().pageOrder.findPageIndex(pageId);
  }

  function updatePage(
    pageId: string,
    getChanges: (page: PageAnnotations) => Partial<PageAnnotations>,
  ): void {
    const { pages } = store.getState();
    const pageIndex = findPageIndex(pageId) ?? -1;
    const page = pages.get(pageIndex);
    if (page)
      store.setState({ pages: new Map(pages).set(pageIndex, { ...page, ...getChanges(page) }) });
  }

  function getOwnAnnotations(pageIndex: number): Annotation[] {
    return store.getState().pages.get(pageIndex)?.own ?? [];
  }

  async function loadPage(pageIndex: number): Promise<void> {
    const pageId = getPageId(pageIndex);
    const changes = annotationWriter.listUnsavedChanges(itemId, pageId);
    concurrentChangesByPage.set(pageId, changes);
    const stored = await listPageAnnotations(database, itemId, pageId).catch(() => null);
    if (concurrentChangesByPage.get(pageId) !== changes) return;
    concurrentChangesByPage.delete(pageId);
    if (stored) {
      updatePage(pageId, () => ({
        own: changes.reduce(applyChange, stored),
        hasLoadFailed: false,
      }));
    } else {
      updatePage(pageId, () => ({ hasLoadFailed: true }));
    }
  }

  function saveChange(edit: AnnotationChange, history: History): void {
    const added = edit.added.map((annotation) =>
      omitRemovedImage(annotation, removedAttachmentIds),
    );
    const change = { ...edit, added };
    annotationWriter.saveChange(itemId, change);
    concurrentChangesByPage.get(change.pageId)?.push(change);
    store.setState({ history });
    updatePage(change.pageId, ({ own }) => ({ own: applyChange(own, change) }));
  }

  function commitChange(
    pageIndex: number,
    edit: Omit<AnnotationChange, 'pageId'>,
    groupKey?: string,
  ): void {
    if (edit.added.length + edit.removed.length === 0) return;
    const change = { ...edit, pageId: getPageId(pageIndex) };
    saveChange(change, recordChange(store.getState().history, { ...change, groupKey }));
  }

  function createAnnotation<Content>(pageIndex: number, content: Content): Annotation<Content> {
    const zIndex = (getOwnAnnotations(pageIndex).at(-1)?.zIndex ?? 0) + 1;
    return { id: createId(), pageId: getPageId(pageIndex), zIndex, content };
  }

  /**
   * Gives annotations of the page new content, and returns them as they are now stored. Each keeps
   * its ID unless its text changes, so that two devices' texts both remain after a merge.
   */
  function updateAnnotations(pageIndex: number, updates: Annotation[], groupKey?: string) {
    const removed = intersectionBy(getOwnAnnotations(pageIndex), updates, ({ id }) => id);
    const textsById = new Map(removed.map((annotation) => [annotation.id, getText(annotation)]));
    const added = updates.flatMap((update) => {
      const text = getText(update);
      if (textsById.get(update.id) === text) return [update];
      // Typed text is kept even if another device has erased its annotation meanwhile.
      return text === null ? [] : [{ ...update, id: createId() }];
    });
    commitChange(pageIndex, { added, removed }, groupKey);
    return added;
  }

  /** Loads these pages and releases all others. */
  function setOpenPages(pageIndexes: number[]): void {
    const previousPages = store.getState().pages;
    const pages = new Map(
      pageIndexes.map((pageIndex) => [
        pageIndex,
        previousPages.get(pageIndex) ?? {
          base: baseAnnotations.filter((annotation) => annotation.pageId === getPageId(pageIndex)),
          own: [],
          hasLoadFailed: false,
        },
      ]),
    );
    store.setState({ pages });
    for (const pageIndex of pageIndexes) {
      if (!previousPages.has(pageIndex)) void loadPage(pageIndex);
    }
  }

  return {
    store,
    selection: createSelection(store),
    getOwnAnnotations,
    updateAnnotations,
    setOpenPages,
    loadPage,
    getPageId,
    pageOrderLock: createPageOrderLock(),

    /** Keeps the open pages under their new indexes, and drops the history of deleted pages. */
    setPageOrder(pageOrder: PageOrder): void {
      const { pages, history } = store.getState();
      const openPages = [...pages].map(([pageIndex, page]) => ({
        pageId: getPageId(pageIndex),
        page,
      }));
      const hasPage = ({ pageId }: AnnotationChange) => pageOrder.findPageIndex(pageId) !== null;
      store.setState({
        pageOrder,
        pages: new Map(
          addPageIndexes(pageOrder, openPages).map(({ pageIndex, page }) => [pageIndex, page]),
        ),
        history: filterHistory(history, hasPage),
      });
      // The viewport may go on showing the same indexes, which now have other pages.
      const shownIndexes = [...pages.keys()].filter(
        (index) => pageOrder.getPageId(index) !== undefined,
      );
      setOpenPages(union([...store.getState().pages.keys()], shownIndexes));
    },

    addStroke(pageIndex: number, stroke: Stroke): void {
      commitChange(pageIndex, { added: [createAnnotation(pageIndex, stroke)], removed: [] });
    },

    /** Adds `contents` above the page's annotations, in order, as one undo step. */
    addAnnotations(pageIndex: number, contents: AnnotationContent[]): Annotation[] {
      const added = contents
        .map((content) => createAnnotation(pageIndex, content))
        .map((annotation, index) => ({ ...annotation, zIndex: annotation.zIndex + index }));
      commitChange(pageIndex, { added, removed: [] });
      return added;
    },

    removeAnnotations(pageIndex: number, removed: Annotation[]): void {
      commitChange(pageIndex, { added: [], removed });
    },

    eraseStrokes(pageIndex: number, path: Point[], radius: number, groupKey: string): void {
      const isHit = createStrokeHitTest(path, radius);
      const removed = getOwnAnnotations(pageIndex).filter(
        ({ content }) => isStroke(content) && isHit(content),
      );
      commitChange(pageIndex, { added: [], removed }, groupKey);
    },

    /** Replaces each stroke that the eraser touches with its remaining fragments, at its depth. */
    eraseStrokeParts(pageIndex: number, path: Point[], radius: number): void {
      const splitStroke = createStrokeSplitter(path, radius);
      const added: Annotation[] = [];
      const removed: Annotation[] = [];
      for (const annotation of getOwnAnnotations(pageIndex)) {
        const fragments = isStroke(annotation.content) && splitStroke(annotation.content);
        if (!fragments) continue;
        removed.push(annotation);
        added.push(...fragments.map((content) => ({ ...annotation, id: createId(), content })));
      }
      commitChange(pageIndex, { added, removed });
    },

    /** Adds, edits, moves or (with empty text) deletes a note or a text box. Returns its new row. */
    saveNote<Content extends Note | TextBox>(
      pageIndex: number,
      previous: Annotation<Content> | null,
      note: Content,
      groupKey?: string,
    ): Annotation<Content> | null {
      const saved = note.text === '' ? null : createAnnotation(pageIndex, note);
      if (saved && previous) {
        const [updated] = updateAnnotations(pageIndex, [{ ...saved, id: previous.id }], groupKey);
        return { ...saved, id: updated?.id ?? saved.id };
      }
      commitChange(
        pageIndex,
        { added: saved ? [saved] : [], removed: previous ? [previous] : [] },
        groupKey,
      );
      return saved;
    },

    /** Undoes or redoes one change and returns its page index, or `null` when there is none. */
    revertChange(direction: keyof History): number | null {
      const result = revertChange(store.getState().history, direction, createId);
      if (result) saveChange(result.change, result.history);
      return result && findPageIndex(result.change.pageId);
    },
  };
}
