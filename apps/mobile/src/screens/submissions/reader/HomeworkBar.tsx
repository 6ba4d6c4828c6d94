import { useProfile } from '../../../hooks/useAccount';
import { isInPageRange } from '../../../utils/bookPages';
import type { ReaderItemType } from '../../reader/document/readerDocument';
import { CorrectionBar } from './CorrectionBar';
import { HandInBar } from './HandInBar';
import { useReaderHomework } from './useReaderHomework';

interface HomeworkBarProps {
  itemType: ReaderItemType;
  itemId: string;
  pageIndex: number;
}

/** "Hand in" for a student on a homework's pages, and "Return" for a teacher on a student's. */
export function HomeworkBar({ itemType, itemId, pageIndex }: HomeworkBarProps) {
  const isTeacher = useProfile().role === 'teacher';
  const { owner, bookLinks } = useReaderHomework(itemType, itemId).data ?? {};
  if (owner?.kind === 'submission') {
    return isTeacher && <CorrectionBar homeworkId={owner.homeworkId} attachmentId={itemId} />;
  }
  if (isTeacher) return null;
  if (owner) return <HandInBar homeworkId={owner.homeworkId} attachmentId={itemId} />;

  const link = bookLinks?.find(({ attachment }) => isInPageRange(attachment, pageIndex));
  return (
    link && (
      <HandInBar
        key={link.homeworkId}
        homeworkId={link.homeworkId}
        attachmentId={link.attachment.id}
      />
    )
  );
}
