import { LIMITS } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';

const EXTENSION_PATTERN = /\.([a-z][a-z\d]{1,3}|3gp)$/i;

/** Returns the lower-case extension of `fileName`, without the dot. */
export function getExtension(fileName: string): string | undefined {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase();
}

/** Returns a title that the server accepts for any text. */
export function normalizeTitle(text: string): string {
  const title = text
    // iOS returns names with decomposed accents.
    .normalize('NFC')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, LIMITS.titleMaxLength)
    // The cut can leave the first half of a surrogate pair.
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
  return (
    title || getIntl().formatMessage({ id: 'library.import.untitled', defaultMessage: 'Untitled' })
  );
}

export function getTitleFromFileName(fileName: string): string {
  return normalizeTitle(fileName.replace(EXTENSION_PATTERN, '').replaceAll('_', ' '));
}
