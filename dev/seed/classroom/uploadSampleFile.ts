import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LIMITS, type Schemas, unwrap } from '@deskleaf/api-client';

import type { Account } from '../../stack/api';
import type { SampleFileName } from './sampleClasses';

// The recording is spoken by eSpeak NG. The PDF is printed from the HTML file beside it.
const SAMPLE_FILES = {
  diagram: { type: 'handout', title: 'Water cycle diagram', fileName: 'water-cycle-diagram.pdf' },
  spokenAnswer: { type: 'audio', title: 'Question 2', fileName: 'spoken-answer.mp3' },
} as const;

/** Returns the new file's key. */
export async function uploadBytes(
  { api }: Account,
  kind: 'handout' | 'audio' | 'video' | 'annotationSnapshot',
  bytes: Buffer,
): Promise<string> {
  const key = randomUUID();
  for (let start = 0; start < bytes.length; start += LIMITS.uploadChunkBytes) {
    const chunk = bytes.subarray(start, start + LIMITS.uploadChunkBytes);
    const header = {
      'Content-Range': `bytes ${start}-${start + chunk.length - 1}/${bytes.length}`,
    };
    await unwrap(
      api.PUT('/files/{key}', {
        params: { path: { key }, query: { kind }, header },
        headers: { 'Content-Type': 'application/octet-stream' },
        body: '',
        bodySerializer: () => chunk,
      }),
    );
  }
  return key;
}

/** Adds the file to the owner's library, and returns it as an attachment. */
export async function uploadSampleFile(
  owner: Account,
  name: SampleFileName,
): Promise<Schemas['AttachmentRequest']> {
  const { type, title, fileName } = SAMPLE_FILES[name];
  const bytes = await readFile(join(__dirname, 'files', fileName));
  const item = { id: randomUUID(), title, fileKey: await uploadBytes(owner, type, bytes) };
  if (type === 'handout') await unwrap(owner.api.POST('/handouts', { body: item }));
  else await unwrap(owner.api.POST('/media', { body: item }));
  return { type, itemId: item.id, title, fileKey: item.fileKey };
}
