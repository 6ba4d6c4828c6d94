import { SYNC_SCOPES } from '@/database/schema/sync';
import { markSyncsCompleted } from '@/database/sync/completedSyncRepository';
import { createAccountContext, type AccountContext, type AccountOptions } from './accountContext';
import { removeDataExport } from './accountData/dataExport';
import { createAnnotationWriter } from './annotations/annotationWriter';
import { startAttachmentStorage } from './attachments/attachmentStorage';
import { startBookTextDownloads } from './books/bookTexts';
import { mirrorLicences } from './books/licences';
import { startBookDownloads } from './books/startBookDownloads';
import { ClassroomSync } from './classroom/classroomSync';
import { startRealtime } from './classroom/realtime';
import { monitorConnectivity } from './connectivity';
import { startExportCleanup } from './exportFiles';
import { ExtraDownloads } from './extras/extraDownloads';
import { startFileItemCleanup } from './library/fileItemCleanup';
import { DraftService } from './messages/draftService';
import { PlaybackService } from './playback/playbackService';
import { startHandoutTextDownloads } from './reading/handoutTexts';
import { startHomeworkReminders } from './reminders/homeworkReminders';
import { startAccountSendQueue } from './sendQueue/accountSendQueue';
import { LibrarySync } from './sync/librarySync';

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
    drafts: new DraftService({ ...context, annotationWriter, librarySync }),
  };
}

export type Account = AccountContext &
  ReturnType<typeof startServices> & { close(): Promise<void> };

export async function openAccount(options: AccountOptions): Promise<Account> {
  const abortController = new AbortController();
  const context = await createAccountContext(options, abortController.signal);
  if (options.session.isNewAccount) await markSyncsCompleted(context.database, SYNC_SCOPES);
  let closing: Promise<void> | undefined;
  return {
    ...context,
    ...startServices(context),
    close() {
      abortController.abort();
      return (closing ??= context.database.close());
    },
  };
}
