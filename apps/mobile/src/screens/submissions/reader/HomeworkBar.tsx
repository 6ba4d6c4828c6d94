import { messages, threads } from '../../../database/schema/classroom';
import { useProfile } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import { findAttachmentHomework, listBookLinks } from '../../../services/submissions/homeworkWork';
import { isInPageRange } from '../../../utils/bookPages';
import type { ReaderItemType } from '../../reader/document/readerDocument';
import { CorrectionBar } from './CorrectionBar';
import { HandInBar } from './HandInBar';

function AttachmentBar({ attachmentId }: { attachmentId: string }) {
  const isTeacher = useProfile().role === 'teacher';
  const { data } = useLocalQuery({
    queryKey: ['attachmentHomework', attachmentId],
    tables: [messages],
    read: (database) => findAttachmentHomework(database, attachmentId),
  });
  if (!data) return null;
  const props = { homeworkId: data.homeworkId, attachmentId };
  if (data.kind === 'submission') return isTeacher && <CorrectionBar {...props} />;
  return !isTeacher && <HandInBar {...props} />;
}

function BookBar({ bookId, pageIndex }: { bookId: string; pageIndex: number }) {
  const today = useToday();
  const { data } = useLocalQuery({
    queryKey: ['bookLinks', bookId, today],
    tables: [messages, threads],
    read: (database) => listBookLinks(database, bookId, today),
  });
  const link = data?.find(({ attachment }) => isInPageRange(attachment, pageIndex));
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

interface HomeworkBarProps {
  itemType: ReaderItemType;
  itemId: string;
  pageIndex: number;
}

/** "Hand in" for a student on a homework's pages, and "Return" for a teacher on a student's. */
export function HomeworkBar({ itemType, itemId, pageIndex }: HomeworkBarProps) {
  const isStudent = useProfile().role === 'student';
  if (itemType === 'attachment') return <AttachmentBar attachmentId={itemId} />;
  return itemType === 'book' && isStudent && <BookBar bookId={itemId} pageIndex={pageIndex} />;
}
