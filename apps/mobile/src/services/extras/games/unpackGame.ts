import { LIMITS } from '@deskleaf/api-client';
import JSZip from 'jszip';

/** File contents by path from the package root. They stay in memory and are never written out. */
export type GameFiles = Map<string, Uint8Array>;

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new RangeError(`${name} ${value} exceeds the limit of ${limit}`);
}

function getEntryName(entry: JSZip.JSZipObject): string {
  // JSZip removes ".." from `name`, which would let the entry replace another one.
  const name = entry.unsafeOriginalName ?? entry.name;
  if (/^([a-z]:|[/\\])/i.test(name) || name.split(/[/\\]/).includes('..')) {
    throw new Error(`Entry name "${name}" points outside the package`);
  }
  return entry.name.normalize();
}

/** Counts bytes as they are inflated, because the size that an archive declares can be false. */
function readEntry(entry: JSZip.JSZipObject, maxBytes: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      stream.pause();
      reject(new RangeError(`Entry "${entry.name}" exceeds the remaining ${maxBytes} bytes`));
    });
    stream.accumulate().then(resolve, reject);
  });
}

export async function unpackGame(archiveBytes: Uint8Array): Promise<GameFiles> {
  const archive = await JSZip.loadAsync(archiveBytes);
  const entries = Object.values(archive.files).filter((entry) => !entry.dir);
  assertWithinLimit('entryCount', entries.length, LIMITS.gameMaxEntryCount);

  const files: GameFiles = new Map();
  let remainingBytes: number = LIMITS.gameMaxUnpackedBytes;
  for (const entry of entries) {
    const name = getEntryName(entry);
    const content = await readEntry(entry, remainingBytes);
    remainingBytes -= content.length;
    files.set(name, content);
  }
  return files;
}
