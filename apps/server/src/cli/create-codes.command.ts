import { z } from 'zod';
import { parseFields } from '../common/errors/input-error.js';
import { LIMITS } from '../common/limits.js';
import { runWithBookImportService } from './run-with-book-import-service.js';

const argumentsSchema = z.object({
  count: z.coerce
    .number({ error: `must be an integer from 1 to ${LIMITS.bookCodeMaxCount}` })
    .int()
    .min(1)
    .max(LIMITS.bookCodeMaxCount),
});

export async function runCreateCodes(bookId: string, countText: string): Promise<void> {
  const { count } = parseFields(argumentsSchema, { count: countText });
  const codes = await runWithBookImportService((service) =>
    service.createCodes(bookId.trim(), count),
  );
  console.log(codes.join('\n'));
}
