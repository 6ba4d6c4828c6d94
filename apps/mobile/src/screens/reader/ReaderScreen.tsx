import { useQuery } from '@tanstack/react-query';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAccount } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routes';
import { loadReaderDocument } from './document/documentLoaders';
import { ReaderLayout } from './ReaderLayout';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>) {
  const { itemType, itemId } = route.params;
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['readerDocument', itemType, itemId],
    queryFn: () => loadReaderDocument(account, itemType, itemId),
    gcTime: 0,
  });
  return (
    <Screen>
      <ReaderLayout topBar={<StackHeader title={data?.title ?? ''} />} bottomBar={null}>
        {error && <ErrorState title="This did not open" error={error} onRetry={refetch} />}
      </ReaderLayout>
    </Screen>
  );
}
