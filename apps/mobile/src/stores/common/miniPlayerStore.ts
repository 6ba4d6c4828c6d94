import type { LayoutRectangle } from 'react-native';
import { create } from 'zustand';

interface MiniPlayerState {
  /** The space that the focused screen has reserved, relative to the root view. */
  slot: { id: string; frame: LayoutRectangle } | null;
}

export const useMiniPlayerStore = create<MiniPlayerState>(() => ({ slot: null }));

export function setMiniPlayerSlot(id: string, frame: LayoutRectangle): void {
  useMiniPlayerStore.setState({ slot: { id, frame } });
}

export function removeMiniPlayerSlot(id: string): void {
  useMiniPlayerStore.setState((state) => (state.slot?.id === id ? { slot: null } : state));
}
