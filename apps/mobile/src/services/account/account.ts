import { SYNC_SCOPES } from '@/database/schema/sync';
import { markSyncsCompleted } from '@/database/sync/completedSyncRepository';
import {
  createAccountContext,
  type AccountContext,
  type AccountOptions,
} from '@/services/common/accountContext';
import { monitorConnectivity } from '@/services/common/connectivity';
import { startExportCleanup } from '@/services/common/exportFiles';
import { ExtraDownloads } from '@/services/extras/extraDownloads';
import { startHomeworkReminders } from '@/services/homework/reminders/homeworkReminders';
import { startBookTextDownloads } from '@/services/library/books/bookTexts';
import { mirrorLicences } from '@/services/library/books/licences';
import { startBookDownloads } from '@/services/library/books/startBookDownloads';
import { startFileItemCleanup } from '@/services/library/fileItemCleanup';
import { PlaybackService } from '@/services/media/playbackService';
import { startAttachmentStorage } from '@/services/messages/attachments/attachmentStorage';
import { ClassroomSync } from '@/services/messages/catchUp/classroomSync';
import { startRealtime } from '@/services/messages/catchUp/realtime';
import { DraftService } from '@/services/messages/draftService';
import { createAnnotationClipboard } from '@/services/reader/annotations/annotationClipboard';
import { createAnnotationWriter } from '@/services/reader/annotations/annotationWriter';
import { startHandoutTextDownloads } from '@/services/reader/readingSupport/handoutTexts';
import type { ToolSettingsStore } from '@/services/reader/toolSettings/toolSettings';
import { loadToolSettings } from '@/services/reader/toolSettings/toolSettingsStorage';
import { LibrarySync } from '@/services/sync/librarySync';
import { startAccountSendQueue } from '@/services/sync/sendQueue/accountSendQueue';

import { removeDataExport } from './dataExport';

/** Creates the account's long-lived services. Each one stops when `context.signal` aborts. */
function startServices(context: AccountContext) {
  monitorConnectivity(context.connectivity, context.api, context.signal);
  const licenceMirror = mirrorLicences(context);
  const bookDownloads = startBookDownloads(context);
  startBookTextDownloads({ ...context, bookDownloads });
  startExportCleanup(context);
  startFileItemCleanup(context);
  removeDataExport(context).catch(() => undefined);
  const classroomSync = new ClassroomSync(context);
  const realtime = startRealtime(context, classroomSync);
  realtime.subscribe('library.updated', () => licenceMirror.refresh());
  const playback = new PlaybackService(context);
  startAttachmentStorage(context, playback);
  startHandoutTextDownloads(context);
  startHomeworkReminders(context);
  const annotationWriter = createAnnotationWriter(context);
  const librarySync = new LibrarySync(context);
  return {
    librarySync,
    licenceMirror,
    classroomSync,
    realtime,
    playback,
    extraDownloads: new ExtraDownloads(context),
    bookDownloads,
    sendQueue: startAccountSendQueue(context),
    annotationWriter,
    annotationClipboard: createAnnotationClipboard(),
    drafts: new DraftService({ ...context, annotationWriter, librarySync }),
  };
}

export type Account = AccountContext &
  ReturnType<typeof startServices> & { toolSettings: ToolSettingsStore; close(): Promise<void> };

export async function openAccount(options: AccountOptions): Promise<Account> {
  const abortController = new AbortController();
  const context = await createAccountContext(options, abortController.signal);
  if (options.session.isNewAccount) await markSyncsCompleted(context.database, SYNC_SCOPES);
  const toolSettings = await loadToolSettings(context);
  let closing: Promise<void> | undefined;
  return {
    ...context,
    ...startServices(context),
    toolSettings,
    close() {
      abortController.abort();
      return (closing ??= context.database.close());
    },
  };
}
