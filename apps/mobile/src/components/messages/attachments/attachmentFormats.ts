import type { IconName } from '@/components/common/Icon';
import type { AttachmentContent } from '@/database/schema/messaging';
import type { Tone } from '@/theme';
import { formatCount, formatDuration } from '@/utils/common/format';

export const ATTACHMENT_FORMATS = {
  notebook: { name: 'Notebook', icon: 'journal', tone: 'primary' },
  handout: { name: 'Handout', icon: 'document-text', tone: 'error' },
  book: { name: 'Book', icon: 'book', tone: 'success' },
  audio: { name: 'Audio', icon: 'musical-notes', tone: 'listen' },
  video: { name: 'Video', icon: 'play', tone: 'watch' },
} satisfies Record<AttachmentContent['type'], { name: string; icon: IconName; tone: Tone }>;

/** Returns a caption such as "Handout · 2 pages". */
export function describeAttachment(attachment: AttachmentContent): string {
  const { type, pageCount, durationSec, snapshotKey } = attachment;
  return [
    ATTACHMENT_FORMATS[type].name,
    pageCount && formatCount(pageCount, 'page'),
    durationSec && formatDuration(durationSec),
    type === 'handout' && snapshotKey && 'with notes',
  ]
    .filter(Boolean)
    .join(' · ');
}
