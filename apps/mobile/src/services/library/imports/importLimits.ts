import { LIMITS, unwrap } from '@deskleaf/api-client';

import { getCloudBytes } from '@/database/library/fileItemRepository';
import { getIntl } from '@/i18n/intl';
import type { ImportKind } from '@/platform/filePicker';
import type { AccountContext } from '@/services/common/accountContext';
import { formatBytes } from '@/utils/common/format';
import { UserError } from '@/utils/common/userError';

// A slow connection must not delay an import: the server checks the quota again at upload.
const USAGE_TIMEOUT_MS = 3000;

const MAX_BYTES: Record<ImportKind, number> = {
  handout: LIMITS.handoutMaxBytes,
  audio: LIMITS.mediaMaxBytes,
  video: LIMITS.mediaMaxBytes,
};

export class UnreadableFileError extends UserError {
  constructor(options?: ErrorOptions) {
    super(
      () =>
        getIntl().formatMessage({
          id: 'library.import.unreadable',
          defaultMessage: 'This file cannot be opened',
        }),
      options,
    );
  }
}

/** Returns the bytes that count toward the quota, from the device alone when offline. */
export async function getUsedBytes(context: AccountContext): Promise<number> {
  const deviceBytes = await getCloudBytes(context.database);
  if (!context.connectivity.getState().isOnline) return deviceBytes;
  const signal = AbortSignal.timeout(USAGE_TIMEOUT_MS);
  const library = await unwrap(context.api.GET('/library', { signal })).catch(() => null);
  return Math.max(deviceBytes, library?.usedBytes ?? 0);
}

export function assertSizeAllowed(kind: ImportKind, sizeBytes: number, usedBytes: number): void {
  const maxBytes = MAX_BYTES[kind];
  if (sizeBytes === 0) throw new UnreadableFileError();
  if (sizeBytes > maxBytes) {
    const size = formatBytes(sizeBytes);
    const limit = formatBytes(maxBytes);
    throw new UserError(() =>
      size === limit
        ? getIntl().formatMessage(
            {
              id: 'library.import.justOverLimit',
              defaultMessage:
                '{kind, select, handout {This PDF is just over {size}.} video {This video is just over {size} after compression.} other {This file is just over {size}.}} The limit is {limit}.',
            },
            { kind, size, limit },
          )
        : getIntl().formatMessage(
            {
              id: 'library.import.tooLarge',
              defaultMessage:
                '{kind, select, handout {This PDF is {size}.} video {This video is {size} after compression.} other {This file is {size}.}} The limit is {limit}.',
            },
            { kind, size, limit },
          ),
    );
  }
  if (usedBytes + sizeBytes > LIMITS.storageQuotaBytes) {
    throw new UserError(() =>
      getIntl().formatMessage(
        {
          id: 'library.import.quotaExceeded',
          defaultMessage:
            'There is not enough storage for this file. You have used {usedSize} of {quotaSize}.',
        },
        { usedSize: formatBytes(usedBytes), quotaSize: formatBytes(LIMITS.storageQuotaBytes) },
      ),
    );
  }
}
