import fc from 'fast-check';
import { PATH_LIKE_TEXTS, PROTOTYPE_KEYS } from './invalid-values.js';
import type { Schema } from './openapi-routes.js';

// Values that fit a field's schema, so they reach the services, which may accept or reject them.

const EXTREME_TEXTS_BY_FORMAT: Record<string, string[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  date: ['0001-01-01', '1999-12-31', '2000-01-01', '2400-02-29', '2999-12-31', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '1582-10-10T00:00:00Z',
    '9999-12-31T23:59:59.999999999Z',
    '9999-12-31T23:59:59-23:59',
  ],
  email: [
    '\uD83D@school.example',
    '"a\r\nb"@school.example',
    '"a,b"@school.example',
    'İ@école.example',
  ],
};

const TIME_ZONES = ['Pacific/Kiritimati', 'Etc/GMT+12', 'utc', 'EST5EDT', 'CET', 'PST', '+14:00'];

const unusualText = fc.oneof(
  fc.constantFrom(
    ...PATH_LIKE_TEXTS,
    ...PROTOTYPE_KEYS,
    ' ',
    '\\u0000',
    '\'"\\%_{},',
    '$1',
    'NULL',
  ),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
);

function listNumbers({ minimum = 0, maximum = Number.MAX_SAFE_INTEGER, type }: Schema): number[] {
  const numbers = [minimum, maximum, 2 ** 15, 2 ** 31, ...(type === 'number' ? [5e-324, 0.5] : [])];
  return numbers.filter((number) => number >= minimum && number <= maximum);
}

function createDateTexts(format: string): fc.Arbitrary<string> {
  return fc
    .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, format === 'date' ? 10 : undefined));
}

function createTexts({ format = '', maxLength = 100_000 }: Schema, isTimeZone: boolean) {
  if (isTimeZone) return { examples: TIME_ZONES, arbitrary: unusualText };
  const examples = EXTREME_TEXTS_BY_FORMAT[format];
  if (format === 'uuid') return { examples, arbitrary: fc.uuid() };
  if (format.startsWith('date')) return { examples, arbitrary: createDateTexts(format) };
  // Random text is incompressible, which matters to the size limit of an index entry.
  const longText = fc.string({ minLength: Math.min(maxLength, 10_000), maxLength, size: 'xsmall' });
  return {
    examples: examples ?? ['\uD83D', 'a\uDE00', '😀'.repeat(Math.min(maxLength, 10_000))],
    arbitrary: fc.oneof(unusualText, longText),
  };
}

/** Returns the values that each run tries, and an arbitrary for further ones. */
export function createExtremeValues(
  schema: Schema,
  name: unknown,
  validValue: unknown,
): { examples?: unknown[]; arbitrary: fc.Arbitrary<unknown> } {
  if (schema.enum) return { arbitrary: fc.constantFrom(...schema.enum) };
  switch (schema.type) {
    case 'string':
      return createTexts(schema, name === 'timeZone');
    case 'integer':
    case 'number':
      return {
        examples: listNumbers(schema),
        arbitrary: fc.integer({ min: schema.minimum, max: schema.maximum }),
      };
    case 'array': {
      const [element] = validValue as unknown[];
      const repeatElement = (length: number) => Array.from({ length }, () => element);
      return {
        examples: [[], repeatElement(schema.maxItems ?? 1000)],
        arbitrary: fc.nat(5).map(repeatElement),
      };
    }
    case 'object':
      return {
        examples: [{}],
        arbitrary: fc
          .tuple(fc.constantFrom(...PROTOTYPE_KEYS, '\0', '\uD83D', 'ownerId'), fc.jsonValue())
          .map(([key, value]) => ({ ...(validValue as object), [key]: value })),
      };
    default:
      return { arbitrary: fc.boolean() };
  }
}
