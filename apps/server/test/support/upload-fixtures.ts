import { createHash } from 'node:crypto';
import { degrees, PDFDocument, PDFHexString } from 'pdf-lib';

export async function createBlankPdf(pageCount = 1) {
  const document = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) document.addPage([595, 842]);
  return Buffer.from(await document.save());
}

/** Four 600 × 800 pages cropped to 300 × 500, rotated by 0, 90, 180 and 270 degrees. */
export async function createCroppedRotatedPdf() {
  const document = await PDFDocument.create();
  for (const angle of [0, 90, 180, 270]) {
    const page = document.addPage([600, 800]);
    page.setCropBox(50, 120, 300, 500);
    page.setRotation(degrees(angle));
  }
  return Buffer.from(await document.save());
}

// Algorithms 2 and 4 of the standard security handler, revision 2 (ISO 32000-1, 7.6.3).
const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

// OpenSSL 3 no longer provides RC4 by default.
function encryptRc4(key: Buffer, input: Buffer) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swapBytes = (i: number, j: number) => ([state[i], state[j]] = [state[j]!, state[i]!]);
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i]! + key[i % key.length]!) % 256;
    swapBytes(i, j);
  }
  let j = 0;
  return Buffer.from(
    input.map((byte, index) => {
      const i = index + 1;
      j = (j + state[i]!) % 256;
      swapBytes(i, j);
      return byte ^ state[(state[i]! + state[j]!) % 256]!;
    }),
  );
}

/** A one-page encrypted PDF. With an empty `userPassword` it has only an owner password. */
export async function createEncryptedPdf(userPassword: string) {
  const ownerEntry = Buffer.alloc(32, 1);
  const fileId = Buffer.alloc(16, 2);
  const permissions = Buffer.from('c0ffffff', 'hex');
  const paddedPassword = Buffer.concat([Buffer.from(userPassword), PASSWORD_PADDING], 32);
  const key = createHash('md5')
    .update(Buffer.concat([paddedPassword, ownerEntry, permissions, fileId]))
    .digest()
    .subarray(0, 5);

  const document = await PDFDocument.create({ updateMetadata: false });
  document.addPage();
  const { context } = document;
  const toHexString = (bytes: Buffer) => PDFHexString.of(bytes.toString('hex'));
  context.trailerInfo.ID = context.obj([toHexString(fileId), toHexString(fileId)]);
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: permissions.readInt32LE(),
    O: toHexString(ownerEntry),
    U: toHexString(encryptRc4(key, PASSWORD_PADDING)),
  });
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** Silent 8-bit mono PCM at 8 kHz. */
export function createSilentWav(durationSec: number) {
  const sampleRate = 8000;
  const sampleCount = sampleRate * durationSec;
  const wav = Buffer.alloc(44 + sampleCount, 128);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + sampleCount, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate, 28);
  wav.writeUInt16LE(1, 32);
  wav.writeUInt16LE(8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  return wav;
}
