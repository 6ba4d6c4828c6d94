import { Injectable, Logger } from '@nestjs/common';
import pLimit from 'p-limit';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { DELETED_NAMES } from '../../common/deleted-names.js';
import { Database, type Transaction } from '../../database/database.js';
import { CredentialsService } from '../auth/credentials.service.js';
import { ProfilesRepository } from '../auth/profiles.repository.js';
import { ClassesRepository } from '../classroom/classes/classes.repository.js';
import { MembershipsService } from '../classroom/classes/memberships.service.js';
import { EventNotifier } from '../events/event-notifier.js';
import { FileCleanupService } from '../files/file-cleanup.service.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import type { DeletionStatus } from './dto/deletion-status.dto.js';

const FILE_DELETION_CONCURRENCY = 4;

function getAnonymousEmail(profileId: string): string {
  return `deleted:${profileId}`;
}

@Injectable()
export class AccountDeletionService {
  private readonly logger = new Logger(AccountDeletionService.name);

  constructor(
    private readonly database: Database,
    private readonly repository: AccountDeletionRepository,
    private readonly credentials: CredentialsService,
    private readonly profiles: ProfilesRepository,
    private readonly classes: ClassesRepository,
    private readonly memberships: MembershipsService,
    private readonly fileCleanup: FileCleanupService,
    private readonly notifier: EventNotifier,
  ) {}

  async deleteAccount(user: AuthenticatedUser, password: string): Promise<void> {
    await this.credentials.assertPassword(user, password);

    const { classIds, expiredFiles } = await this.database.transaction(async (transaction) => {
      const snapshotKeys = await this.repository.findReturnSnapshotKeys(transaction, user.id);
      const classIds = await this.leaveClasses(transaction, user);
      await this.repository.deleteLibrary(transaction, user.id);
      const expiredFiles = await this.repository.expireFiles(transaction, user.id, snapshotKeys);
      await this.anonymizeProfile(transaction, user);
      await this.repository.deleteKnownDevices(transaction, user.id);
      return { classIds, expiredFiles };
    });

    for (const classId of classIds) await this.notifier.notifyRosterChange(classId);
    // Files that students received stay. The hourly cleanup repeats any deletion that fails here.
    const limitConcurrency = pLimit(FILE_DELETION_CONCURRENCY);
    await Promise.all(
      expiredFiles.map(({ key, ownerId }) =>
        limitConcurrency(() => this.fileCleanup.discardUpload(ownerId!, key)).catch((error) =>
          this.logger.error(error),
        ),
      ),
    );
  }

  async getDeletionStatus(profileId: string): Promise<DeletionStatus> {
    const profile = await this.profiles.findById(profileId);
    return { isDeleted: profile?.email === getAnonymousEmail(profileId) };
  }

  /** Returns the IDs of the classes. */
  private async leaveClasses(
    transaction: Transaction,
    { id: userId, role }: AuthenticatedUser,
  ): Promise<string[]> {
    const classIds = (await this.classes.lockByUser(transaction, userId)).map(({ id }) => id);
    for (const classId of classIds) {
      if (role === 'student') await this.memberships.eraseMembership(transaction, classId, userId);
    }
    if (role === 'student') await this.repository.deleteStudentActivity(transaction, userId);
    else await this.repository.archiveClasses(transaction, userId);
    return classIds;
  }

  /** The row stays for the messages and book codes that refer to it. Its email is not an address. */
  private async anonymizeProfile(
    transaction: Transaction,
    { id, role }: AuthenticatedUser,
  ): Promise<void> {
    await this.credentials.replaceCredentials(transaction, id, null);
    const changes = { email: getAnonymousEmail(id), displayName: DELETED_NAMES[role] };
    await this.profiles.updateProfile(id, changes, transaction);
  }
}
