import type { IncomingHttpHeaders } from 'node:http';
import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';

export interface Chunk {
  start: number;
  length: number;
}

interface UploadRange {
  totalBytes: number;
  /** Null when the request only asks for the upload's state. */
  chunk: Chunk | null;
}

function createRangeError(problem: string): ApiException {
  return new ApiException('content_range_invalid', {
    details: { fields: { 'Content-Range': problem } },
  });
}

export function parseUploadRange(headers: IncomingHttpHeaders): UploadRange {
  const match = headers['content-range']?.match(/^bytes (?:\*|(\d+)-(\d+))\/([1-9]\d*)$/i);
  if (!match) throw createRangeError('Expected "bytes start-end/total" or "bytes */total".');

  const totalBytes = Number(match[3]);
  if (match[1] === undefined) return { totalBytes, chunk: null };

  const start = Number(match[1]);
  const length = Number(match[2]) - start + 1;
  if (length < 1 || length !== Number(headers['content-length'])) {
    throw createRangeError(`The range has ${length} bytes, which differs from Content-Length.`);
  }
  if (start + length > totalBytes) throw createRangeError(`The range exceeds ${totalBytes} bytes.`);
  return { totalBytes, chunk: { start, length } };
}

export function assertChunkLength({ start, length }: Chunk, totalBytes: number): void {
  const expectedLength = Math.min(LIMITS.uploadChunkBytes, totalBytes - start);
  if (length !== expectedLength) {
    throw createRangeError(`The chunk has ${length} bytes instead of ${expectedLength}.`);
  }
}
