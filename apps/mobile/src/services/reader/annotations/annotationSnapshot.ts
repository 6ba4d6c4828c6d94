import { LIMITS } from '@deskleaf/api-client';
import { z } from 'zod';

import type { Queryable } from '@/database/database';
import { listItemAnnotations } from '@/database/reader/annotationRepository';
import { annotationSchema, type Annotation } from '@/database/schema/annotations';
import { getIntl } from '@/i18n/intl';
import { UserError } from '@/utils/common/userError';
import { isInPageRange, type PageRange } from '@/utils/library/bookPages';

const SNAPSHOT_VERSION = 1;

const headerSchema = z.object({ version: z.int().min(1) });
const snapshotSchema = z.object({ annotations: z.array(annotationSchema) });

export interface SnapshotOptions {
  /** Leaves out the annotations of all other pages. */
  pageRange?: PageRange;
  /** Somebody else's annotations, which go under the item's own. */
  baseAnnotations?: Annotation[];
}

/** Returns the item's annotations as the text of a snapshot file, or `null` when it has none. */
export async function createAnnotationSnapshot(
  database: Queryable,
  itemId: string,
  { pageRange, baseAnnotations = [] }: SnapshotOptions = {},
): Promise<string | null> {
  const annotations = [...baseAnnotations, ...(await listItemAnnotations(database, itemId))].filter(
    ({ pageIndex }) => !pageRange || isInPageRange(pageRange, pageIndex),
  );
  if (annotations.length === 0) return null;
  const snapshot = JSON.stringify({ version: SNAPSHOT_VERSION, annotations });
  if (new TextEncoder().encode(snapshot).length > LIMITS.annotationSnapshotMaxBytes) {
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.snapshot.tooLarge',
        defaultMessage: 'There is too much writing in this to send it.',
      }),
    );
  }
  return snapshot;
}

/** Validates a snapshot from another device. It throws a `UserError` when it is unusable. */
export function parseAnnotationSnapshot(snapshot: string): Annotation[] {
  try {
    const json: unknown = JSON.parse(snapshot);
    if (headerSchema.parse(json).version === SNAPSHOT_VERSION) {
      return snapshotSchema.parse(json).annotations;
    }
  } catch (cause) {
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.snapshot.damaged',
        defaultMessage: 'The writing on this copy is damaged. Ask the sender to send it again.',
      }),
      {
        cause,
      },
    );
  }
  throw new UserError(
    getIntl().formatMessage({
      id: 'reader.snapshot.updateRequired',
      defaultMessage: 'Update Deskleaf to open this copy.',
    }),
  );
}
