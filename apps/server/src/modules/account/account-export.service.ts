import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { LIMITS } from '../../common/limits.js';
import { FileStorage } from '../../storage/file-storage.js';
import { defineAttemptLimit } from '../attempts/attempt-limit.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { ProfilesRepository } from '../auth/profiles.repository.js';
import { SessionsService } from '../auth/sessions.service.js';
import { SyncRecordsRepository } from '../sync/sync-records.repository.js';
import { AccountExportRepository } from './account-export.repository.js';
import type { ZipEntry } from './write-zip.js';

const EXPORT_LIMIT = defineAttemptLimit('export', LIMITS.exportMaxAttempts);

// With the key, this many 4-byte characters stay under the 255 bytes of a file name.
const FILE_TITLE_MAX_LENGTH = 50;

function getFilePath(file: {
  key: string;
  kind: string;
  title: string | null;
  extension: string | null;
}): string {
  const safeTitle = (file.title ?? file.kind).replace(/[^\p{L}\p{M}\p{N} -]+/gu, '_');
  const name = [...safeTitle].slice(0, FILE_TITLE_MAX_LENGTH).join('');
  return `files/${name} ${file.key}.${file.extension ?? 'bin'}`;
}

function createJsonEntry(path: string, readValue: () => unknown): ZipEntry {
  const openStream = async () =>
    Readable.from([Buffer.from(JSON.stringify(await readValue(), null, 2))]);
  return { path, isCompressible: true, openStream };
}

function createJsonLinesEntry(path: string, readPages: () => AsyncIterable<unknown[]>): ZipEntry {
  // zlib visits the thread pool once for each chunk, so a chunk holds a page of lines.
  async function* generateChunks() {
    for await (const values of readPages()) {
      yield values.map((value) => `${JSON.stringify(value)}\n`).join('');
    }
  }
  const openStream = () => Readable.from(generateChunks(), { objectMode: false });
  return { path, isCompressible: true, openStream };
}

@Injectable()
export class AccountExportService {
  constructor(
    private readonly repository: AccountExportRepository,
    private readonly profiles: ProfilesRepository,
    private readonly sessions: SessionsService,
    private readonly syncRecords: SyncRecordsRepository,
    private readonly attempts: AttemptsService,
    private readonly storage: FileStorage,
  ) {}

  /** Throws what an export would throw for the limit, without counting an export. */
  async assertExportAvailable(userId: string): Promise<void> {
    await this.attempts.consumeAttempt(EXPORT_LIMIT, userId);
    await this.attempts.refundAttempt(EXPORT_LIMIT, userId);
  }

  async listEntries(user: AuthenticatedUser): Promise<ZipEntry[]> {
    await this.attempts.consumeAttempt(EXPORT_LIMIT, user.id);
    const { repository } = this;
    const fileRows = await repository.findFiles(user.id);
    const files = fileRows.map((file) => ({ ...file, path: getFilePath(file) }));
    return [
      createJsonEntry('profile.json', () => this.readProfile(user)),
      createJsonEntry('books.json', () => repository.findBooks(user.id)),
      createJsonEntry('book-codes.json', () => repository.findRedeemedCodes(user.id)),
      createJsonEntry('classes.json', () => repository.findClasses(user.id)),
      createJsonEntry('groups.json', () => repository.findGroups(user.id)),
      createJsonEntry('muting.json', () => repository.findMutedClasses(user.id)),
      createJsonEntry('messages.json', () => repository.findSentMessages(user.id)),
      createJsonEntry('returned-work.json', () => repository.findReceivedReturns(user.id)),
      createJsonEntry('homework-progress.json', () => repository.findHomeworkProgress(user.id)),
      createJsonLinesEntry('library.jsonl', () => this.syncRecords.streamPages(user.id)),
      createJsonEntry('files.json', () => files),
      ...files.map(({ path, key }) => ({
        path,
        isCompressible: false,
        openStream: () => this.storage.readObject(key),
      })),
    ];
  }

  private async readProfile(user: AuthenticatedUser) {
    const { id, displayName, email, role, createdAt } = (await this.profiles.findById(user.id))!;
    return {
      id,
      displayName,
      email,
      role,
      createdAt,
      devices: await this.sessions.listDevices(user),
    };
  }
}
