import { useAccount } from '@/hooks/common/useAccount';
import { useRootNavigation } from '@/navigation/routes';
import { getMainFile, type BookExtra } from '@/services/extras/extraFiles';

import { getExtraFormat } from './extraFormats';

/** Returns a function that starts or pauses a recording, or opens any other extra's screen. */
export function useOpenExtra(bookTitle: string): (extra: BookExtra) => void {
  const { playback } = useAccount();
  const navigation = useRootNavigation();
  return (extra) => {
    const { id, title, media } = extra;
    const file = getMainFile(extra);
    const durationSec = media[0]?.durationSec ?? undefined;
    switch (getExtraFormat(extra)) {
      case 'audio':
        return playback.toggle({ id, title, subtitle: bookTitle, durationSec, file });
      case 'video':
        return navigation.navigate('Video', { title, file });
      case 'gallery':
        return navigation.navigate('Gallery', { extra });
      case 'game':
        return navigation.navigate('Game', { extra });
    }
  };
}
