import { addAbortSignal, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  isCompressible: boolean;
  /** Called when the archive reaches the entry, so only one source is open at a time. */
  openStream: () => Readable | Promise<Readable>;
}

/** Streams an archive under the backpressure of `destination`. A failed source destroys `destination`. */
export async function writeZip(entries: ZipEntry[], destination: Writable): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const failArchive = (error: Error) => output.destroy(error);
  const completion = new AbortController();
  zip.on('error', failArchive);

  for (const { path, isCompressible, openStream } of entries) {
    zip.addReadStreamLazy(path, { compress: isCompressible }, (provideSource) => {
      // yazl neither forwards a source's error nor closes it when the output ends early.
      Promise.resolve(openStream())
        .then((source) => addAbortSignal(completion.signal, source.on('error', failArchive)))
        .then((source) => provideSource(null, source))
        .catch(failArchive);
    });
  }
  zip.end();
  await pipeline(output, destination).finally(() => completion.abort());
}
