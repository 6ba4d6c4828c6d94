import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import type { AttachmentContent } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';

import { linkBookPages } from './linkBookPages';
import { PageRangeFields } from './PageRangeFields';

interface BookPagesSheetProps {
  book: { id: string; title: string };
  onLinked: (attachment: AttachmentContent) => void;
  onClose: () => void;
}

export function BookPagesSheet({ book, onLinked, onClose }: BookPagesSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [pageRange, setPageRange] = useState({ firstLabel: '', lastLabel: '' });
  const link = useGuardedMutation({
    mutationFn: () => linkBookPages(account, book.id, pageRange),
    onSuccess(attachment) {
      onLinked(attachment);
      onClose();
    },
  });
  return (
    <Sheet
      title={book.title}
      subtitle={formatMessage({
        id: 'messages.bookPages.subtitle',
        defaultMessage: 'Students open these pages in their own copy.',
      })}
      onClose={onClose}
    >
      <PageRangeFields values={pageRange} onChange={setPageRange} />
      <ErrorBanner error={link.error} />
      <Button
        label={formatMessage({ id: 'messages.bookPages.attach', defaultMessage: 'Attach pages' })}
        isLoading={link.isPending}
        onPress={() => link.mutate()}
      />
    </Sheet>
  );
}
