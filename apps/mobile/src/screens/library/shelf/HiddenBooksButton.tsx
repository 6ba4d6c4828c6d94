import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Cover } from '@/components/library/Cover';
import { describeItem } from '@/components/library/describeItem';
import { listDeletedItems, type LibraryItem } from '@/database/library/libraryRepository';
import { libraryItems } from '@/database/schema/library';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { restoreItem } from '@/services/library/libraryItems';
import { dismissToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';

import { ROW_COVER_WIDTH } from './ItemRow';

/** Opens the list of hidden books. Renders nothing while there are none. */
export function HiddenBooksButton() {
  const { data: books = [] } = useLocalQuery({
    queryKey: ['hiddenBooks'],
    tables: [libraryItems],
    read: (database) => listDeletedItems(database, 'book'),
  });
  return books.length > 0 && <HiddenBooks books={books} />;
}

function HiddenBooks({ books }: { books: LibraryItem<'book'>[] }) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const restore = useAction((book: LibraryItem) => restoreItem(account, book));
  return (
    <>
      <Button
        label={formatMessage(
          {
            id: 'library.books.hiddenCount',
            defaultMessage: '{count, plural, one {# hidden book} other {# hidden books}}',
          },
          { count: books.length },
        )}
        icon="eye-off-outline"
        variant="link"
        style={styles.button}
        onPress={() => {
          // The Undo toast of the book that was just hidden would cover the sheet.
          dismissToast();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet
          title={formatMessage({ id: 'library.books.hiddenTitle', defaultMessage: 'Hidden books' })}
          subtitle={formatMessage({
            id: 'library.books.hiddenHint',
            defaultMessage: 'They are still yours, with all your notes.',
          })}
          onClose={() => setIsOpen(false)}
        >
          <View style={styles.rows}>
            {books.map((book) => (
              <ListRow
                key={book.id}
                title={book.title}
                subtitle={describeItem(book)}
                leading={<Cover item={book} width={ROW_COVER_WIDTH} />}
                trailingAction={
                  <Button
                    label={formatMessage({ id: 'library.item.restore', defaultMessage: 'Restore' })}
                    aria-label={formatMessage(
                      { id: 'library.item.restoreNamed', defaultMessage: 'Restore {title}' },
                      { title: book.title },
                    )}
                    variant="link"
                    style={styles.button}
                    onPress={() => restore.mutate(book)}
                  />
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.sm },
  rows: { gap: spacing.sm },
});
