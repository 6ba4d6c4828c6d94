import type { Transaction } from '../../database/database.js';
import type { ClassRow } from '../../database/schema/classes.schema.js';
import type { Audience } from '../../database/schema/threads.schema.js';
import type { ReadableFile } from './file-access.repository.js';
import type { AudienceFilter, ThreadAccess } from './thread-access.repository.js';

/** The class stays locked until the transaction ends, so the permission holds for its writes. */
export interface ClassResource {
  transaction: Transaction;
  classId: string;
}

type ClassPermission = { resource: ClassResource; grant: ClassRow };
type ThreadPermission = { resource: { threadId: string }; grant: ThreadAccess };

/** Each permission, with what identifies its resource and what the check returns. */
interface Permissions {
  /** A teacher of the class archives or restores it. */
  'class.archive': ClassPermission;
  /** A teacher of an unarchived class changes its settings, roster or groups. */
  'class.update': ClassPermission;
  /** A current member reads the thread. */
  'thread.read': ThreadPermission;
  /** A current member of an unarchived thread records their homework progress. */
  'thread.recordProgress': ThreadPermission;
  /** A teacher of an unarchived thread sets replies, corrects homework or returns a submission. */
  'thread.manage': ThreadPermission;
  /** A teacher removes messages, even in the archived thread of a deleted group or former student. */
  'thread.moderate': ThreadPermission;
  /** A current member reads the thread of a class or group. */
  'audience.read': {
    resource: AudienceFilter & { audienceType: 'class' | 'group' };
    grant: ThreadAccess;
  };
  /** A current member sends to the audience's thread. A student needs replies, and no mute. */
  'audience.send': { resource: Audience; grant: ThreadAccess };
  /** The owner, a licence holder or a recipient reads the file. */
  'file.read': { resource: { key: string }; grant: ReadableFile };
}

export type Permission = keyof Permissions;
export type Resource<Name extends Permission> = Permissions[Name]['resource'];
export type Grant<Name extends Permission> = Permissions[Name]['grant'];
