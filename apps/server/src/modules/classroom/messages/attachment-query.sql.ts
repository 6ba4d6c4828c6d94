import { and, eq, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  buildJsonObject,
  type ColumnsOf,
  queryBuilder,
  selectIf,
  toLiteral,
} from '../../../database/fragments.sql.js';
import type { PageSize } from '../../files/dto/page-size.dto.js';
import { files } from '../../../database/schema/files.schema.js';
import { canSeeContent, type MemberRole } from '../../access/audience.sql.js';
import { isWithdrawnFile } from '../../access/attachment-access.sql.js';
import type { Attachment } from './dto/attachment.dto.js';
import { attachments, type messages } from '../../../database/schema/messages.schema.js';

const A4_WIDTH_POINTS = 595;

/**
 * The attachments of `message` as `viewer` sees them, or null if it has none. `attachmentIds` is
 * an array that restricts the result.
 */
export function selectAttachments(
  viewer: MemberRole,
  message: ColumnsOf<typeof messages, 'id' | 'kind' | 'removed'>,
  attachmentIds?: SQLWrapper,
): SQL<Attachment[] | null> {
  const isVisible = canSeeContent(viewer, message);
  const isFileVisible = and(isVisible, not(isWithdrawnFile(viewer, message, files)))!;
  const notebookPageSize = buildJsonObject<PageSize>({
    width: toLiteral(A4_WIDTH_POINTS),
    height: attachments.pageHeight,
  });
  const attachment = buildJsonObject<Attachment>({
    id: attachments.id,
    type: attachments.type,
    itemId: attachments.itemId,
    title: attachments.title,
    paper: attachments.paper,
    fileKey: selectIf(isFileVisible, attachments.fileKey),
    snapshotKey: selectIf(isVisible, attachments.snapshotKey),
    pageCount: sql`coalesce(${attachments.pageCount}, jsonb_array_length(${files.pages}))`,
    firstPageIndex: attachments.firstPageIndex,
    pageSizes: sql`case when ${attachments.pageHeight} is null
      then ${files.pages} else jsonb_build_array(${notebookPageSize}) end`,
    durationSec: files.durationSec,
    sizeBytes: files.sizeBytes,
    mimeType: files.mimeType,
    extension: files.extension,
  });
  const query = queryBuilder
    .select({ list: sql`json_agg(${attachment} order by ${attachments.position})` })
    .from(attachments)
    .leftJoin(files, eq(files.key, attachments.fileKey))
    .where(
      and(
        eq(attachments.messageId, message.id),
        attachmentIds && sql`${attachments.id} = any(${attachmentIds})`,
      ),
    );
  return sql`${query}`;
}
