import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { groupBy, partition, uniq } from 'es-toolkit';
import { findApiVersionError } from '../../common/api-version.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';
import { Database } from '../../database/database.js';
import { FilesRepository } from '../files/files.repository.js';
import { AccountWrite } from './account-write.js';
import { AnnotationImagesService } from './annotation-images.service.js';
import type {
  SyncOutcome,
  SyncPullRequest,
  SyncPullResponse,
  SyncPushRequest,
  SyncPushResponse,
  SyncRequest,
} from './dto/sync.dto.js';
import { ItemWriterService } from './item-writer.service.js';
import { PageWriterService } from './page-writer.service.js';
import { type ValidChange, validateChange } from './record-types.js';
import { RecordWriterService } from './record-writer.service.js';
import { SyncAccountsRepository } from './sync-accounts.repository.js';
import { SyncRecordsRepository } from './sync-records.repository.js';

const SERVER_DEVICE_ID = 'server';
/** An older app cannot read the records of this version, and would move its cursor past them. */
const PAGE_ID_API_VERSION = 2;

function createUnknownCursorError(): ApiException {
  return new ApiException('sync_cursor_unknown');
}

@Injectable()
export class SyncService {
  private readonly logger = new Logger(SyncService.name);

  constructor(
    private readonly database: Database,
    private readonly accounts: SyncAccountsRepository,
    private readonly records: SyncRecordsRepository,
    private readonly itemWriter: ItemWriterService,
    private readonly pageWriter: PageWriterService,
    private readonly recordWriter: RecordWriterService,
    private readonly files: FilesRepository,
    private readonly images: AnnotationImagesService,
  ) {}

  async pushChanges(
    ownerId: string,
    request: SyncPushRequest,
    apiVersion?: string,
  ): Promise<SyncPushResponse> {
    const { deviceId } = request;
    await this.getVerifiedVersions(ownerId, request);
    const changes = request.changes.map(validateChange);
    const validChanges = changes.filter((change) => change !== undefined);
    await this.images.verifyUploads(ownerId, validChanges);
    return this.runWrite(ownerId, deviceId, async (write) => {
      const outcomesByChange = await this.applyChanges(write, validChanges);
      const { version } = write.account;
      if (write.listChangedRecords().length > 0 && Number(apiVersion) >= PAGE_ID_API_VERSION) {
        write.account.minApiVersion = PAGE_ID_API_VERSION;
      }
      const device = { ownerId, deviceId, seenVersion: version };
      await this.accounts.raiseSeenVersion(device, write.transaction);
      const outcomes = changes.map(
        (change) => (change && outcomesByChange.get(change)) ?? 'invalid',
      );
      return { version, serverTime: Date.now(), outcomes };
    });
  }

  async pullRecords(
    ownerId: string,
    request: SyncPullRequest,
    apiVersion?: string,
  ): Promise<SyncPullResponse> {
    const { deviceId, stream, cursor, itemId } = request;
    const { version, seenVersion, minApiVersion } = await this.getVerifiedVersions(
      ownerId,
      request,
    );
    const versionError = findApiVersionError(apiVersion, minApiVersion);
    if (versionError) throw versionError;
    if (cursor > version) throw createUnknownCursorError();
    if (version > seenVersion) {
      await this.accounts.raiseSeenVersion({ ownerId, deviceId, seenVersion: version });
    }

    const response = { version, serverTime: Date.now(), annotatedItems: [] };
    if (cursor === version) return { ...response, records: [], cursor, hasMore: false };
    const page = await this.records.findPage({ ownerId, cursor, version }, stream, itemId);
    if (stream === 'annotations') return { ...response, ...page };
    const pageRange = { ownerId, cursor, version: page.cursor };
    const annotatedItems = await this.records.findAnnotatedItems(pageRange, deviceId);
    return { ...response, ...page, annotatedItems };
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async purgeExpiredItems(): Promise<void> {
    for (const item of await this.records.findExpiredItems()) {
      await this.runWrite(item.ownerId, SERVER_DEVICE_ID, async (write) => {
        // A device may have restored the item before this transaction took the lock.
        const stored = await this.records.findItem(write.transaction, item);
        if (!stored?.purgeAt || stored.purgeAt > new Date()) return;
        await this.itemWriter.writeItem(write, { itemId: item.itemId, stored, next: null });
      }).catch((error) => this.logger.error(error));
    }
  }

  private async getVerifiedVersions(ownerId: string, { deviceId, knownVersion }: SyncRequest) {
    const versions = await this.accounts.getVersions(ownerId, deviceId);
    if (knownVersion > versions.seenVersion) throw createUnknownCursorError();
    return versions;
  }

  private runWrite<Result>(
    ownerId: string,
    deviceId: string,
    applyWrite: (write: AccountWrite) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      const account = await this.accounts.lockAccount(transaction, ownerId);
      // A write that waited for the account's deletion has just created the row again.
      if (account.version === 0 && !(await this.accounts.hasSessions(transaction, ownerId))) {
        throw ApiException.createUnauthenticated();
      }
      const usedBytes = await this.files.getUsedBytes(ownerId, transaction);
      const freeBytes = LIMITS.storageQuotaBytes - usedBytes;
      const write = new AccountWrite(transaction, account, deviceId, freeBytes);
      const result = await applyWrite(write);
      await this.records.upsertRecords(transaction, write.listChangedRecords());
      await this.images.updateRetention(write);
      await this.accounts.updateAccount(transaction, account);
      return result;
    });
  }

  /** Loads the records of `changes` and of their items. */
  private async loadRecords(write: AccountWrite, changes: ValidChange[]): Promise<void> {
    if (changes.length === 0) return;
    const ids = uniq(changes.flatMap(({ id, itemId }) => [id, itemId]));
    write.addStoredRecords(await this.records.findByIds(write.transaction, write.ownerId, ids));
  }

  /** Items go first, because their state decides what happens to their other records. */
  private async applyChanges(write: AccountWrite, changes: ValidChange[]) {
    const outcomesByChange = new Map<ValidChange, SyncOutcome>();
    const [itemChanges, childChanges] = partition(changes, ({ type }) => type === 'item');
    const [pageChanges, otherChanges] = partition(
      childChanges,
      ({ type }) => type === 'notebookPage',
    );
    await this.loadRecords(write, itemChanges);
    for (const change of itemChanges) {
      outcomesByChange.set(change, await this.itemWriter.applyChange(write, change));
    }
    // Purging an item clears its other records, so those are loaded after the items are written.
    await this.loadRecords(write, childChanges);
    const pageOutcomes = await this.pageWriter.applyChanges(write, pageChanges);
    pageOutcomes.forEach((outcome, change) => outcomesByChange.set(change, outcome));
    const imageRejections = await this.images.reserveImages(write, otherChanges);
    imageRejections.forEach((outcome, change) => outcomesByChange.set(change, outcome));
    const changesByItemId = groupBy(
      otherChanges.filter((change) => !imageRejections.has(change)),
      ({ itemId }) => itemId,
    );
    for (const [itemId, group] of Object.entries(changesByItemId)) {
      const outcomes = await this.recordWriter.applyChanges(write, itemId, group);
      group.forEach((change, index) => outcomesByChange.set(change, outcomes[index]!));
    }
    await this.pageWriter.restoreAnnotatedPages(write);
    return outcomesByChange;
  }
}
