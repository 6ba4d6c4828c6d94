import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import {
  dismissConversionNotice,
  listConvertedNotebooks,
} from '@/database/messages/annotatedAttachmentRepository';
import { listLostMessages } from '@/database/messages/unconfirmedMessageRepository';
import { libraryItems } from '@/database/schema/library';
import { annotatedAttachments, unconfirmedMessages } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useOpenItem } from '@/hooks/library/useOpenItem';
import { useRootNavigation } from '@/navigation/routes';

function ConversionBanner({ id, title }: { id: string; title: string }) {
  const { formatMessage } = useIntl();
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
      message={formatMessage(
        {
          id: 'desk.notice.converted',
          defaultMessage:
            '“{title}” was removed. Your writing on it is now a notebook in your library.',
        },
        { title },
      )}
      action={
        <View style={styles.actions}>
          <Button
            label={formatMessage({ id: 'desk.notice.open', defaultMessage: 'Open' })}
            variant="link"
            onPress={openNotebook}
          />
          <IconButton
            icon="close"
            label={formatMessage({ id: 'desk.notice.dismiss', defaultMessage: 'Dismiss' })}
            onPress={() => dismiss.mutate()}
          />
        </View>
      }
    />
  );
}

/** Tells the user where their annotations are after a removal, and what a restore has lost. */
export function KeptWorkBanners() {
  const { formatMessage } = useIntl();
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
          message={formatMessage(
            {
              id: 'desk.notice.lostMessages',
              defaultMessage:
                'Your school’s server lost {count, plural, one {# message} other {# messages}} that you sent.',
            },
            { count: data.lostCount },
          )}
          action={
            <Button
              label={formatMessage({ id: 'desk.notice.review', defaultMessage: 'Review' })}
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
