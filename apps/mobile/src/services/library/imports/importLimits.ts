import { LIMITS, unwrap } from '@deskleaf/api-client';

import { getCloudBytes } from '@/database/library/fileItemRepository';
import type { ImportKind } from '@/platform/filePicker';
import type { AccountContext } from '@/services/common/accountContext';
import { formatBytes } from '@/utils/common/format';
import { UserError } from '@/utils/common/userError';

// A slow connection must not delay an import: the server checks the quota again at upload.
const USAGE_TIMEOUT_MS = 3000;

const SIZE_LIMITS = {
  handout: { maxBytes: LIMITS.handoutMaxBytes, describe: (size: string) => `This PDF is ${size}` },
  audio: { maxBytes: LIMITS.mediaMaxBytes, describe: (size: string) => `This file is ${size}` },
  video: {
    maxBytes: LIMITS.mediaMaxBytes,
    describe: (size: string) => `This video is ${size} after compression`,
  },
};

export class UnreadableFileError extends UserError {
  constructor(options?: ErrorOptions) {
    super('This file cannot be opened', options);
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
  const { maxBytes, describe } = SIZE_LIMITS[kind];
  if (sizeBytes === 0) throw new UnreadableFileError();
  if (sizeBytes > maxBytes) {
    const size = formatBytes(sizeBytes);
    const limit = formatBytes(maxBytes);
    throw new UserError(
      `${describe(size === limit ? `just over ${size}` : size)}. The limit is ${limit}.`,
    );
  }
  if (usedBytes + sizeBytes > LIMITS.storageQuotaBytes) {
    const usage = `${formatBytes(usedBytes)} of ${formatBytes(LIMITS.storageQuotaBytes)}`;
    throw new UserError(`There is not enough storage for this file. You have used ${usage}.`);
  }
}
