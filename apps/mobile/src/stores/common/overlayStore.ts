import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  /** The content of open sheets by ID, bottom to top. */
  layers: Record<string, ReactNode>;
  /** See `showDetachedSheet`. */
  detachedSheet: ReactNode;
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  layers: {},
  detachedSheet: null,
  toast: null,
  confirmation: null,
}));

/** A new layer dismisses a toast without an action, which is about the content that it covers. */
export function setLayer(layerId: string, content: ReactNode): void {
  useOverlayStore.setState(({ layers, toast }) => ({
    layers: { ...layers, [layerId]: content },
    toast: layerId in layers || toast?.action ? toast : null,
  }));
}

export function removeLayer(layerId: string): void {
  useOverlayStore.setState(({ layers }) => ({
    layers: Object.fromEntries(Object.entries(layers).filter(([id]) => id !== layerId)),
  }));
}

/** Shows a sheet that outlives its caller, such as a row that a rotation moves or recycles. */
export function showDetachedSheet(detachedSheet: ReactNode): void {
  useOverlayStore.setState({ detachedSheet });
}

export function closeDetachedSheet(): void {
  useOverlayStore.setState({ detachedSheet: null });
}

export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast });
}

export function dismissToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Asks the user to confirm an action; resolves to false when they cancel. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) =>
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}
