import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import {
  dismissConversionNotice,
  listConvertedNotebooks,
} from '@/database/annotatedAttachmentRepository';
import { libraryItems } from '@/database/schema/library';
import { annotatedAttachments, unconfirmedMessages } from '@/database/schema/messaging';
import { listLostMessages } from '@/database/unconfirmedMessageRepository';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useRootNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils/format';

function ConversionBanner({ id, title }: { id: string; title: string }) {
  const { database } = useAccount();
  const openItem = useOpenItem();
  const dismiss = useAction(() => dismissConversionNotice(database, id));
  function openNotebook(): void {
    dismiss.mutate();
    openItem({ type: 'notebook', id });
  }
  return (
    <Banner
      tone="primary"
      icon="book-outline"
      message={`“${title}” was removed. Your writing on it is now a notebook in your library.`}
      action={
        <View style={styles.actions}>
          <Button label="Open" variant="link" onPress={openNotebook} />
          <IconButton icon="close" label="Dismiss" onPress={() => dismiss.mutate()} />
        </View>
      }
    />
  );
}

/** Tells the user where their writing went after a removal, and what a restore has lost. */
export function KeptWorkBanners() {
  const navigation = useRootNavigation();
  const { data } = useLocalQuery({
    queryKey: ['keptWorkNotices'],
    tables: [annotatedAttachments, libraryItems, unconfirmedMessages],
    read: async (database) => ({
      notebooks: await listConvertedNotebooks(database),
      lostCount: (await listLostMessages(database)).length,
    }),
  });
  if (!data) return null;
  return (
    <>
      {data.lostCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={`Your school’s server lost ${formatCount(data.lostCount, 'message')} that you sent.`}
          action={
            <Button
              label="Review"
              variant="link"
              onPress={() => navigation.navigate('KeptItems')}
            />
          }
        />
      )}
      {data.notebooks.map((notebook) => (
        <ConversionBanner key={notebook.id} {...notebook} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
