import type { LayoutRectangle } from 'react-native';
import { create } from 'zustand';

/** The bottom edges of the focused screen's toast areas by ID, relative to the root view. */
const useToastAreaStore = create<Record<string, number>>(() => ({}));

export function setToastArea(areaId: string, { y, height }: LayoutRectangle): void {
  useToastAreaStore.setState({ [areaId]: y + height });
}

export function removeToastArea(areaId: string): void {
  useToastAreaStore.setState(({ [areaId]: _removedBottom, ...bottomsById }) => bottomsById, true);
}

/** Returns the bottom edge of the innermost toast area, or `null` on a screen without one. */
export function useToastAreaBottom(): number | null {
  return useToastAreaStore((bottomsById) => {
    const bottoms = Object.values(bottomsById);
    return bottoms.length > 0 ? Math.min(...bottoms) : null;
  });
}
