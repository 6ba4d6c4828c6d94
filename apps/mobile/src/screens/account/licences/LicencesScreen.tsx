import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { MAX_FORM_WIDTH, spacing } from '@/theme';

interface Library {
  name: string;
  licence: string;
  text: string;
}

// `npm run generate:licences` writes the file. It is large, so start-up does not evaluate it.
async function loadLibraries(): Promise<Library[]> {
  const { libraries, texts } = (await import('./licences.json')).default;
  return libraries.map(({ textIndex, ...library }) => ({
    ...library,
    text: texts[textIndex] ?? '',
  }));
}

export function LicencesScreen() {
  const { formatMessage } = useIntl();
  const { screenPadding, windowWidth } = useLayout();
  const {
    data: libraries,
    error,
    refetch,
  } = useQuery({ queryKey: ['openSourceLicences'], queryFn: loadLibraries });
  const [openLibrary, setOpenLibrary] = useState<Library | null>(null);
  const paddingHorizontal = Math.max(screenPadding, (windowWidth - MAX_FORM_WIDTH) / 2);

  return (
    <Screen>
      <StackHeader
        title={formatMessage({
          id: 'account.licences.title',
          defaultMessage: 'Open-source licences',
        })}
        subtitle={formatMessage({
          id: 'account.licences.subtitle',
          defaultMessage: 'The libraries that Deskleaf is built with',
        })}
      />
      {error ? (
        <ErrorState
          title={formatMessage({
            id: 'account.licences.loadFailed',
            defaultMessage: 'The licences did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      ) : (
        <FlashList
          data={libraries}
          contentContainerStyle={{ paddingHorizontal, paddingVertical: spacing.md }}
          ListEmptyComponent={<SkeletonRows />}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ListRow
                title={item.name}
                subtitle={item.licence}
                trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
                onPress={() => setOpenLibrary(item)}
              />
            </View>
          )}
        />
      )}
      {openLibrary && (
        <Sheet
          title={openLibrary.name}
          subtitle={openLibrary.licence}
          onClose={() => setOpenLibrary(null)}
        >
          <Text variant="detail">{openLibrary.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
