import { mkdir, readFile, writeFile } from 'node:fs/promises';

import openapiTypescript, { astToString } from 'openapi-typescript';

const ROOT_DIRECTORY = new URL('../../../', import.meta.url);
const DOCUMENT_PATH = 'apps/server/openapi.json';
const ANNOTATION_SCHEMA_PATH = 'apps/server/src/modules/sync/annotation-schema.ts';
const OUTPUT_DIRECTORY = new URL('../src/generated/', import.meta.url);

function readSource(sourcePath) {
  return readFile(new URL(sourcePath, ROOT_DIRECTORY), 'utf8');
}

function writeOutput(fileName, sourcePath, content) {
  const header = `// Generated from ${sourcePath} by \`npm run generate:api\`. Do not edit.\n\n`;
  return writeFile(new URL(fileName, OUTPUT_DIRECTORY), header + content);
}

const document = JSON.parse(await readSource(DOCUMENT_PATH));
// Without this option, a request field that has a default becomes required.
const schema = astToString(await openapiTypescript(document, { defaultNonNullable: false }));
const limits = `export const LIMITS = ${JSON.stringify(document['x-limits'], null, 2)} as const;\n`;
const version = [
  `export const API_VERSION = '${document.info.version}';`,
  `export const API_VERSION_HEADER = '${document['x-version-header']}';\n`,
].join('\n');
// The source is copied, because JSON Schema cannot express its refinements.
const annotationSchema = (await readSource(ANNOTATION_SCHEMA_PATH)).replace(
  '../../common/limits.js',
  './limits',
);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeOutput('schema.ts', DOCUMENT_PATH, schema);
await writeOutput('limits.ts', DOCUMENT_PATH, limits);
await writeOutput('version.ts', DOCUMENT_PATH, version);
await writeOutput('annotationSchema.ts', ANNOTATION_SCHEMA_PATH, annotationSchema);
