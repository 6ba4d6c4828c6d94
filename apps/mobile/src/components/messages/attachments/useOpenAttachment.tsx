import { RedeemCodeSheet } from '@/components/library/RedeemCodeSheet';
import { findItem } from '@/database/library/libraryRepository';
import type { Attachment } from '@/database/messages/attachmentRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation, type RootRoutes } from '@/navigation/routes';
import { isBookLink } from '@/services/messages/attachments/attachmentFiles';
import { closeDetachedSheet, showDetachedSheet } from '@/stores/common/overlayStore';

export function getReaderParams(attachment: Attachment): RootRoutes['Reader'] {
  const pageIndex = attachment.firstPageIndex ?? undefined;
  return isBookLink(attachment)
    ? { itemType: 'book', itemId: attachment.itemId, pageIndex, linkId: attachment.id }
    : { itemType: 'attachment', itemId: attachment.id, pageIndex };
}

/** Opens pages in the Reader. Book pages need the user's own copy, so it may ask for its code. */
export function useOpenAttachment(attachment: Attachment, onOpen?: () => void) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const navigation = useRootNavigation();

  function openReader() {
    onOpen?.();
    navigation.navigate('Reader', getReaderParams(attachment));
  }

  const openBook = useAction(async () => {
    if (await findItem(database, 'book', attachment.itemId)) return openReader();
    showDetachedSheet(
      <RedeemCodeSheet
        subtitle={formatMessage(
          {
            id: 'messages.attachment.redeemHint',
            defaultMessage: 'To open “{title}”, type the code from your own book.',
          },
          { title: attachment.title },
        )}
        onRedeemed={(bookId) => bookId === attachment.itemId && openReader()}
        onClose={closeDetachedSheet}
      />,
    );
  });
  return attachment.type === 'book' ? () => openBook.mutate() : openReader;
}
