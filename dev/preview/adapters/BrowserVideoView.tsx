import type { VideoViewProps } from '@deskleaf/mobile/src/platform/mediaPlayers';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { loadMediaUrl } from './loadMediaUrl';

export function BrowserVideoView({ ref, source, label, onLoad, onPlay, onError }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [url, setUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({ pause: () => videoRef.current?.pause() }), []);
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    loadMediaUrl(source, signal).then(setUrl, (error) => signal.aborted || reportError(error));
    return () => abortController.abort();
  }, [source]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      src={url}
      autoPlay
      controls
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onLoadedData={onLoad}
      onPlay={onPlay}
      onError={(event) => onError(event.currentTarget.error)}
    />
  );
}
