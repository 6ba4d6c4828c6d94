import { canSeeContent } from '../../access/audience.sql.js';
import { isWithdrawnFile } from '../../access/attachment-access.sql.js';

const A4_WIDTH_POINTS = 595;

/** The JSON array of the attachments of `message` that match `condition`, as `member` sees them. */
export function selectAttachments(condition = 'true'): string {
  return `(
    select json_agg(json_build_object(
      'id', attachment.id, 'type', attachment.type, 'itemId', attachment.item_id,
      'title', attachment.title, 'paper', attachment.paper,
      'fileKey', case when ${canSeeContent('member')} and not ${isWithdrawnFile('member')}
        then attachment.file_key end,
      'snapshotKey', case when ${canSeeContent('member')} then attachment.snapshot_key end,
      'pageCount', coalesce(attachment.page_count, jsonb_array_length(file.pages)),
      'firstPageIndex', attachment.first_page_index,
      'pageSizes', case when attachment.page_height is null then file.pages else jsonb_build_array(
        jsonb_build_object('width', ${A4_WIDTH_POINTS}, 'height', attachment.page_height)
      ) end,
      'durationSec', file.duration_sec, 'sizeBytes', file.size_bytes,
      'mimeType', file.mime_type, 'extension', file.extension
    ) order by attachment.position)
    from attachments attachment left join files file on file.key = attachment.file_key
    where attachment.message_id = message.id and ${condition}
  )`;
}
