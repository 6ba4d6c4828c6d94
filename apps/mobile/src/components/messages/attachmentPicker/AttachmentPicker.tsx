import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Sheet } from '@/components/common/Sheet';
import { ImportSheet } from '@/components/library/ImportSheet';
import { PhotoHandoutSheet } from '@/components/library/photos/PhotoHandoutSheet';
import { listPhotoActions } from '@/components/library/photos/photoSources';
import { useImportBatch } from '@/components/library/useImportBatch';
import { RecordAudioSheet } from '@/components/media/recording/RecordAudioSheet';
import type { LibraryItem } from '@/database/library/libraryRepository';
import type { DraftAttachment } from '@/database/schema/messaging';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import type { PhotoSource } from '@/platform/photos';
import {
  createDraftAttachment,
  type AttachableItem,
} from '@/services/messages/attachments/snapshotAttachments';
import { spacing } from '@/theme';

import { AttachableItemList, type PickableItem } from './AttachableItemList';
import { BookPagesSheet } from './BookPagesSheet';

const TAB_LABELS = {
  book: defineMessage({ id: 'messages.picker.books', defaultMessage: 'Books' }),
  notebook: defineMessage({ id: 'messages.picker.notebooks', defaultMessage: 'Notebooks' }),
  handout: defineMessage({ id: 'messages.picker.handouts', defaultMessage: 'Handouts' }),
  media: defineMessage({ id: 'messages.picker.media', defaultMessage: 'Media' }),
};
const TABS_WITH_BOOKS = ['handout', 'book', 'notebook', 'media'] as const;
const TABS_WITHOUT_BOOKS = ['notebook', 'handout', 'media'] as const;

interface AttachmentPickerProps {
  attachments: DraftAttachment[];
  maxCount?: number;
  /** Called with each change, so closing the sheet in any way keeps the selection. */
  onChange: (attachments: DraftAttachment[]) => void;
  onClose: () => void;
}

/** Selects items from the library, imports a PDF or records audio. A teacher can link book pages. */
export function AttachmentPicker(props: AttachmentPickerProps) {
  const { attachments, maxCount = LIMITS.messageMaxAttachments, onChange, onClose } = props;
  const { formatMessage } = useIntl();
  const tabs = usePermission('message.linkBookPages') ? TABS_WITH_BOOKS : TABS_WITHOUT_BOOKS;
  const [selectedType, setSelectedType] = useState<PickableItem['type']>(tabs[0]);
  const [isRecording, setIsRecording] = useState(false);
  const [photoSource, setPhotoSource] = useState<PhotoSource | null>(null);
  const [linkedBook, setLinkedBook] = useState<LibraryItem<'book'> | null>(null);
  const [excessFileCount, setExcessFileCount] = useState(0);
  const { batch, startImport, closeBatch } = useImportBatch((_collectionId, items) => {
    setSelectedType('handout');
    setExcessFileCount(Math.max(0, attachments.length + items.length - maxCount));
    attachItems(items);
  });
  const isFull = attachments.length >= maxCount;

  function attachItems(items: AttachableItem[]) {
    onChange([...attachments, ...items.map(createDraftAttachment)].slice(0, maxCount));
  }

  function toggleItem(item: PickableItem) {
    setExcessFileCount(0);
    const others = attachments.filter(({ itemId }) => itemId !== item.id);
    if (others.length < attachments.length) onChange(others);
    else if (item.type === 'book') setLinkedBook(item);
    else attachItems([item]);
  }

  if (batch) return <ImportSheet batch={batch} onClose={closeBatch} />;
  if (isRecording) {
    return (
      <RecordAudioSheet
        submitLabel={formatMessage({ id: 'messages.picker.attach', defaultMessage: 'Attach' })}
        onRecorded={(item) => attachItems([item])}
        onClose={onClose}
      />
    );
  }
  if (photoSource) {
    return (
      <PhotoHandoutSheet
        source={photoSource}
        submitLabel={formatMessage({ id: 'messages.picker.attach', defaultMessage: 'Attach' })}
        onImported={(item) => {
          setSelectedType('handout');
          attachItems([item]);
        }}
        onClose={() => setPhotoSource(null)}
      />
    );
  }
  if (linkedBook) {
    return (
      <BookPagesSheet
        book={linkedBook}
        onLinked={(attachment) => onChange([...attachments, attachment])}
        onClose={() => setLinkedBook(null)}
      />
    );
  }

  const sourceButtonProps = { variant: 'tinted', disabled: isFull, style: styles.button } as const;
  // It scrolls with the list, which fixed buttons would crowd out at large text sizes.
  const listHeader = (
    <>
      {excessFileCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={formatMessage(
            {
              id: 'messages.picker.excessFiles',
              defaultMessage:
                '{excessFileCount, plural, one {# PDF} other {# PDFs}} not attached: the limit is {maxCount, plural, one {# attachment} other {# attachments}}. Everything you imported is saved in Handouts.',
            },
            { excessFileCount, maxCount },
          )}
        />
      )}
      <View style={styles.sources}>
        <Button
          {...sourceButtonProps}
          icon="document-attach-outline"
          label={formatMessage({ id: 'messages.picker.importPdf', defaultMessage: 'Import PDF' })}
          onPress={() => void startImport('handout')}
        />
        <Button
          {...sourceButtonProps}
          icon="mic-outline"
          label={formatMessage({
            id: 'messages.picker.recordAudio',
            defaultMessage: 'Record audio',
          })}
          onPress={() => setIsRecording(true)}
        />
        {listPhotoActions(setPhotoSource).map((action) => (
          <Button key={action.icon} {...sourceButtonProps} {...action} />
        ))}
      </View>
    </>
  );
  return (
    <Sheet
      hasOwnList
      title={formatMessage({ id: 'messages.picker.attach', defaultMessage: 'Attach' })}
      subtitle={formatMessage(
        {
          id: 'messages.picker.selectedCount',
          defaultMessage: '{count, number} of {maxCount, number} chosen. You send a copy.',
        },
        { count: attachments.length, maxCount },
      )}
      footer={
        <Button
          label={formatMessage({ id: 'common.done', defaultMessage: 'Done' })}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <View style={styles.tabs}>
        <ChipRow horizontalPadding={spacing.md}>
          {tabs.map((type) => (
            <Chip
              key={type}
              label={formatMessage(TAB_LABELS[type])}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ChipRow>
      </View>
      <AttachableItemList
        key={selectedType}
        type={selectedType}
        attachments={attachments}
        isFull={isFull}
        header={listHeader}
        onToggle={toggleItem}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the sheet's padding, so the chips scroll to its edge.
  tabs: { marginHorizontal: -spacing.md },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '44%', paddingHorizontal: spacing.gap },
});
