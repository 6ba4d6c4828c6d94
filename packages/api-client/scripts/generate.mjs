import { mkdir, readFile, writeFile } from 'node:fs/promises';

import openapiTypescript, { astToString } from 'openapi-typescript';

const DOCUMENT_URL = new URL('../../../apps/server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/generated/', import.meta.url);
const HEADER =
  '// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const document = JSON.parse(await readFile(DOCUMENT_URL, 'utf8'));
// Without this option, a request field that has a default becomes required.
const schema = astToString(await openapiTypescript(document, { defaultNonNullable: false }));
const limits = `export const LIMITS = ${JSON.stringify(document['x-limits'], null, 2)} as const;\n`;
const version = [
  `export const API_VERSION = '${document.info.version}';`,
  `export const API_VERSION_HEADER = '${document['x-version-header']}';\n`,
].join('\n');

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('schema.ts', OUTPUT_DIRECTORY), HEADER + schema);
await writeFile(new URL('limits.ts', OUTPUT_DIRECTORY), HEADER + limits);
await writeFile(new URL('version.ts', OUTPUT_DIRECTORY), HEADER + version);
