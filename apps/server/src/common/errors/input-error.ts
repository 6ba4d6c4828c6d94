import { z } from 'zod';

/** Faults in the arguments or files of a CLI command. The message has one line per fault. */
export class InputError extends Error {
  constructor(readonly faults: string[]) {
    super(faults.join('\n'));
  }
}

/** Prefixes each fault that `action` throws with the file or field that it concerns. */
export async function locateFaults<T>(location: string, action: () => Promise<T>): Promise<T> {
  try {
    return await action();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    throw new InputError(error.faults.map((fault) => `${location}: ${fault}`));
  }
}

/** Like `Promise.all`, but waits for every task and reports the faults of all of them. */
export async function collectFaults<T extends readonly unknown[] | []>(tasks: T) {
  const results = await Promise.allSettled<readonly unknown[]>(tasks);
  const faults = results.flatMap((result) => {
    if (result.status === 'fulfilled') return [];
    if (result.reason instanceof InputError) return result.reason.faults;
    throw result.reason;
  });
  if (faults.length > 0) throw new InputError(faults);
  return Promise.all(tasks);
}

export function assertWithinLimit(quantity: string, value: number, limit: number): void {
  if (value > limit) throw new InputError([`${quantity} ${value} exceeds the limit of ${limit}`]);
}

/** Returns a rejection handler that reports a parser's error as a fault of the input. */
export function rejectAsFault(description: string): (error: Error) => never {
  return (error) => {
    throw new InputError([`${description} (${error.message.replace(/\s+/g, ' ').trim()})`]);
  };
}

export function parseFields<T>(schema: z.ZodType<T>, input: unknown, fieldPrefix = ''): T {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new InputError(
    result.error.issues.map(({ path, message }) =>
      path.length > 0 ? `${fieldPrefix}${z.core.toDotPath(path)}: ${message}` : message,
    ),
  );
}
