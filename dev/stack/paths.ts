import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview');
export const SAMPLE_BOOKS_DIRECTORY = join(ROOT_DIRECTORY, 'dev/sample-books');
