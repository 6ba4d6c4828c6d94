import { useState } from 'react';

import type { Attachment } from '../../database/attachmentRepository';
import { findItem } from '../../database/libraryRepository';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRootNavigation, type RootRoutes } from '../../navigation/routes';
import { isBookLink } from '../../services/attachments/attachmentFiles';
import { RedeemCodeSheet } from '../RedeemCodeSheet';

export function getReaderParams(attachment: Attachment): RootRoutes['Reader'] {
  const pageIndex = attachment.firstPageIndex ?? undefined;
  return isBookLink(attachment)
    ? { itemType: 'book', itemId: attachment.itemId, pageIndex }
    : { itemType: 'attachment', itemId: attachment.id, pageIndex };
}

/** Opens pages in the Reader. Render `redeemSheet`: book pages need the user's own copy. */
export function useOpenAttachment(attachment: Attachment, onOpen?: () => void) {
  const { database } = useAccount();
  const navigation = useRootNavigation();
  const [isRedeeming, setIsRedeeming] = useState(false);

  function openReader() {
    onOpen?.();
    navigation.navigate('Reader', getReaderParams(attachment));
  }

  const openBook = useAction(async () => {
    if (await findItem(database, 'book', attachment.itemId)) openReader();
    else setIsRedeeming(true);
  });
  return {
    openAttachment: attachment.type === 'book' ? () => openBook.mutate() : openReader,
    redeemSheet: isRedeeming && (
      <RedeemCodeSheet
        subtitle={`To open “${attachment.title}”, type the code from your own book.`}
        onRedeemed={(bookId) => bookId === attachment.itemId && openReader()}
        onClose={() => setIsRedeeming(false)}
      />
    ),
  };
}
