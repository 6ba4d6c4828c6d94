import { useState } from 'react';

import { usePermission } from '@/hooks/account/usePermission';
import type { ReaderItemType } from '@/services/reader/document/readerDocument';
import { isInPageRange } from '@/utils/library/bookPages';

import { CorrectionBar } from './CorrectionBar';
import { SubmissionBar } from './SubmissionBar';
import { useReaderHomework } from './useReaderHomework';

interface HomeworkBarProps {
  itemType: ReaderItemType;
  itemId: string;
  pageIndex: number;
  /** The attachment that linked to this book. */
  linkId?: string;
}

/** "Hand in" for a student on a homework's pages, and "Return" for a teacher on a student's. */
export function HomeworkBar({ itemType, itemId, pageIndex, linkId }: HomeworkBarProps) {
  const canComplete = usePermission('homework.complete');
  const canReview = usePermission('submission.review');
  const { owner, bookLinks } = useReaderHomework(itemType, itemId, linkId).data ?? {};
  const [sheetAttachmentId, setSheetAttachmentId] = useState<string | null>(null);
  if (owner?.kind === 'submission') {
    return canReview && <CorrectionBar homeworkId={owner.homeworkId} attachmentId={itemId} />;
  }
  if (!canComplete) return null;

  // An open sheet keeps its homework when other homework arrives for the page.
  const link =
    bookLinks?.find(({ attachment }) => attachment.id === sheetAttachmentId) ??
    bookLinks?.find(({ attachment }) => isInPageRange(attachment, pageIndex));
  const homeworkId = (owner ?? link)?.homeworkId;
  if (!homeworkId) return null;

  const attachmentId = link?.attachment.id ?? itemId;
  return (
    <SubmissionBar
      key={homeworkId}
      homeworkId={homeworkId}
      attachmentId={attachmentId}
      isSheetOpen={attachmentId === sheetAttachmentId}
      onOpenSheet={() => setSheetAttachmentId(attachmentId)}
      onCloseSheet={() => setSheetAttachmentId(null)}
    />
  );
}
