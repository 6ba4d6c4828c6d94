import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

export function createConfigError(...problems: string[]): Error {
  return new Error(`Invalid configuration. ${problems.join('; ')}`);
}

/** Trims each variable, and treats an empty one as unset. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const variables = mapValues(environment, (value) => value?.trim() || undefined);
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  throw createConfigError(
    ...result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`),
  );
}
