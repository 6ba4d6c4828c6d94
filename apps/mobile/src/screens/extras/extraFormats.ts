import { defineMessage, defineMessages, type MessageDescriptor } from '@formatjs/intl';

import type { IconName } from '@/components/common/Icon';
import { getIntl } from '@/i18n/intl';
import type { BookExtra } from '@/services/extras/extraFiles';
import type { Tone } from '@/theme';
import { formatDuration } from '@/utils/common/format';

export const BEYOND_THE_TEXT = defineMessage({
  id: 'extras.list.title',
  defaultMessage: 'Beyond the text',
});

export const EXTRA_FORMATS = {
  audio: {
    label: defineMessage({ id: 'extras.format.audio', defaultMessage: 'Audio' }),
    icon: 'headset',
    tone: 'listen',
  },
  gallery: {
    label: defineMessage({ id: 'extras.format.gallery', defaultMessage: 'Gallery' }),
    icon: 'images',
    tone: 'watch',
  },
  video: {
    label: defineMessage({ id: 'extras.format.video', defaultMessage: 'Video' }),
    icon: 'videocam',
    tone: 'watch',
  },
  game: {
    label: defineMessage({ id: 'extras.format.game', defaultMessage: 'Game' }),
    icon: 'game-controller',
    tone: 'success',
  },
} satisfies Record<string, { label: MessageDescriptor; icon: IconName; tone: Tone }>;

export const EXTRA_KIND_TITLES = defineMessages({
  listen: { id: 'extras.kind.listen', defaultMessage: 'Listen' },
  watch: { id: 'extras.kind.watch', defaultMessage: 'Watch' },
  play: { id: 'extras.kind.play', defaultMessage: 'Play' },
});

export function getExtraFormat({ kind, media }: BookExtra): keyof typeof EXTRA_FORMATS {
  if (kind === 'listen') return 'audio';
  if (kind === 'play') return 'game';
  return media[0]?.kind === 'video' ? 'video' : 'gallery';
}

/** Returns a duration or a picture count. A game has neither. */
export function formatExtraLength(extra: BookExtra): string | null {
  if (getExtraFormat(extra) === 'gallery') {
    return getIntl().formatMessage(
      {
        id: 'extras.format.pictureCount',
        defaultMessage: '{count, plural, one {# picture} other {# pictures}}',
      },
      { count: extra.media.length },
    );
  }
  const durationSec = extra.media[0]?.durationSec;
  return durationSec ? formatDuration(durationSec) : null;
}
