import { createContext } from 'react';
import { makeMutable } from 'react-native-reanimated';

import type { Point } from '@/screens/reader/viewport/geometry';

import type { TargetArea } from './targetHitTest';

export interface TargetCallbacks {
  onPress: () => void;
  /** Receives the dragged distance in page units. */
  onDrop: (offset: Point) => void;
}

interface ActiveTarget {
  id: string;
  /** The dragged distance in page units. */
  offset: Point;
}

export type TargetRegistry = ReturnType<typeof createTargetRegistry>;

/** The targets of one viewport. `shared` is the part that worklets may capture. */
export function createTargetRegistry() {
  const entriesById = new Map<string, TargetCallbacks & { area: TargetArea }>();
  const areas = makeMutable<TargetArea[]>([]);
  const publishAreas = () => areas.set([...entriesById.values()].map(({ area }) => area));
  return {
    shared: {
      areas,
      /** The target under the pointer that is down. */
      active: makeMutable<ActiveTarget | null>(null),
      pressTarget: (id: string) => entriesById.get(id)?.onPress(),
      dropTarget: (id: string, offset: Point) => entriesById.get(id)?.onDrop(offset),
    },

    /** Returns the function that unregisters the target. */
    registerTarget(area: TargetArea, callbacks: TargetCallbacks): () => void {
      entriesById.set(area.id, { area, ...callbacks });
      publishAreas();
      return () => {
        entriesById.delete(area.id);
        publishAreas();
      };
    },
  };
}

/** `null` outside a viewport, such as in a thumbnail. */
export const TargetRegistryContext = createContext<TargetRegistry | null>(null);
