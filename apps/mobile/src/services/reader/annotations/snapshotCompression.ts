import { fromByteArray, toByteArray } from 'base64-js';
import { Gunzip, gzipSync } from 'fflate';

/** Deflate expands by at most 1,032 times, so one step exceeds the bound by at most 16 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;
/** On handwriting, higher levels take several times as long and save about a tenth. */
const COMPRESSION_LEVEL = 1;

/** Returns `bytes` as gzip in Base64. */
export function compressPart(bytes: Uint8Array): string {
  return fromByteArray(gzipSync(bytes, { level: COMPRESSION_LEVEL, mtime: 0 }));
}

/** Throws as soon as the output exceeds `maxBytes`, whatever size the gzip trailer declares. */
export function decompressPart(part: string, maxBytes: number): Uint8Array {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const stream = new Gunzip((chunk) => {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) throw new RangeError(`The part exceeds maxBytes ${maxBytes}`);
    chunks.push(chunk);
  });
  const input = toByteArray(part);
  for (let offset = 0; offset < input.length; offset += INFLATE_STEP_BYTES) {
    const end = offset + INFLATE_STEP_BYTES;
    stream.push(input.subarray(offset, end), end >= input.length);
  }
  const output = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}
