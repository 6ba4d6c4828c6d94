import type { RootScreenProps } from '@/navigation/routes';
import { useExtraDownload } from '@/screens/extras/useExtraDownload';
import { ViewerScreen } from '@/screens/extras/ViewerScreen';

import { GameDownloadPrompt } from './GameDownloadPrompt';
import { GamePlayer } from './GamePlayer';

export function GameScreen({ route }: RootScreenProps<'Game'>) {
  const { extra } = route.params;
  const download = useExtraDownload(extra.id);
  return (
    <ViewerScreen title={extra.title}>
      {download?.status === 'downloaded' ? (
        <GamePlayer extra={extra} />
      ) : (
        <GameDownloadPrompt extra={extra} />
      )}
    </ViewerScreen>
  );
}
