import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { ApiException } from '../../common/errors/api-exception.js';
import type { ByteRange, FileStorage } from '../../storage/file-storage.js';
import type { ReadableFile } from './file-access.repository.js';

/** A request for several ranges gets the whole file, as RFC 9110 allows. */
function getRequestedRange(
  request: Request,
  response: Response,
  sizeBytes: number,
): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (typeof ranges === 'number') {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiException(416, 'range_not_satisfiable', 'This part of the file does not exist.');
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function setFileHeaders(response: Response, file: ReadableFile, range?: ByteRange): void {
  response.setHeader('Content-Type', file.mimeType ?? 'application/octet-stream');
  response.setHeader('Content-Length', range ? range.end - range.start + 1 : file.sizeBytes);
  response.setHeader('Accept-Ranges', 'bytes');
  response.setHeader('ETag', `"${file.key}"`);
  if (range) {
    response.status(206);
    response.setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
}

export async function sendFile(
  storage: FileStorage,
  file: ReadableFile,
  request: Request,
  response: Response,
): Promise<void> {
  const range = getRequestedRange(request, response, file.sizeBytes);
  const content = request.method === 'HEAD' ? [] : await storage.read(file.key, range);
  setFileHeaders(response, file, range);
  await pipeline(content, response);
}
