import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';

import type { Attachment } from '@/database/messages/attachmentRepository';
import { annotations } from '@/database/schema/annotations';
import { messages } from '@/database/schema/classroom';
import type { AttachmentContent, DraftAttachment } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { getIntl } from '@/i18n/intl';
import {
  getAnnotatedItemId,
  listNewlyAnnotatedIds,
  listSubmittableAttachments,
  type SubmittableAttachment,
} from '@/services/homework/submissions/homeworkAttachments';
import type { SubmissionContent } from '@/services/homework/submissions/submissionSends';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';

import { useAnnotationRefresh, type RefreshStatus } from './useAnnotationRefresh';
import { useDefaultPages } from './useDefaultPages';

const NO_ANNOTATION_CAPTIONS = defineMessages({
  pending: {
    id: 'homework.submit.annotationsPending',
    defaultMessage: 'Looking for your writing…',
  },
  current: {
    id: 'homework.submit.noAnnotations',
    defaultMessage: 'You have not written on it yet',
  },
  unavailable: {
    id: 'homework.submit.noLocalAnnotations',
    defaultMessage: 'No writing on this device',
  },
});

export interface SubmittableRow {
  key: string;
  attachment: AttachmentContent;
  caption?: string;
  isSelected: boolean;
  toggle: () => void;
  /** Set for the student's own notebook, whose pages can be chosen. */
  onChangePages?: (attachment: DraftAttachment) => void;
}

/** Received pages with no annotations to submit. */
export interface BlankRow {
  attachment: Attachment;
  caption: string;
}

function describeOption(
  { isCorrectedCopy, hasAnnotations }: SubmittableAttachment,
  status: RefreshStatus,
) {
  const caption = hasAnnotations
    ? getIntl().formatMessage({
        id: 'homework.submit.hasAnnotations',
        defaultMessage: 'With your writing',
      })
    : getIntl().formatMessage(NO_ANNOTATION_CAPTIONS[status]);
  return isCorrectedCopy
    ? getIntl().formatMessage(
        { id: 'homework.submit.correctedCopy', defaultMessage: 'Corrected copy · {caption}' },
        { caption },
      )
    : caption;
}

/**
 * Of an original and its corrected copies, selects the one that is open and those with new annotations.
 * When there is none, it selects the newest one with annotations.
 */
function isSelectedByDefault(
  option: SubmittableAttachment,
  options: SubmittableAttachment[],
  preferredIds: string[],
) {
  const versions = options.filter(
    ({ attachment, hasAnnotations }) =>
      hasAnnotations && attachment.itemId === option.attachment.itemId,
  );
  const preferred = versions.filter(({ attachment }) => preferredIds.includes(attachment.id));
  return preferred.length > 0 ? preferred.includes(option) : option === versions[0];
}

/** Unlike a message's handout, a submission always includes the student's annotations. */
function completeSelection(
  attachment: DraftAttachment,
  defaultPageIds: string[] = [],
): DraftAttachment {
  const pageIds = attachment.selection?.pageIds ?? defaultPageIds;
  const pageSelection = attachment.type === 'notebook' && { pageIds };
  return { ...attachment, selection: { includesAnnotations: true, ...pageSelection } };
}

export function useSubmissionSelection(
  message: HomeworkMessage,
  { openItem, openAttachmentId }: { openItem?: DraftAttachment; openAttachmentId?: string },
) {
  const account = useAccount();
  const [own, setOwn] = useState(openItem ? [openItem] : []);
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const { data, isFetching } = useLocalQuery({
    queryKey: ['submittableAttachments', message.id],
    tables: [annotations, messages],
    read: async (database) => {
      const options = await listSubmittableAttachments(database, message);
      return {
        options,
        newlyAnnotatedIds: await listNewlyAnnotatedIds(account, message.id, options),
      };
    },
    gcTime: 0,
  });
  const { options = [], newlyAnnotatedIds = [] } = data ?? {};
  const preferredIds = newlyAnnotatedIds.concat(openAttachmentId ?? []);
  const notebookIds = own.filter(({ type }) => type === 'notebook').map(({ itemId }) => itemId);
  const defaultPages = useDefaultPages(notebookIds, message.sentAt);
  const refreshStatus = useAnnotationRefresh(
    data?.options.map(({ attachment }) => getAnnotatedItemId(attachment)).concat(notebookIds),
  );
  // The fetched annotations count only once the options have been read again. The status never
  // returns to `pending`, which disables Hand in and would drop a press that is under way.
  const [status, setStatus] = useState<RefreshStatus>('pending');
  const isSettled = !isFetching && refreshStatus !== 'pending';
  if (isSettled && status !== refreshStatus) setStatus(refreshStatus);

  const blankRows: BlankRow[] = options
    .filter(({ hasAnnotations }) => !hasAnnotations)
    .map((option) => ({ attachment: option.attachment, caption: describeOption(option, status) }));
  const receivedRows = options
    .filter(({ hasAnnotations }) => hasAnnotations)
    .map((option) => {
      const { attachment } = option;
      const isSelected =
        choicesById[attachment.id] ?? isSelectedByDefault(option, options, preferredIds);
      const toggleSelection = () =>
        setChoicesById({ ...choicesById, [attachment.id]: !isSelected });
      const caption = describeOption(option, status);
      return { key: attachment.id, attachment, caption, isSelected, toggle: toggleSelection };
    });
  const replaceOwn = (changed: DraftAttachment) =>
    setOwn(own.map((other) => (other.itemId === changed.itemId ? changed : other)));
  const ownRows = own.map((attachment) => ({
    key: attachment.itemId,
    attachment: completeSelection(attachment, defaultPages.pageIdsByItemId[attachment.itemId]),
    onChangePages:
      attachment.type === 'notebook' && !defaultPages.isLoading ? replaceOwn : undefined,
    isSelected: true,
    toggle: () => setOwn(own.filter((other) => other !== attachment)),
  }));
  const rows: SubmittableRow[] = [...receivedRows, ...ownRows];
  const content: SubmissionContent = {
    received: receivedRows.filter((row) => row.isSelected).map((row) => row.attachment),
    own: ownRows.map(({ attachment }) => attachment),
  };
  return { rows, blankRows, content, own, setOwn, status, isLoadingPages: defaultPages.isLoading };
}
