import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { clamp } from 'react-native-reanimated';

import { getLastPageIndex } from '@/database/reader/readingPositionRepository';
import { usePermission } from '@/hooks/account/usePermission';
import { useAccount } from '@/hooks/common/useAccount';
import type { RootRoutes } from '@/navigation/routes';
import type { Account } from '@/services/account/account';
import { loadReaderDocument } from '@/services/reader/document/documentLoaders';

import { useReaderHomework } from './homeworkBars/useReaderHomework';
import { Reader } from './Reader';
import { ReaderPlaceholder } from './ReaderPlaceholder';

async function openItem(account: Account, { itemType, itemId, pageIndex }: RootRoutes['Reader']) {
  const document = await loadReaderDocument(account, itemType, itemId);
  const requestedIndex =
    pageIndex ?? (await getLastPageIndex(account.database, itemId, document.defaultPageIndex));
  return { document, initialPageIndex: clamp(requestedIndex, 0, document.pageCount - 1) };
}

export function ReaderLoader({ params }: { params: RootRoutes['Reader'] }) {
  const account = useAccount();
  const loaderId = useId();
  const { data, error, refetch } = useQuery({
    queryKey: ['readerItem', loaderId, params.linkId],
    queryFn: () => openItem(account, params),
    staleTime: Infinity,
    gcTime: 0,
  });
  const homework = useReaderHomework(params.itemType, params.itemId, params.linkId);
  const canReview = usePermission('submission.review');
  if (homework.isPending || !data) return <ReaderPlaceholder error={error} onRetry={refetch} />;
  return (
    <Reader
      itemType={params.itemType}
      itemId={params.itemId}
      linkId={params.linkId}
      {...data}
      isPageRequested={params.pageIndex !== undefined}
      isCorrecting={canReview && homework.data?.owner?.kind === 'submission'}
    />
  );
}
