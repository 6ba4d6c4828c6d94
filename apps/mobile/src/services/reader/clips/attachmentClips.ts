// A clip's image is a copy of part of its source, so it must not outlast a removed attachment.

import { omit } from 'es-toolkit';

import type { Queryable } from '@/database/database';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { listClipsOfRemovedAttachments } from '@/database/reader/clipRepository';
import type { Annotation } from '@/database/schema/annotations';
import { listImageKeys } from '@/services/reader/annotations/imageKeys';

/**
 * Reduces an attachment's clip to its reference. A sent copy holds only that, because a removal
 * could not reach the image there. Its reader sees the region in their own copy of the attachment.
 */
export function omitAttachmentImage<Value extends Annotation>(annotation: Value): Value {
  const { content } = annotation;
  if (content.kind !== 'clip' || content.source.itemType !== 'attachment') return annotation;
  return { ...annotation, content: omit(content, ['fileKey']) };
}

/** An undo or a paste can add a clip after the removal of its attachment. */
export function omitRemovedImage(annotation: Annotation, removedAttachmentIds: Set<string>) {
  const { content } = annotation;
  const isRemoved = content.kind === 'clip' && removedAttachmentIds.has(content.source.itemId);
  return isRemoved ? omitAttachmentImage(annotation) : annotation;
}

/** Turns the clips of removed attachments into placeholders, and returns their former image keys. */
export async function removeAttachmentClipImages(transaction: Queryable): Promise<string[]> {
  const clips = await listClipsOfRemovedAttachments(transaction);
  for (const { itemId, ...clip } of clips) {
    const change = { pageId: clip.pageId, removed: [clip], added: [omitAttachmentImage(clip)] };
    await saveAnnotationChange(transaction, itemId, change);
  }
  return listImageKeys(clips);
}
