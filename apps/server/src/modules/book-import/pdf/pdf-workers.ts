import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import {
  assertWithinLimit,
  InputError,
  rejectAsFault,
} from '../../../common/errors/input-error.js';
import { LIMITS } from '../../../common/limits.js';
import type { PdfSummary } from '../../../pdf/pdf-document.js';
import type { InspectionResult, RenderedPage } from './pdf.worker.js';

// Resolves to the compiled worker from both src/ and dist/.
const WORKER_URL = new URL(
  '../../../../dist/modules/book-import/pdf/pdf.worker.js',
  import.meta.url,
);

function createWorkerPool<Task, Result>(name: string, pdfPath: string, threadCount: number) {
  return new Piscina<Task, Result>({
    filename: WORKER_URL.href,
    name,
    workerData: pdfPath,
    minThreads: threadCount,
    maxThreads: threadCount,
  });
}

export async function inspectPdf(pdfPath: string): Promise<PdfSummary> {
  const pool = createWorkerPool<null, InspectionResult>('inspectDocument', pdfPath, 1);
  const result = await pool.run(null).finally(() => pool.destroy());
  if ('isPasswordRequired' in result) {
    throw new InputError([
      result.isPasswordRequired
        ? 'needs a password to open; export it without one'
        : 'is not a PDF, or is damaged',
    ]);
  }
  if (result.pageCount === 0) throw new InputError(['has no pages']);
  assertWithinLimit('page count', result.pageCount, LIMITS.bookMaxPages);
  return result;
}

/**
 * Renders every page, one thread per core, and returns the results of `handlePage` in page order.
 * After a failure or an abort it waits for the pages in progress, so that no `handlePage` call
 * outlives it.
 */
export async function renderPages<T>(
  { path, pageCount }: { path: string; pageCount: number },
  signal: AbortSignal,
  handlePage: (page: RenderedPage, pageIndex: number) => Promise<T>,
): Promise<T[]> {
  const threadCount = Math.min(availableParallelism(), pageCount);
  const pool = createWorkerPool<number, RenderedPage>('renderPage', path, threadCount);
  // The second task of each thread renders while the first one's images are being stored.
  const limitConcurrency = pLimit(threadCount * 2);
  const failure = new AbortController();
  const tasks = Array.from({ length: pageCount }, (_, pageIndex) =>
    limitConcurrency(async () => {
      signal.throwIfAborted();
      failure.signal.throwIfAborted();
      const page = await pool
        .run(pageIndex)
        .catch(rejectAsFault(`${path}: page ${pageIndex + 1} cannot be rendered`));
      return handlePage(page, pageIndex);
    }),
  );
  try {
    return await Promise.all(tasks);
  } finally {
    failure.abort();
    await Promise.allSettled(tasks);
    await pool.destroy();
  }
}
