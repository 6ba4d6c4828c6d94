import { useEffect, useState } from 'react';

import { SettingsRow } from '@/components/common/SettingsRow';
import { listNotebookPages } from '@/database/library/notebookPageRepository';
import { notebookPages, notebooks } from '@/database/schema/library';
import type { DraftAttachment } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { getIntl } from '@/i18n/intl';

import { NotebookPagesSheet } from './NotebookPagesSheet';

const MAX_LISTED_PAGE_COUNT = 6;

function describeSelection(pageNumbers: number[], pageCount: number): string {
  const { formatMessage, formatList } = getIntl();
  const count = pageNumbers.length;
  if (count === pageCount) {
    return formatMessage({ id: 'messages.notebookPages.allPages', defaultMessage: 'All pages' });
  }
  if (count > MAX_LISTED_PAGE_COUNT) {
    return formatMessage(
      {
        id: 'messages.notebookPages.count',
        defaultMessage: '{count, number} of {pageCount, number} pages',
      },
      { count, pageCount },
    );
  }
  return formatMessage(
    {
      id: 'messages.notebookPages.list',
      defaultMessage:
        '{count, plural, =0 {No pages chosen} one {Page {list}} other {Pages {list}}}',
    },
    { count, list: formatList(pageNumbers.map(String)) },
  );
}

interface NotebookPagesRowProps {
  attachment: DraftAttachment;
  onChange: (attachment: DraftAttachment) => void;
}

/** Names the pages of a notebook that will be sent, and opens the sheet that changes them. */
export function NotebookPagesRow({ attachment, onChange }: NotebookPagesRowProps) {
  const { formatMessage } = useIntl();
  const { librarySync } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const { itemId, title, selection } = attachment;
  const { data: pages = [] } = useLocalQuery({
    queryKey: ['notebookPages', itemId],
    tables: [notebooks, notebookPages],
    read: (database) => listNotebookPages(database, itemId),
  });

  useEffect(() => {
    if (isOpen) librarySync.ensureAnnotations(itemId).catch(showErrorToast);
  }, [isOpen, librarySync, itemId]);

  if (pages.length === 0) return null;
  const selectedPages = pages
    .map(({ id }, index) => ({ id, pageNumber: index + 1 }))
    .filter(({ id }) => selection?.pageIds?.includes(id) ?? true);
  const pageNumbers = selectedPages.map(({ pageNumber }) => pageNumber);
  const description = describeSelection(pageNumbers, pages.length);
  return (
    <>
      <SettingsRow
        icon="grid-outline"
        label={formatMessage({
          id: 'messages.notebookPages.choose',
          defaultMessage: 'Choose pages',
        })}
        description={description}
        accessibilityHint={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NotebookPagesSheet
          attachment={attachment}
          pages={pages}
          selectedIds={selectedPages.map(({ id }) => id)}
          onChange={(pageIds) =>
            onChange({ ...attachment, selection: { includesAnnotations: true, pageIds } })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
