import { differenceBy } from 'es-toolkit';

import type { AnnotationChange } from '@/database/reader/annotationRepository';
import type { Annotation } from '@/database/schema/annotations';

const MAX_ENTRY_COUNT = 200;

interface HistoryEntry extends AnnotationChange {
  /** Consecutive changes with the same key are undone together. */
  groupKey?: string;
}

export interface History {
  undo: HistoryEntry[];
  redo: HistoryEntry[];
}

export const EMPTY_HISTORY: History = { undo: [], redo: [] };

function excludeAnnotations(annotations: Annotation[], excluded: Annotation[]): Annotation[] {
  return differenceBy(annotations, excluded, ({ id }) => id);
}

/** Matches the order of `listPageAnnotations`. */
function isDrawnAfter(first: Annotation, second: Annotation): boolean {
  return first.zIndex === second.zIndex ? first.id > second.id : first.zIndex > second.zIndex;
}

/** Returns the page's annotations after `change`, in drawing order. Repeating it is harmless. */
export function applyChange(annotations: Annotation[], change: AnnotationChange): Annotation[] {
  const { added, removed } = change;
  // An update does not restore an annotation that another device has erased.
  const erased = removed.length > 0 ? excludeAnnotations(removed, annotations) : [];
  const result = excludeAnnotations(annotations, [...removed, ...added]);
  for (const annotation of excludeAnnotations(added, erased)) {
    const index = result.findLastIndex((other) => !isDrawnAfter(other, annotation));
    result.splice(index + 1, 0, annotation);
  }
  return result;
}

/** Returns `history` itself when it keeps every entry. */
export function filterHistory(history: History, isKept: (entry: HistoryEntry) => boolean): History {
  if ([...history.undo, ...history.redo].every(isKept)) return history;
  return { undo: history.undo.filter(isKept), redo: history.redo.filter(isKept) };
}

export function recordChange(history: History, entry: HistoryEntry): History {
  const lastEntry = history.undo.at(-1);
  if (!lastEntry || entry.groupKey === undefined || lastEntry.groupKey !== entry.groupKey) {
    return { undo: [...history.undo, entry].slice(-MAX_ENTRY_COUNT), redo: [] };
  }
  const added = [...excludeAnnotations(lastEntry.added, entry.removed), ...entry.added];
  const removed = [...lastEntry.removed, ...excludeAnnotations(entry.removed, lastEntry.added)];
  const mergedEntries = added.length + removed.length > 0 ? [{ ...entry, added, removed }] : [];
  return { undo: [...history.undo.slice(0, -1), ...mergedEntries], redo: [] };
}

/**
 * Reverts the latest entry of one stack and records the reversal on the other. A removed ID has a
 * tombstone, so its annotation returns under a new ID, which the remaining entries then refer to.
 * An updated annotation keeps its ID.
 */
export function revertChange(
  history: History,
  direction: keyof History,
  createId: () => string,
): { history: History; change: AnnotationChange } | null {
  const entry = history[direction].at(-1);
  if (!entry) return null;
  const newIdsByOldId = new Map(
    excludeAnnotations(entry.removed, entry.added).map(({ id }) => [id, createId()]),
  );
  const replaceIds = (annotations: Annotation[]) =>
    annotations.map((annotation) => {
      const id = newIdsByOldId.get(annotation.id);
      return id ? { ...annotation, id } : annotation;
    });
  const change = {
    pageId: entry.pageId,
    added: replaceIds(entry.removed),
    removed: entry.added,
  };
  const remainingEntries = history[direction].slice(0, -1).map((other) => ({
    ...other,
    added: replaceIds(other.added),
    removed: replaceIds(other.removed),
  }));
  return {
    change,
    history:
      direction === 'undo'
        ? { undo: remainingEntries, redo: [...history.redo, change] }
        : { undo: [...history.undo, change], redo: remainingEntries },
  };
}
