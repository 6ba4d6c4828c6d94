import { ApiError, LIMITS, NetworkError, unwrap, type ApiClient } from '@deskleaf/api-client';
import type { Semaphore } from 'async-mutex';

import type { QueuedFile } from '../database/schema/sendQueue';
import type { FileStore } from '../platform/fileStore';

interface UploadContext {
  adapters: { files: FileStore };
  transferApi: ApiClient;
}

export interface UploadRequest extends QueuedFile {
  sizeBytes: number;
  /** Held for one chunk at a time, so uploads that share it take turns and memory stays bounded. */
  semaphore: Semaphore;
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
  const header = { 'Content-Range': `bytes ${range}/${sizeBytes}` };
  const { receivedBytes } = await unwrap(
    transferApi.PUT('/files/{key}', {
      params: { path: { key }, query: { kind }, header },
      headers: { 'Content-Type': 'application/octet-stream' },
      // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
      body: bytes && '',
      bodySerializer: () => bytes,
      signal,
    }),
  );
  // A Wi-Fi portal can answer 200 with a body of its own.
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
 * Uploads the bytes that the server does not have yet. The first request carries none, so a file
 * over a limit or the quota is refused before any transfer, and a complete file costs one request.
 */
export async function uploadFile(context: UploadContext, request: UploadRequest): Promise<void> {
  const { semaphore, sizeBytes, onProgress } = request;
  let receivedBytes = await semaphore.runExclusive(() => putRange(context, request, '*'));
  onProgress?.(receivedBytes);
  while (receivedBytes < sizeBytes) {
    const offset = receivedBytes;
    receivedBytes = await semaphore.runExclusive(() => sendChunk(context, request, offset));
    onProgress?.(receivedBytes);
  }
}
