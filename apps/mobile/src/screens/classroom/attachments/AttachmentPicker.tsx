import { LIMITS } from '@deskleaf/api-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { RecordAudioSheet } from '../../../components/recording/RecordAudioSheet';
import { Sheet } from '../../../components/Sheet';
import type { DraftAttachment } from '../../../database/schema/messaging';
import {
  createDraftAttachment,
  type AttachableItem,
} from '../../../services/attachments/freezeAttachments';
import { spacing } from '../../../theme';
import { AttachableItemList } from './AttachableItemList';

const TABS = [
  { type: 'notebook', label: 'Notebooks' },
  { type: 'handout', label: 'Handouts' },
  { type: 'media', label: 'Media' },
] as const;

interface AttachmentPickerProps {
  attachments: DraftAttachment[];
  /** Called with each change, so closing the sheet in any way keeps the selection. */
  onChange: (attachments: DraftAttachment[]) => void;
  onClose: () => void;
}

/** Selects notebooks, handouts and media from the library, or records audio. */
export function AttachmentPicker({ attachments, onChange, onClose }: AttachmentPickerProps) {
  const [selectedType, setSelectedType] = useState<AttachableItem['type']>('notebook');
  const [isRecording, setIsRecording] = useState(false);
  const isFull = attachments.length >= LIMITS.messageMaxAttachments;

  function toggleAttachment(attachment: DraftAttachment) {
    const others = attachments.filter(({ itemId }) => itemId !== attachment.itemId);
    onChange(others.length < attachments.length ? others : [...attachments, attachment]);
  }

  if (isRecording) {
    return (
      <RecordAudioSheet
        submitLabel="Attach"
        onRecorded={(item) => toggleAttachment(createDraftAttachment(item))}
        onClose={onClose}
      />
    );
  }
  const footer = (
    <View style={styles.footer}>
      <Button
        variant="tinted"
        icon="mic-outline"
        label="Record audio"
        disabled={isFull}
        style={styles.button}
        onPress={() => setIsRecording(true)}
      />
      <Button label="Done" style={styles.button} onPress={onClose} />
    </View>
  );
  return (
    <Sheet
      hasOwnList
      title="Attach"
      subtitle={`${attachments.length} of ${LIMITS.messageMaxAttachments} chosen. You send a copy.`}
      footer={footer}
      onClose={onClose}
    >
      <ChipRow>
        {TABS.map(({ type, label }) => (
          <Chip
            key={type}
            label={label}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipRow>
      <AttachableItemList
        key={selectedType}
        type={selectedType}
        selectedItemIds={attachments.map(({ itemId }) => itemId)}
        isFull={isFull}
        onToggle={toggleAttachment}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
