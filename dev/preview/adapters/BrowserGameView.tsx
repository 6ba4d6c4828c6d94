import type { GameViewProps } from '@deskleaf/mobile/src/platform/gameView';
import { useRef } from 'react';

export function BrowserGameView({ html, label, onLoad, onError }: GameViewProps) {
  const hasLoadedRef = useRef(false);

  // An iframe has no error event. A second load event means that the game's document was replaced.
  function handleLoad(): void {
    if (hasLoadedRef.current) return onError();
    hasLoadedRef.current = true;
    onLoad();
  }

  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-scripts"
      allow="autoplay"
      style={{ flex: 1, border: 0 }}
      onLoad={handleLoad}
    />
  );
}
