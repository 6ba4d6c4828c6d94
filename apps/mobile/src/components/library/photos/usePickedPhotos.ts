import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import type { PhotoSource } from '@/platform/photos';
import type { EditedPhoto } from '@/services/library/imports/photoEdits';
import { preparePhoto } from '@/services/library/imports/photoImport';

interface PickedPhotosOptions {
  /** Opens at once. */
  initialSource?: PhotoSource;
  maxCount: number;
  /** Called when the user cancels that first picker. */
  onCancel?: () => void;
}

export type PickedPhotos = ReturnType<typeof usePickedPhotos>;

/** Holds photos while they are edited. Their temporary files are deleted at unmount. */
export function usePickedPhotos({ initialSource, maxCount, onCancel }: PickedPhotosOptions) {
  const account = useAccount();
  const { adapters } = account;
  const [photos, setPhotos] = useState<EditedPhoto[]>([]);
  const [lifetime] = useState(() => new AbortController());
  const temporaryUrisRef = useRef<string[]>([]);

  function releaseFiles(): void {
    for (const uri of temporaryUrisRef.current.splice(0))
      adapters.filePicker.releaseTemporaryFile(uri);
  }

  async function addPhotos(source: PhotoSource) {
    const freeCount = maxCount - photos.length;
    // Android's older pickers ignore the limit.
    const uris = await adapters.photos.pickPhotos(source, freeCount);
    temporaryUrisRef.current.push(...uris.slice(freeCount));
    let unreadableCount = 0;
    for (const uri of uris.slice(0, freeCount)) {
      try {
        const photo = await preparePhoto(account, uri);
        temporaryUrisRef.current.push(photo.uri);
        setPhotos((previous) => [...previous, photo]);
      } catch {
        unreadableCount += 1;
      }
    }
    if (lifetime.signal.aborted) releaseFiles();
    return { pickedCount: uris.length, unreadableCount };
  }

  const pick = useGuardedMutation({ mutationFn: addPhotos });
  const startPicking = useEffectEvent(() => {
    if (!initialSource) return;
    pick.mutate(initialSource, {
      onSuccess: ({ pickedCount }) => pickedCount === 0 && onCancel?.(),
    });
  });
  const endPicking = useEffectEvent(() => {
    lifetime.abort();
    releaseFiles();
  });
  useEffect(() => {
    startPicking();
    return () => endPicking();
  }, []);

  return {
    photos,
    setPhotos,
    replacePhoto: (photo: EditedPhoto) =>
      setPhotos((previous) => previous.map((other) => (other.uri === photo.uri ? photo : other))),
    pickPhotos: (source: PhotoSource) => pick.mutate(source),
    isPicking: pick.isPending,
    error: pick.error,
    unreadableCount: pick.data?.unreadableCount ?? 0,
    /** Aborts at unmount. */
    signal: lifetime.signal,
  };
}
