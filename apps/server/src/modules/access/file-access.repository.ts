import { Injectable } from '@nestjs/common';
import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { bookLicences } from '../../database/schema/catalog.schema.js';
import { isAttachedForUser } from './attachment-access.sql.js';
import { type FileRow, files } from '../../database/schema/files.schema.js';

export type ReadableFile = Pick<FileRow, 'key' | 'kind' | 'sizeBytes' | 'mimeType'>;

/** The one definition of who may read a file. */
@Injectable()
export class FileAccessRepository {
  private readonly readableFileQuery;

  constructor(database: Database) {
    const userId = sql.placeholder('userId');
    const isOwner = eq(files.ownerId, userId);
    const holdsLicence = exists(
      database
        .select({ id: bookLicences.id })
        .from(bookLicences)
        .where(
          and(
            eq(bookLicences.ownerId, userId),
            eq(bookLicences.catalogBookId, files.catalogBookId),
          ),
        ),
    );
    const canRead = or(isOwner, holdsLicence, isAttachedForUser(files, userId));

    this.readableFileQuery = database
      .select({
        key: files.key,
        kind: files.kind,
        sizeBytes: files.sizeBytes,
        mimeType: files.mimeType,
      })
      .from(files)
      .where(and(eq(files.key, sql.placeholder('key')), isNull(files.receivedBytes), canRead))
      .prepare('readable_file');
  }

  async findReadableFile(userId: string, key: string): Promise<ReadableFile | undefined> {
    const [file] = await this.readableFileQuery.execute({ userId, key });
    return file;
  }
}
