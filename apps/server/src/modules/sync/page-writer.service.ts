import { Injectable } from '@nestjs/common';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { type AccountWrite, getRecordBytes } from './account-write.js';
import type { SyncOutcome } from './dto/sync.dto.js';
import { ALL_FIELDS, isRecordDeleted } from './merge-item.js';
import { countPages, isNumberedPage, mergePage, parsePageData } from './merge-page.js';
import {
  getAnnotationPageId,
  getRecordPageId,
  type PageData,
  parseItemData,
  type ValidChange,
} from './record-types.js';
import { SyncRecordsRepository } from './sync-records.repository.js';

const TYPE = 'notebookPage';
/** Sorts after the keys of all numbered pages. */
const RECREATED_PAGE_SORT_KEY = 'e00000';

type PageKey = Pick<ValidChange, 'id' | 'itemId'>;

function findNotebook(write: AccountWrite, itemId: string) {
  const item = parseItemData(write.findRecord({ type: 'item', id: itemId })?.data);
  return item?.type === 'notebook' ? item : undefined;
}

/** Returns false when the record does not fit in the quota. */
function savePage(
  write: AccountWrite,
  key: PageKey,
  page: PageData | null,
  deviceId = write.deviceId,
): boolean {
  const data = page && JSON.stringify(page);
  const stored = write.findRecord({ type: TYPE, id: key.id });
  const isCounted = !isRecordDeleted(write.findRecord({ type: 'item', id: key.itemId }));
  const recordBytes = isCounted ? getRecordBytes(data) - (stored?.sizeBytes ?? 0) : 0;
  if (!write.reserveBytes({ recordBytes, hasMargin: true })) return false;
  write.saveRecord({ ...write.createRow({ ...key, type: TYPE, data }), deviceId });
  return true;
}

/** Writes the records of notebook pages. */
@Injectable()
export class PageWriterService {
  constructor(private readonly records: SyncRecordsRepository) {}

  /** Deletions go last, because a new page can make the deletion of the only other page valid. */
  async applyChanges(write: AccountWrite, changes: ValidChange[]) {
    const outcomesByChange = new Map<ValidChange, SyncOutcome>();
    if (changes.length === 0) return outcomesByChange;
    const itemIds = uniq(changes.map(({ itemId }) => itemId));
    write.addStoredRecords(
      await this.records.findPageRecords(write.transaction, write.ownerId, itemIds),
    );
    for (const change of sortBy(changes, [({ data }) => Number(parsePageData(data)?.isDeleted)])) {
      outcomesByChange.set(change, await this.applyChange(write, change));
    }
    return outcomesByChange;
  }

  /** Brings back the pages that this write has annotated and another device has removed. */
  async restoreAnnotatedPages(write: AccountWrite): Promise<void> {
    const annotatedKeys = write.listChangedRecords().flatMap(({ type, itemId, data }) => {
      const pageId = type === 'annotation' && data ? getAnnotationPageId(data) : undefined;
      return pageId && findNotebook(write, itemId) ? [{ id: `${itemId}:${pageId}`, itemId }] : [];
    });
    if (annotatedKeys.length === 0) return;
    const keys = uniqBy(annotatedKeys, ({ id }) => id);
    const ids = keys.map(({ id }) => id);
    write.addStoredRecords(await this.records.findByIds(write.transaction, write.ownerId, ids));
    for (const key of keys) {
      const stored = write.findRecord({ type: TYPE, id: key.id });
      const page = parsePageData(stored?.data);
      if (page?.isDeleted && stored?.deviceId !== write.deviceId) {
        savePage(write, key, { ...page, isDeleted: false });
      } else if (!page && !isNumberedPage(getRecordPageId(key.id))) {
        // The notebook was purged, and then resent by a device that did not have this page.
        const { paper } = findNotebook(write, key.itemId)!;
        savePage(write, key, { sortKey: RECREATED_PAGE_SORT_KEY, paper, isDeleted: false });
      }
    }
  }

  /** Writes the record even when nothing changes, so that the device pulls the merged result. */
  private async applyChange(write: AccountWrite, change: ValidChange): Promise<SyncOutcome> {
    const { id, itemId, fields } = change;
    const incoming = parsePageData(change.data)!;
    const stored = write.findRecord(change);
    const previous = parsePageData(stored?.data);
    const next = previous ? mergePage(previous, incoming, fields) : incoming;
    if (next.isDeleted && !previous?.isDeleted)
      next.isDeleted = await this.canDeletePage(write, change);

    const isPurged = write.findRecord({ type: 'item', id: itemId })?.data === null;
    const keepsDeleter = previous?.isDeleted && next.isDeleted && !fields.includes('isDeleted');
    const deviceId = keepsDeleter ? stored?.deviceId : write.deviceId;
    const isSaved = savePage(write, { id, itemId }, isPurged ? null : next, deviceId);
    return isSaved ? 'accepted' : 'quota_exceeded';
  }

  /** A notebook keeps its last page, and any page with annotations that the device had not seen. */
  private async canDeletePage(write: AccountWrite, change: ValidChange): Promise<boolean> {
    const { id, itemId, fields } = change;
    // The `baseVersion` of a resent page is that of the resending, not of the deletion.
    const baseVersion = fields.includes(ALL_FIELDS) ? 0 : change.baseVersion;
    const { transaction, ownerId, deviceId } = write;
    const notebook = findNotebook(write, itemId);
    const otherRecords = write
      .listRecords()
      .filter((row) => row.type === TYPE && row.itemId === itemId && row.id !== id);
    if (notebook && countPages(notebook.pageCount, [...otherRecords, change]) < 1) return false;
    const scope = { ownerId, itemId, deviceId, baseVersion, pageId: getRecordPageId(id) };
    return !(await this.records.hasConcurrentAnnotation(transaction, scope));
  }
}
