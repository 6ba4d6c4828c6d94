import fc from 'fast-check';
import { LIMITS } from '../../src/common/limits.js';
import type { Field, Schema } from './openapi-routes.js';
import { RawText } from './route-request.js';

// Values that the API must reject.

const UUID = '3f2b8c1e-7a4d-4e9b-8c5f-1d2e3f4a5b6c';
export const PATH_LIKE_TEXTS = [
  '..',
  '../../secret',
  '/tmp/secret',
  '..\\..\\secret',
  `${UUID}/..`,
];
export const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'toString'];

const INVALID_TEXTS_BY_FORMAT: Record<string, string[]> = {
  uuid: [...PATH_LIKE_TEXTS, UUID.slice(1), `${UUID}0`, `${UUID}\n`, `{${UUID}}`, "' or 1=1 --"],
  date: ['2027-02-29', '2027-13-01', '2027-04-31', '0000-01-01', '275760-09-13', '2027-1-1', 'now'],
  'date-time': [
    '2027-02-30T00:00:00Z',
    '2027-01-01T25:00:00Z',
    '2027-01-01T00:00:00',
    '2027-01-01T00:00:00+99:00',
    '+275760-09-13T00:00:00.000Z',
    '-000001-01-01T00:00:00Z',
    'infinity',
  ],
  email: ['pupil', 'pupil@', '@school.example', 'a@b@school.example', 'a\r\nBcc: b@school.example'],
  password: ['x'.repeat(LIMITS.passwordMaxBytes + 1), '€'.repeat(LIMITS.passwordMaxBytes)],
};

const INVALID_HEADER_VALUES: Record<string, string[]> = {
  Range: ['bytes=5-2', 'bytes=-0', 'bytes=-', 'bytes=999999-', `bytes=${'9'.repeat(400)}-`, 'all'],
  'Content-Range': [
    ...['', 'bytes', 'items 0-9/10', 'bytes 0-9/*', 'bytes -1-8/10', 'bytes 9-0/10', 'bytes */0'],
    ...['bytes 0-10/10', 'bytes 0-9/5', 'bytes 0-9/20', 'bytes 0-9/1e3', 'bytes */-1'],
    ...[`bytes */${'9'.repeat(20)}`, `bytes 0-9/${'9'.repeat(400)}`],
    `bytes ${'9'.repeat(400)}-${'9'.repeat(400)}/10`,
  ],
};

const JSON_VALUES_BY_TYPE: Record<string, fc.Arbitrary<unknown>> = {
  string: fc.string(),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 2 })),
  object: fc.dictionary(
    fc.constantFrom(...PROTOTYPE_KEYS, 'length', 'valueOf'),
    fc.jsonValue({ maxDepth: 2 }),
  ),
};

const textWithNul = fc.tuple(fc.string(), fc.string()).map((parts) => parts.join('\0'));

const deeplyNestedJson = fc
  .tuple(
    fc.constantFrom(['[', ']'], ['{"a":', '}']),
    fc.constantFrom(LIMITS.jsonMaxDepth + 1, 40_000),
  )
  .map(([[open, close], depth]) => new RawText(`${open.repeat(depth)}0${close.repeat(depth)}`));

const badPercentEncoding = fc
  .constantFrom('%', '%zz', '%E0%A4%A', '%ED%A0%80', '%C0%AF', '%2e%2e%2f', '%u0000')
  .map((text) => new RawText(text));

function listSchemaViolations(schema: Schema): unknown[] {
  const { format = '', minLength, maxLength, minimum, maximum, maxItems, type } = schema;
  return [
    ...(INVALID_TEXTS_BY_FORMAT[format] ?? []),
    ...(schema.enum ? [...PROTOTYPE_KEYS, schema.enum[0]!.toUpperCase()] : []),
    ...(minLength ? [''] : []),
    // A variation selector is a code point that some validators do not count.
    ...(maxLength ? ['x'.repeat(maxLength + 1), `x${'\uFE0F'.repeat(2 * maxLength + 1)}`] : []),
    ...(minimum === undefined ? [] : [minimum - 1, -1e300, new RawText('-1e999')]),
    ...(maximum === undefined ? [] : [maximum + 1, 1e300, new RawText('1e999')]),
    ...(type === 'integer' ? [1.5] : []),
    ...(maxItems ? [Array.from({ length: maxItems + 1 }, () => UUID)] : []),
  ];
}

function createWrongTypes({ type }: Schema): fc.Arbitrary<unknown> {
  const jsonType = type === 'integer' ? 'number' : type;
  const arbitraries = Object.entries(JSON_VALUES_BY_TYPE)
    .filter(([name]) => name !== jsonType)
    .map(([, arbitrary]) => arbitrary);
  return fc.oneof(...arbitraries);
}

/** Returns the values that each run tries, and an arbitrary for further ones. */
export function createInvalidValues({ keys, schema, isRequired }: Field, validValue: unknown) {
  const [location, name] = keys;
  const examples = [...listSchemaViolations(schema), 'a\0b'];
  const omissions = isRequired ? [undefined] : [];
  switch (location) {
    case 'path':
      return {
        examples: [...examples, ...PATH_LIKE_TEXTS.map((text) => new RawText(text))],
        arbitrary: fc.oneof(
          textWithNul,
          badPercentEncoding,
          fc.string({ unit: 'binary', minLength: 1 }),
        ),
      };
    case 'query':
      return {
        examples: [...examples, ...omissions, '', [validValue, validValue]],
        arbitrary: fc.oneof(textWithNul, badPercentEncoding),
      };
    case 'header':
      return {
        examples: INVALID_HEADER_VALUES[name!]!,
        arbitrary: fc.stringMatching(/^[a-z0-9 ,/-]{1,20}$/).map((text) => `?${text}`),
      };
    case 'body':
      return {
        examples: [...examples, ...omissions, ...(schema.nullable ? [] : [null])],
        arbitrary: fc.oneof(
          { arbitrary: createWrongTypes(schema), weight: 4 },
          textWithNul,
          deeplyNestedJson,
          fc.constant('x'.repeat(LIMITS.jsonBodyMaxBytes)),
        ),
      };
  }
}
