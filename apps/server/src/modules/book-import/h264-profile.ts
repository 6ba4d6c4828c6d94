import { type FileHandle, open } from 'node:fs/promises';
import { InputError } from '../../common/errors/input-error.js';

/** Baseline, Main and High. Phones do not decode the 10-bit, 4:2:2 and 4:4:4 profiles. */
const PLAYABLE_PROFILE_IDS = [66, 77, 100];
/** The type of the decoder configuration box, then its version. The profile ID follows. */
const CONFIGURATION_MARKER = 'avcC\x01';

async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

async function readMovieBox(file: FileHandle, fileSizeBytes: number): Promise<Buffer> {
  for (let position = 0; position < fileSizeBytes;) {
    const header = await readBytes(file, position, 16);
    const remainingBytes = fileSizeBytes - position;
    // Size 1 announces a 64-bit size, and size 0 means the rest of the file.
    const declaredSize =
      header.readUInt32BE(0) === 1 ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    const boxSize = Math.min(declaredSize || remainingBytes, remainingBytes);
    if (header.toString('latin1', 4, 8) === 'moov') return readBytes(file, position, boxSize);
    position += boxSize;
  }
  throw new InputError(['is damaged: it has no moov box']);
}

/** music-metadata reports the codec of an MP4 video track, but not its profile. */
export async function assertPlayableProfile(path: string, sizeBytes: number): Promise<void> {
  const file = await open(path);
  const movieBox = await readMovieBox(file, sizeBytes).finally(() => file.close());
  const markerIndex = movieBox.indexOf(CONFIGURATION_MARKER);
  if (markerIndex < 0) throw new InputError(['is damaged: it has no H.264 configuration']);
  const profileId = movieBox[markerIndex + CONFIGURATION_MARKER.length] ?? 0;
  if (!PLAYABLE_PROFILE_IDS.includes(profileId)) {
    throw new InputError([
      `uses H.264 profile ${profileId}; expected Baseline, Main or High (8-bit 4:2:0)`,
    ]);
  }
}
