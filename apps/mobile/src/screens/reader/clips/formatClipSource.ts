import type { Clip } from '@/database/schema/annotations';
import { getIntl } from '@/i18n/intl';

export function formatClipSource({ title, pageLabel }: Clip['source']): string {
  return getIntl().formatMessage(
    { id: 'reader.clip.source', defaultMessage: '{title}, page {pageLabel}' },
    { title, pageLabel },
  );
}
