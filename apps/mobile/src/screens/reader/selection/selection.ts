import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Annotation } from '@/database/schema/annotations';
import type { Rect } from '@/screens/reader/viewport/geometry';

import { getCombinedBounds } from './contentGeometry';
import { IDENTITY_TRANSFORM } from './selectionTransform';

type PageStore = Pick<
  StoreApi<{ pages: ReadonlyMap<number, { own: Annotation[] }> }>,
  'getState' | 'subscribe'
>;

export interface SelectionBox {
  pageIndex: number;
  /** In page units. */
  bounds: Rect;
}

export interface SelectedAnnotations extends SelectionBox {
  /** In drawing order, and never empty. */
  annotations: Annotation[];
}

export type Selection = ReturnType<typeof createSelection>;

/** The selected annotations of one page. It holds IDs, so it follows undo and other devices' edits. */
export function createSelection(pageStore: PageStore) {
  const store = createStore(() => ({ selected: null as SelectedAnnotations | null }));
  /** The UI thread's copy of the selection's position. */
  const box = makeMutable<SelectionBox | null>(null);
  /** The move or resize that is being dragged, and is not stored yet. */
  const transform = makeMutable(IDENTITY_TRANSFORM);

  function findSelected(annotations: Annotation[]): SelectedAnnotations | null {
    if (annotations.length === 0) return null;
    const ids = new Set(annotations.map(({ id }) => id));
    for (const [pageIndex, { own }] of pageStore.getState().pages) {
      const found = own.filter(({ id }) => ids.has(id));
      if (found.length === 0) continue;
      const bounds = getCombinedBounds(found.map(({ content }) => content));
      return { pageIndex, annotations: found, bounds };
    }
    return null;
  }

  function selectAnnotations(annotations: Annotation[]): void {
    const previous = store.getState().selected;
    const selected = findSelected(annotations);
    const isSamePage = previous?.pageIndex === selected?.pageIndex;
    if (isSamePage && shallow(previous?.annotations, selected?.annotations)) return;
    store.setState({ selected });
    const nextBox = selected && { pageIndex: selected.pageIndex, bounds: selected.bounds };
    // The ink's new pictures are scheduled too, and all jobs run in one UI thread batch.
    scheduleOnUI(() => {
      'worklet';
      box.set(nextBox);
    });
  }

  pageStore.subscribe(() => selectAnnotations(store.getState().selected?.annotations ?? []));

  return { store, box, transform, selectAnnotations, clear: () => selectAnnotations([]) };
}
