import { execFile, type ExecFileException } from 'node:child_process';
import type { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { isJSON } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { LIMITS } from '../../../common/limits.js';
import type { FileStorage } from '../../../storage/file-storage.js';
import type { FileRow } from '../../../database/schema/files.schema.js';
import type { InspectionResult, TextRecord } from './inspection-result.js';

const WASM_PAGE_BYTES = 64 * 1024;

// Names dist/ explicitly so that it also resolves when tests import this module from src/.
const INSPECTOR_PATH = fileURLToPath(
  new URL('../../../../dist/modules/files/inspection/inspector-main.js', import.meta.url),
);

// A process, because the resourceLimits of a worker thread do not bound WebAssembly memory.
const INSPECTOR_FLAGS = [
  `--wasm-max-mem-pages=${LIMITS.fileInspectionMaxMemoryBytes / WASM_PAGE_BYTES}`,
  `--max-old-space-size=${LIMITS.fileInspectionMaxMemoryBytes / 1024 ** 2}`,
];

// JSON escapes at most double the text; the rest is for the result and the page indexes.
const MAX_OUTPUT_BYTES = 3 * LIMITS.handoutTextMaxBytes;

const limitConcurrency = pLimit(2);

function hasExceededLimit(error: ExecFileException): boolean {
  // `killed` is set by the timeout; V8 aborts when its heap is full.
  return Boolean(error.killed) || error.signal === 'SIGABRT';
}

/** Returns `null` when the inspector wrote no result. An unterminated last line is ignored. */
export function parseInspectorOutput(stdout: string): InspectionResult | null {
  const [resultLine, ...recordLines] = stdout.split('\n').slice(0, -1);
  if (!resultLine) return null;
  const result = JSON.parse(resultLine) as InspectionResult;
  if ('rejection' in result || !result.metadata.pages) return result;

  const records = recordLines.map((line) => JSON.parse(line) as TextRecord);
  const language = records.find((record) => 'language' in record)?.language ?? null;
  const pages = records.filter((record) => 'page' in record).map((record) => record.page);
  return { ...result, text: { language, pages } };
}

export function runInspector(
  content: Readable,
  { kind, sizeBytes }: Pick<FileRow, 'kind' | 'sizeBytes'>,
  timeoutMs = LIMITS.fileInspectionTimeoutSec * 1000,
): Promise<InspectionResult> {
  return new Promise((resolve, reject) => {
    const inspector = execFile(
      process.execPath,
      [...INSPECTOR_FLAGS, INSPECTOR_PATH, kind, String(sizeBytes)],
      { timeout: timeoutMs, killSignal: 'SIGKILL', env: {}, maxBuffer: MAX_OUTPUT_BYTES },
      (error, stdout) => {
        const isAwaitingContent = !content.readableEnded && content.readableLength === 0;
        content.destroy();
        const result = parseInspectorOutput(stdout);
        if (result) resolve(result);
        else if (error?.killed && isAwaitingContent)
          reject(new Error(`The storage did not deliver the file within ${timeoutMs} ms`));
        else if (error && hasExceededLimit(error)) resolve({ rejection: 'unreadable' });
        else reject(new Error(`The inspector failed: ${error?.message ?? 'no output'}`));
      },
    );
    // A storage failure is the server's, and must not be reported as an unreadable file.
    content.on('error', (error) => {
      reject(error);
      inspector.kill();
    });
    // The inspector closes stdin as soon as it has its result, which gives EPIPE here.
    content.pipe(inspector.stdin!).on('error', () => content.destroy());
  });
}

async function inspectSnapshot(content: Readable): Promise<InspectionResult> {
  if (!isJSON(await text(content))) return { rejection: 'unreadable' };
  return {
    metadata: { mimeType: 'application/json', extension: 'json', pages: null, durationSec: null },
  };
}

/** The server never decodes an image, so its signature is all that is checked. */
async function inspectImage(content: Readable): Promise<InspectionResult> {
  const fileType = await fileTypeFromBuffer(await buffer(content));
  if (fileType?.mime !== 'image/jpeg') return { rejection: 'unreadable' };
  return { metadata: { mimeType: 'image/jpeg', extension: 'jpg', pages: null, durationSec: null } };
}

export async function inspectFile(storage: FileStorage, file: FileRow): Promise<InspectionResult> {
  if (file.kind === 'image') return inspectImage(await storage.readObject(file.key));
  if (file.kind === 'annotationSnapshot')
    return inspectSnapshot(await storage.readObject(file.key));
  return limitConcurrency(async () => runInspector(await storage.readObject(file.key), file));
}
