import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { getLastPageIndex } from '../../database/readingPositionRepository';
import { useAccount } from '../../hooks/useAccount';
import type { RootRoutes, RootScreenProps } from '../../navigation/routes';
import type { Account } from '../../services/account';
import { useTheme } from '../../theme';
import { useReaderHomework } from '../submissions/reader/useReaderHomework';
import { loadReaderDocument } from './document/documentLoaders';
import { Reader } from './Reader';
import { ReaderLayout } from './ReaderLayout';

async function openItem(account: Account, { itemType, itemId, pageIndex }: RootRoutes['Reader']) {
  const document = await loadReaderDocument(account, itemType, itemId);
  const requestedIndex = pageIndex ?? (await getLastPageIndex(account.database, itemId));
  return { document, initialPageIndex: clamp(requestedIndex, 0, document.pageCount - 1) };
}

function LoadingPage() {
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label="Opening" size="large" color={colors.primary} />
    </View>
  );
}

export function ReaderScreen({ route: { params } }: RootScreenProps<'Reader'>) {
  const account = useAccount();
  const screenId = useId();
  const { data, error, refetch } = useQuery({
    queryKey: ['readerItem', screenId, params],
    queryFn: () => openItem(account, params),
    staleTime: Infinity,
    gcTime: 0,
  });
  const isReady = !useReaderHomework(params.itemType, params.itemId).isPending && !!data;
  return (
    <Screen hasMiniPlayerSlot={!isReady}>
      {isReady ? (
        <Reader
          key={params.itemId}
          itemType={params.itemType}
          itemId={params.itemId}
          {...data}
          reloadDocument={() => refetch({ throwOnError: true })}
        />
      ) : (
        <ReaderLayout topBar={<StackHeader title="" />} bottomBar={null}>
          {error ? (
            <ErrorState title="This did not open" error={error} onRetry={refetch} />
          ) : (
            <LoadingPage />
          )}
        </ReaderLayout>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
