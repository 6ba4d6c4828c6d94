import type { GameViewProps } from '@deskleaf/mobile/src/platform/gameView';

export function BrowserGameView({ html, label, onLoad }: GameViewProps) {
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-scripts"
      allow="autoplay"
      style={{ flex: 1, border: 0 }}
      onLoad={onLoad}
    />
  );
}
