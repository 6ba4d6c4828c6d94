import type { IconName } from '@/components/common/Icon';
import type { BookExtra } from '@/services/extras/extraFiles';
import type { Tone } from '@/theme';
import { formatCount, formatDuration } from '@/utils/common/format';

export const BEYOND_THE_TEXT = 'Beyond the text';

export const EXTRA_FORMATS = {
  audio: { label: 'Audio', icon: 'headset', tone: 'listen' },
  gallery: { label: 'Gallery', icon: 'images', tone: 'watch' },
  video: { label: 'Video', icon: 'videocam', tone: 'watch' },
  game: { label: 'Game', icon: 'game-controller', tone: 'success' },
} satisfies Record<string, { label: string; icon: IconName; tone: Tone }>;

export const EXTRA_KIND_TITLES = { listen: 'Listen', watch: 'Watch', play: 'Play' } as const;

export function getExtraFormat({ kind, media }: BookExtra): keyof typeof EXTRA_FORMATS {
  if (kind === 'listen') return 'audio';
  if (kind === 'play') return 'game';
  return media[0]?.kind === 'video' ? 'video' : 'gallery';
}

/** Returns a duration or a picture count. A game has neither. */
export function formatExtraLength(extra: BookExtra): string | null {
  if (getExtraFormat(extra) === 'gallery') return formatCount(extra.media.length, 'picture');
  const durationSec = extra.media[0]?.durationSec;
  return durationSec ? formatDuration(durationSec) : null;
}
