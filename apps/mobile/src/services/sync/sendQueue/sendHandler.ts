import type { ApiClient } from '@deskleaf/api-client';

import type { Database, Queryable } from '@/database/database';
import type { FileStore } from '@/platform/fileStore';
import type { ErrorRecord } from '@/utils/common/userError';

/** The part of an account that the queue uses. It needs nothing from React Native. */
export interface SendContext {
  database: Database;
  api: ApiClient;
  transferApi: ApiClient;
  adapters: { files: FileStore };
  signal: AbortSignal;
}

/** Sends the queue entries of one kind. */
export interface SendHandler<Payload = unknown, Result = unknown> {
  /** Stored with each entry, so it must not change between releases. */
  kind: string;
  /** Makes the request. It must be idempotent: it is repeated when the response is lost. */
  send(payload: Payload, context: SendContext): Promise<Result>;
  /** Stores the result, in the transaction that removes the entry. */
  onSent?(transaction: Queryable, payload: Payload, result: Result): Promise<void>;
  /** Runs in the transaction that marks the entry failed. It may discard the entry instead. */
  onFailed?(transaction: Queryable, payload: Payload, failure: ErrorRecord): Promise<void>;
}
