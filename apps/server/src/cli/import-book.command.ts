import { Presets, SingleBar } from 'cli-progress';
import { z } from 'zod';
import { parseFields } from '../common/errors/input-error.js';
import { bookDetailsSchema } from '../modules/book-import/book-manifest.js';
import { readBookSource } from '../modules/book-import/book-source.js';
import { runWithBookImportService } from './run-with-book-import-service.js';

const optionsSchema = bookDetailsSchema
  .extend({
    grade: z.coerce.number({ error: 'must be a number' }).pipe(bookDetailsSchema.shape.grade),
  })
  .partial();

function createInterruptSignal(): AbortSignal {
  const controller = new AbortController();
  // The listeners stay: npm forwards Ctrl-C a second time, which must not end the cleanup.
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () =>
      controller.abort(new Error(`Import cancelled by ${signalName}. Nothing was stored.`)),
    );
  }
  return controller.signal;
}

export async function runImportBook(path: string, options: unknown): Promise<void> {
  const overrides = parseFields(optionsSchema, options, '--');
  const bookId = await runWithBookImportService(async (service) => {
    const source = await readBookSource(path);
    const signal = createInterruptSignal();
    const progressBar = new SingleBar(
      {
        format: '{bar} {value}/{total} pages, {eta_formatted} left',
        stream: process.stderr,
        gracefulExit: false,
        linewrap: true,
      },
      Presets.shades_classic,
    );
    progressBar.start(source.pdf.pageCount, 0);
    return service
      .importBook(
        { ...source, details: { ...source.details, ...overrides } },
        { signal, onPageStored: () => progressBar.increment() },
      )
      .finally(() => progressBar.stop());
  });
  console.log(bookId);
}
