import { LIMITS } from '@deskleaf/api-client';

import type { FileItem } from '@/database/library/fileItemRepository';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { getIntl } from '@/i18n/intl';
import type { RecordedAudio } from '@/platform/audioRecorder';
import type { ImportKind, PickedFile } from '@/platform/filePicker';
import type { AccountContext } from '@/services/common/accountContext';
import { assertSpaceAvailable } from '@/services/common/downloadFile';
import { COVER_LONG_SIDE_PIXELS } from '@/services/library/handoutCovers';
import { UserError } from '@/utils/common/userError';

import { getExtension, getTitleFromFileName } from './fileNames';
import { assertSizeAllowed, UnreadableFileError } from './importLimits';
import { assertNotAborted, storeItem } from './storeItem';

export interface ImportRequest {
  kind: ImportKind;
  file: PickedFile;
  collectionId: string | null;
  /** The account's share of the quota before this file. */
  usedBytes: number;
  signal: AbortSignal;
  onCompressionProgress: (fraction: number) => void;
}

function throwUnreadableFileError(cause: unknown): never {
  throw new UnreadableFileError({ cause });
}

async function readPageSizes({ adapters }: AccountContext, uri: string) {
  const inspection = await adapters.pdfInspector.inspect(uri).catch(throwUnreadableFileError);
  if (inspection.status === 'passwordRequired') {
    throw new UserError(() =>
      getIntl().formatMessage({
        id: 'library.import.passwordProtected',
        defaultMessage: 'This PDF is protected by a password. Import a copy without one.',
      }),
    );
  }
  const pageSizes = inspection.status === 'opened' ? inspection.pageSizes : [];
  if (pageSizes.length === 0) throw new UnreadableFileError();
  if (pageSizes.length > LIMITS.handoutMaxPages) {
    throw new UserError(() =>
      getIntl().formatMessage(
        {
          id: 'library.import.tooManyPages',
          defaultMessage: 'This PDF has too many pages. The limit is {limit}.',
        },
        { limit: LIMITS.handoutMaxPages },
      ),
    );
  }
  return pageSizes;
}

type HandoutRequest = Pick<ImportRequest, 'collectionId' | 'usedBytes' | 'signal'> & {
  file: Omit<PickedFile, 'name'>;
};

export function importHandout(context: AccountContext, request: HandoutRequest, title: string) {
  const { file, collectionId, usedBytes, signal } = request;
  return storeItem<LibraryItem<'handout'>>(context, {
    ...file,
    extension: 'pdf',
    title,
    collectionId,
    signal,
    async describe(uri, base) {
      assertSizeAllowed('handout', base.sizeBytes, usedBytes);
      const pageSizes = await readPageSizes(context, uri);
      return { ...base, type: 'handout', pageSizes, pageCount: pageSizes.length };
    },
    renderPreview: (uri) =>
      context.adapters.pdfInspector.renderPage(uri, 0, COVER_LONG_SIDE_PIXELS),
  });
}

function importMedia(
  context: AccountContext,
  { file, usedBytes, signal }: ImportRequest,
  kind: 'audio' | 'video',
  extension: string,
) {
  const { mediaProcessor } = context.adapters;
  return storeItem<LibraryItem<'media'>>(context, {
    ...file,
    extension,
    title: getTitleFromFileName(file.name),
    signal,
    async describe(uri, base) {
      assertSizeAllowed(kind, base.sizeBytes, usedBytes);
      const durationSec = await mediaProcessor
        .readDurationSec(uri, kind)
        .catch(throwUnreadableFileError);
      if (!Number.isFinite(durationSec) || durationSec < 0) throw new UnreadableFileError();
      return { ...base, type: 'media', kind, extension, durationSec, shared: false };
    },
    renderPreview: kind === 'video' ? mediaProcessor.renderThumbnail : undefined,
  });
}

async function importVideo(context: AccountContext, request: ImportRequest) {
  const { mediaProcessor, filePicker } = context.adapters;
  const { file, signal, onCompressionProgress } = request;
  await assertSpaceAvailable(context, Math.min(file.sizeBytes ?? 0, LIMITS.mediaMaxBytes));
  onCompressionProgress(0);
  const uri = await mediaProcessor
    .compressVideo(file.uri, { signal, onProgress: onCompressionProgress })
    .catch(throwUnreadableFileError);
  try {
    assertNotAborted(signal);
    const extension = (uri === file.uri && getExtension(file.name)) || 'mp4';
    const compressedFile = { name: file.name, uri, sizeBytes: null };
    return await importMedia(context, { ...request, file: compressedFile }, 'video', extension);
  } finally {
    if (uri !== file.uri) filePicker.releaseTemporaryFile(uri);
  }
}

/** Adds a picked file to the library. A rejection is a `UserError`, and leaves no file or row. */
export async function importFile(
  context: AccountContext,
  request: ImportRequest,
): Promise<FileItem> {
  const { kind, file, usedBytes, signal } = request;
  try {
    assertNotAborted(signal);
    if (kind === 'video') return await importVideo(context, request);
    if (file.sizeBytes) assertSizeAllowed(kind, file.sizeBytes, usedBytes);
    return kind === 'handout'
      ? await importHandout(context, request, getTitleFromFileName(file.name))
      : await importMedia(context, request, kind, getExtension(file.name) ?? 'm4a');
  } finally {
    context.adapters.filePicker.releaseTemporaryFile(file.uri);
  }
}

/** The temporary file stays after a failure, so the caller can try again. */
export async function importRecording(
  context: AccountContext,
  { uri, extension, durationSec }: RecordedAudio,
  title: string,
): Promise<LibraryItem<'media'>> {
  const item = await storeItem<LibraryItem<'media'>>(context, {
    uri,
    extension,
    title,
    sizeBytes: null,
    async describe(_uri, base) {
      if (base.sizeBytes === 0)
        throw new UserError(() =>
          getIntl().formatMessage({
            id: 'library.import.emptyRecording',
            defaultMessage: 'Nothing was recorded. Please record again.',
          }),
        );
      return { ...base, type: 'media', kind: 'audio', extension, durationSec, shared: false };
    },
  });
  context.adapters.filePicker.releaseTemporaryFile(uri);
  return item;
}
