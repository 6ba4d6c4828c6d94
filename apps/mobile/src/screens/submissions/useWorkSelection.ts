import { useState } from 'react';

import { annotations } from '../../database/schema/annotations';
import { messages } from '../../database/schema/classroom';
import type { AttachmentContent, DraftAttachment } from '../../database/schema/messaging';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listWorkOptions, type WorkOption } from '../../services/submissions/homeworkWork';
import type { SubmittedWork } from '../../services/submissions/submissionSends';
import type { HomeworkMessage } from '../../utils/homeworkStatus';

export interface WorkRow {
  key: string;
  attachment: AttachmentContent;
  caption?: string;
  isSelected: boolean;
  /** Absent when there is nothing on it to hand in. */
  toggle?: () => void;
}

function describeOption({ isCorrectedCopy, hasWriting }: WorkOption): string {
  const writing = hasWriting ? 'With your writing' : 'You have not written on it yet';
  return isCorrectedCopy ? `Corrected copy · ${writing}` : writing;
}

/** A corrected copy that the student has written on replaces its original, unless that is open. */
function isSelectedByDefault(option: WorkOption, options: WorkOption[], openAttachmentId?: string) {
  const versions = options.filter(
    ({ attachment, hasWriting }) => hasWriting && attachment.itemId === option.attachment.itemId,
  );
  return (
    option ===
    (versions.find(({ attachment }) => attachment.id === openAttachmentId) ?? versions[0])
  );
}

/** Unlike a message's handout, handed-in work always carries the student's writing. */
function includeAnnotations(attachment: DraftAttachment): DraftAttachment {
  return { ...attachment, selection: { includesAnnotations: true } };
}

export function useWorkSelection(
  message: HomeworkMessage,
  { openItem, openAttachmentId }: { openItem?: DraftAttachment; openAttachmentId?: string },
) {
  const [own, setOwn] = useState(openItem ? [openItem] : []);
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const { data: options = [], isLoading } = useLocalQuery({
    queryKey: ['workOptions', message.id],
    tables: [annotations, messages],
    read: (database) => listWorkOptions(database, message),
    gcTime: 0,
  });
  const receivedRows = options.map((option) => {
    const { attachment } = option;
    const isSelected =
      choicesById[attachment.id] ?? isSelectedByDefault(option, options, openAttachmentId);
    const toggle = () => setChoicesById({ ...choicesById, [attachment.id]: !isSelected });
    const caption = describeOption(option);
    return {
      key: attachment.id,
      attachment,
      caption,
      isSelected,
      toggle: option.hasWriting ? toggle : undefined,
    };
  });
  const ownRows = own.map((attachment) => ({
    key: attachment.itemId,
    attachment,
    isSelected: true,
    toggle: () => setOwn(own.filter((other) => other !== attachment)),
  }));
  const rows: WorkRow[] = [...receivedRows, ...ownRows];
  const work: SubmittedWork = {
    received: receivedRows.filter((row) => row.isSelected).map((row) => row.attachment),
    own: own.map(includeAnnotations),
  };
  return { rows, work, setOwn, isLoading };
}
