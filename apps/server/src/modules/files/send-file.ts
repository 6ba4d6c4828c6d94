import type { Request, Response } from 'express';
import { ApiException } from '../../common/errors/api-exception.js';
import type { ByteRange, FileStorage } from '../../storage/file-storage.js';
import type { ReadableFile } from '../access/file-access.repository.js';

/** A request for several ranges gets the whole file, as RFC 9110 allows. */
function getRequestedRange(
  request: Request,
  response: Response,
  sizeBytes: number,
): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (typeof ranges === 'number') {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiException('range_not_satisfiable');
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function setFileHeaders(response: Response, file: ReadableFile, range?: ByteRange): void {
  response.setHeader('Content-Type', file.mimeType ?? 'application/octet-stream');
  response.setHeader('Content-Length', range ? range.end - range.start + 1 : file.sizeBytes);
  // Otherwise a stored object that is shorter than `sizeBytes` would leave the client waiting.
  response.strictContentLength = true;
  response.setHeader('Accept-Ranges', 'bytes');
  response.setHeader('ETag', `"${file.key}"`);
  if (range) {
    response.status(206);
    response.setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
}

/** Resolves to true once `chunk` may be overwritten, or to false when the client has disconnected. */
function writeChunk(response: Response, chunk: Uint8Array): Promise<boolean> {
  return new Promise((resolve) => {
    // Node drops the callback of a write to a socket that is closing.
    const handleClose = () => resolve(false);
    response.once('close', handleClose);
    response.write(chunk, (error) => {
      response.off('close', handleClose);
      resolve(!error);
    });
  });
}

export async function sendFile(
  storage: FileStorage,
  file: ReadableFile,
  request: Request,
  response: Response,
): Promise<void> {
  const range = getRequestedRange(request, response, file.sizeBytes);
  if (request.method === 'HEAD') {
    setFileHeaders(response, file, range);
    response.end();
    return;
  }
  const wholeFile = { start: 0, end: file.sizeBytes - 1 };
  for await (const chunk of storage.readChunks(file.key, range ?? wholeFile)) {
    // Until the first chunk is read, a storage failure can still be answered with an error body.
    if (!response.headersSent) setFileHeaders(response, file, range);
    if (!(await writeChunk(response, chunk))) return;
  }
  response.end();
}
