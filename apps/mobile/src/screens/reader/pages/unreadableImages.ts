import { create } from 'zustand';

/** Whether a mounted page image failed to decode, by file key. */
const useUnreadableImageStore = create<Record<string, boolean>>(() => ({}));

export function setImageUnreadable(fileKey: string, isUnreadable: boolean): void {
  useUnreadableImageStore.setState({ [fileKey]: isUnreadable });
}

export function useIsImageUnreadable(fileKey: string): boolean {
  return useUnreadableImageStore((flagsByFileKey) => flagsByFileKey[fileKey] ?? false);
}
