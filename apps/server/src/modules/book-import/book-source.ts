import { stat } from 'node:fs/promises';
import { dirname, extname, join, parse } from 'node:path';
import { collectFaults, InputError, locateFaults } from '../../common/errors/input-error.js';
import { LIMITS } from '../../common/limits.js';
import {
  type BookAsset,
  COVER_MAX_PIXELS,
  type MediaAsset,
  readMediaAsset,
  convertImage,
} from './book-assets.js';
import {
  type BookDetails,
  bookDetailsSchema,
  type ManifestExtra,
  readManifest,
} from './book-manifest.js';
import { checkFileSize, readBookPath, resolveExistingPath } from './book-paths.js';
import { readGamePackage } from './game/game-package.js';
import type { PdfSummary } from '../../pdf/pdf-document.js';
import { inspectPdf } from './pdf/pdf-workers.js';

const MANIFEST_FILE_NAME = 'book.json';
// Authoring tools put these in the title of a document that has none.
const PLACEHOLDER_TITLE = /^(untitled\b|Microsoft \w+ - )|\.(docx?|odt|indd|qxd|dvi|tex|pdf)$/i;

export interface SourceExtra {
  pageIndex: number;
  kind: ManifestExtra['kind'];
  title: string;
  markerPosition: number | null;
  media: (MediaAsset & { caption: string | null })[];
  gamePackage: BookAsset | null;
}

/** A validated book. Nothing of it has been stored yet. */
export interface BookSource {
  details: BookDetails;
  pdf: PdfSummary & { path: string };
  cover: BookAsset | null;
  extras: SourceExtra[];
}

async function readPdf(path: string): Promise<BookSource['pdf']> {
  await checkFileSize(path, LIMITS.bookPdfMaxBytes);
  return { ...(await inspectPdf(path)), path };
}

async function readCover(path: string): Promise<BookAsset> {
  const { kind, content } = await readMediaAsset(path);
  if (kind !== 'image') throw new InputError([`is ${kind}; expected a picture`]);
  return convertImage(content, COVER_MAX_PIXELS);
}

function getAllowedMediaKinds(
  extraKind: 'listen' | 'watch',
  fileCount: number,
): MediaAsset['kind'][] {
  if (extraKind === 'listen') return ['audio'];
  return fileCount === 1 ? ['image', 'video'] : ['image'];
}

async function readExtra(
  directory: string,
  extra: ManifestExtra,
  field: string,
): Promise<SourceExtra> {
  const { kind, title, markerPosition = null } = extra;
  const fields = { kind, title, markerPosition, pageIndex: extra.page - 1 };
  if (extra.kind === 'play') {
    const gamePackage = await readBookPath(directory, `${field}.game`, extra.game, readGamePackage);
    return { ...fields, media: [], gamePackage };
  }

  const allowedKinds = getAllowedMediaKinds(extra.kind, extra.media.length);
  const media = extra.media.map(({ file, caption = null }, index) =>
    readBookPath(directory, `${field}.media[${index}].file`, file, async (path) => {
      const asset = await readMediaAsset(path);
      if (allowedKinds.includes(asset.kind)) return { ...asset, caption };
      throw new InputError([`is ${asset.kind}; expected ${allowedKinds.join(' or ')}`]);
    }),
  );
  return { ...fields, media: await collectFaults(media), gamePackage: null };
}

function assertPagesExist(extras: ManifestExtra[], pageCount: number): void {
  const faults = extras.flatMap(({ page }, index) =>
    page > pageCount ? [`extras[${index}].page: ${page} exceeds the page count ${pageCount}`] : [],
  );
  if (faults.length > 0) throw new InputError(faults);
}

async function readManifestSource(manifestPath: string): Promise<BookSource> {
  const manifest = await readManifest(manifestPath);
  const directory = await resolveExistingPath(dirname(manifestPath));
  const [pdf, cover, extras] = await collectFaults([
    readBookPath(directory, 'pdf', manifest.pdf, readPdf),
    manifest.cover ? readBookPath(directory, 'cover', manifest.cover, readCover) : null,
    collectFaults(
      manifest.extras.map((extra, index) => readExtra(directory, extra, `extras[${index}]`)),
    ),
  ]);
  assertPagesExist(manifest.extras, pdf.pageCount);
  const { title, subtitle, subject, grade, language } = manifest;
  return { details: { title, subtitle, subject, grade, language }, pdf, cover, extras };
}

async function readPdfSource(path: string): Promise<BookSource> {
  const pdf = await readPdf(path);
  const { title, language } = bookDetailsSchema.shape;
  const metadataTitle = PLACEHOLDER_TITLE.test(pdf.title) ? '' : pdf.title;
  const details = {
    title: title.catch(parse(path).name).parse(metadataTitle),
    subject: 'General',
    grade: 0,
    language: language.catch('en').parse(pdf.language),
  };
  return { details, pdf, cover: null, extras: [] };
}

/** Reads a PDF, a book.json or its directory. Throws an `InputError` that lists the faults. */
export async function readBookSource(inputPath: string): Promise<BookSource> {
  const stats = await stat(await locateFaults(inputPath, () => resolveExistingPath(inputPath)));
  const path = stats.isDirectory() ? join(inputPath, MANIFEST_FILE_NAME) : inputPath;
  const isManifest = extname(path).toLowerCase() === '.json';
  return locateFaults(path, () => (isManifest ? readManifestSource(path) : readPdfSource(path)));
}
