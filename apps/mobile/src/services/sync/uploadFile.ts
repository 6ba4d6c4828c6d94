import { ApiError, LIMITS, NetworkError, unwrap, type ApiClient } from '@deskleaf/api-client';
import { Mutex, Semaphore } from 'async-mutex';

import type { QueuedFile } from '@/database/schema/sendQueue';
import type { FileStore } from '@/platform/fileStore';

const MAX_CONCURRENT_CHUNKS = 2;

interface UploadContext {
  adapters: { files: FileStore };
  transferApi: ApiClient;
}

interface UploadRequest extends QueuedFile {
  sizeBytes: number;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** Sends `bytes` as `range`, or asks for the state without them. Returns the server's offset. */
async function putRange(
  { transferApi }: UploadContext,
  { key, kind, sizeBytes, signal }: UploadRequest,
  range: string,
  bytes?: Uint8Array,
): Promise<number> {
  // eslint-disable-next-line deskleaf/no-bare-text -- an HTTP header value
  const header = { 'Content-Range': `bytes ${range}/${sizeBytes}` };
  const progress = await unwrap(
    transferApi.PUT('/files/{key}', {
      params: { path: { key }, query: { kind }, header },
      headers: { 'Content-Type': 'application/octet-stream' },
      // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
      body: bytes && '',
      bodySerializer: () => bytes,
      signal,
    }),
  );
  // A Wi-Fi portal can answer 200 with its own body, and Android reports a cut body as empty.
  const receivedBytes = progress?.receivedBytes;
  if (!Number.isInteger(receivedBytes)) {
    throw new NetworkError(`The response for key ${key} has receivedBytes ${receivedBytes}`);
  }
  return receivedBytes;
}

async function sendChunk(
  context: UploadContext,
  request: UploadRequest,
  offset: number,
): Promise<number> {
  const length = Math.min(LIMITS.uploadChunkBytes, request.sizeBytes - offset);
  if (length === 0) return offset;
  const bytes = await context.adapters.files.readBytes(request.path, offset, length);
  try {
    return await putRange(context, request, `${offset}-${offset + length - 1}`, bytes);
  } catch (error) {
    const isOffsetMismatch = error instanceof ApiError && error.code === 'offset_mismatch';
    if (isOffsetMismatch) return error.details?.receivedBytes ?? 0;
    throw error;
  }
}

/**
 * Returns an `uploadFile` function. Its calls interleave by chunk, so memory is bounded and a small
 * file does not wait for a large one. Concurrent calls for one key share their chunks.
 */
export function createFileUploader(context: UploadContext) {
  const chunkSemaphore = new Semaphore(MAX_CONCURRENT_CHUNKS);
  const uploadsByKey = new Map<string, { mutex: Mutex; receivedBytes: number }>();

  return async function uploadFile(request: UploadRequest): Promise<void> {
    const upload = uploadsByKey.get(request.key) ?? { mutex: new Mutex(), receivedBytes: 0 };
    uploadsByKey.set(request.key, upload);

    function advanceOffset(send: () => Promise<number>): Promise<void> {
      return upload.mutex.runExclusive(async () => {
        upload.receivedBytes = await chunkSemaphore.runExclusive(send);
        request.onProgress?.(upload.receivedBytes);
      });
    }

    // The first request has no body, so a file over a limit is rejected before any transfer.
    await advanceOffset(() => putRange(context, request, '*'));
    while (upload.receivedBytes < request.sizeBytes) {
      await advanceOffset(() => sendChunk(context, request, upload.receivedBytes));
    }
  };
}
