import { ApiError, NetworkError, unwrapResponse } from '@deskleaf/api-client';
import { Mutex } from 'async-mutex';

import { getIntl } from '@/i18n/intl';
import type { FileStore } from '@/platform/fileStore';
import { UserError } from '@/utils/common/userError';

import type { AccountContext } from './accountContext';

const CHUNK_BYTES = 1024 ** 2;
// Downloads stop before the disk is full, so the database can still store strokes and messages.
const RESERVED_BYTES = 50 * 1024 ** 2;

type DownloadContext = Pick<AccountContext, 'adapters' | 'transferApi'>;

interface DownloadRequest {
  fileKey: string;
  path: string;
  isGamePackage?: boolean;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
}

export class DeviceFullError extends UserError {
  constructor() {
    super(
      getIntl().formatMessage({
        id: 'common.download.deviceFull',
        defaultMessage: 'This device is full. Free some space and try again.',
      }),
    );
  }
}

export async function assertSpaceAvailable(
  { adapters }: Pick<AccountContext, 'adapters'>,
  byteCount: number,
): Promise<void> {
  if ((await adapters.files.getAvailableBytes()) < byteCount + RESERVED_BYTES)
    throw new DeviceFullError();
}

async function fetchChunk(
  { transferApi }: DownloadContext,
  request: DownloadRequest,
  offset: number,
) {
  const options = {
    params: { path: { key: request.fileKey } },
    headers: { Range: `bytes=${offset}-${offset + CHUNK_BYTES - 1}` },
    parseAs: 'arrayBuffer',
    signal: request.signal,
  } as const;
  const { data, response } = await unwrapResponse(
    request.isGamePackage
      ? transferApi.GET('/games/{key}.zip', options)
      : transferApi.GET('/files/{key}', options),
  );
  // A Wi-Fi portal answers 200 with its own page, which must not be stored as the file.
  const contentRange = response.headers.get('Content-Range');
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(contentRange ?? '');
  if (Number(range?.[1]) !== offset || data.byteLength === 0) {
    throw new NetworkError(`Content-Range ${contentRange} has no bytes from offset ${offset}`);
  }
  // Android resolves a cut body with the bytes so far, and the next request continues after them.
  return { bytes: new Uint8Array(data), totalBytes: Number(range?.[2]) };
}

async function downloadMissingBytes(
  context: DownloadContext,
  request: DownloadRequest,
): Promise<void> {
  const { files } = context.adapters;
  const partialPath = `${request.path}.part`;
  let receivedBytes = (await files.getSize(partialPath)) ?? 0;
  try {
    for (let totalBytes = Infinity; receivedBytes < totalBytes;) {
      const chunk = await fetchChunk(context, request, receivedBytes);
      totalBytes = chunk.totalBytes;
      await assertSpaceAvailable(context, totalBytes - receivedBytes);
      await files.append(partialPath, chunk.bytes);
      receivedBytes += chunk.bytes.length;
      request.onProgress?.(receivedBytes, totalBytes);
    }
  } catch (error) {
    // 416 means that an earlier attempt stored every byte and stopped before the move.
    const isAlreadyComplete = error instanceof ApiError && error.statusCode === 416;
    if (!isAlreadyComplete) throw error;
  }
  await files.move(partialPath, request.path);
}

const mutexesByFileStore = new WeakMap<FileStore, Map<string, Mutex>>();

function getMutexesByPath(files: FileStore): Map<string, Mutex> {
  const mutexesByPath = mutexesByFileStore.get(files) ?? new Map<string, Mutex>();
  mutexesByFileStore.set(files, mutexesByPath);
  return mutexesByPath;
}

/**
 * Makes sure that the complete file is at `request.path`, resuming an interrupted download.
 * Concurrent calls for one path share its bytes.
 */
export async function downloadFile(
  context: DownloadContext,
  request: DownloadRequest,
): Promise<void> {
  const mutexesByPath = getMutexesByPath(context.adapters.files);
  const mutex = mutexesByPath.get(request.path) ?? new Mutex();
  mutexesByPath.set(request.path, mutex);
  try {
    await mutex.runExclusive(async () => {
      const isDownloaded = (await context.adapters.files.getSize(request.path)) !== null;
      if (!isDownloaded) await downloadMissingBytes(context, request);
    });
  } finally {
    if (!mutex.isLocked()) mutexesByPath.delete(request.path);
  }
}
