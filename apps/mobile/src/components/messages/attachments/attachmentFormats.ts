import { defineMessage, type MessageDescriptor } from '@formatjs/intl';

import type { IconName } from '@/components/common/Icon';
import type { AttachmentContent } from '@/database/schema/messaging';
import { getIntl } from '@/i18n/intl';
import type { Tone } from '@/theme';
import { formatDuration } from '@/utils/common/format';

export const ATTACHMENT_FORMATS = {
  notebook: {
    name: defineMessage({ id: 'messages.attachment.notebook', defaultMessage: 'Notebook' }),
    icon: 'journal',
    tone: 'primary',
  },
  handout: {
    name: defineMessage({ id: 'messages.attachment.handout', defaultMessage: 'Handout' }),
    icon: 'document-text',
    tone: 'error',
  },
  book: {
    name: defineMessage({ id: 'messages.attachment.book', defaultMessage: 'Book' }),
    icon: 'book',
    tone: 'success',
  },
  audio: {
    name: defineMessage({ id: 'messages.attachment.audio', defaultMessage: 'Audio' }),
    icon: 'musical-notes',
    tone: 'listen',
  },
  video: {
    name: defineMessage({ id: 'messages.attachment.video', defaultMessage: 'Video' }),
    icon: 'play',
    tone: 'watch',
  },
} satisfies Record<
  AttachmentContent['type'],
  { name: MessageDescriptor; icon: IconName; tone: Tone }
>;

/** Returns a caption such as "Handout · 2 pages". */
export function describeAttachment(attachment: AttachmentContent): string {
  const { type, pageCount, durationSec, snapshotKey } = attachment;
  return [
    getIntl().formatMessage(ATTACHMENT_FORMATS[type].name),
    pageCount &&
      getIntl().formatMessage(
        {
          id: 'messages.attachment.pageCount',
          defaultMessage: '{pageCount, plural, one {# page} other {# pages}}',
        },
        { pageCount },
      ),
    durationSec && formatDuration(durationSec),
    type === 'handout' &&
      snapshotKey &&
      getIntl().formatMessage({
        id: 'messages.attachment.withAnnotations',
        defaultMessage: 'with notes',
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}
