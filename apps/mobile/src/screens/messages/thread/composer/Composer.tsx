import { useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { FieldError } from '@/components/common/FieldError';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { HomeworkFields } from '@/components/homework/HomeworkFields';
import { AttachmentPicker } from '@/components/messages/attachmentPicker/AttachmentPicker';
import { DraftAttachmentList } from '@/components/messages/attachmentPicker/DraftAttachmentList';
import type { Thread } from '@/database/messages/threadRepository';
import { usePermission } from '@/hooks/account/usePermission';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useToday } from '@/hooks/common/useToday';
import { validateDraft } from '@/services/messages/validateDraft';
import { createStyles, spacing } from '@/theme';
import { createEmptyHomework } from '@/utils/homework/homeworkValues';

import { RecipientsLine } from './RecipientsLine';
import { useDraft } from './useDraft';

export function Composer({ thread }: { thread: Thread }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { drafts } = useAccount();
  const { isCompact } = useLayout();
  const canCreateHomework = usePermission('homework.create');
  const { draft, updateDraft } = useDraft(thread.id);
  const detailsRef = useRef<ScrollView>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const { limitError, lengthHint, homeworkErrors, isSendEnabled } = validateDraft(
    draft,
    useToday(),
  );
  const { text, attachments, isHomework, homework } = draft;

  function sendDraft() {
    const isComplete = Object.keys(homeworkErrors).length === 0;
    setHasTriedToSend(!isComplete);
    if (isComplete) drafts.sendDraft(thread).catch(showErrorToast);
    else detailsRef.current?.scrollTo({ y: 0 });
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  const homeworkToggle = canCreateHomework && (
    <Chip
      role="switch"
      icon="clipboard-outline"
      label={formatMessage({ id: 'messages.composer.homework', defaultMessage: 'Homework' })}
      isSelected={isHomework}
      style={!isCompact && styles.toggle}
      onPress={() =>
        updateDraft({ isHomework: !isHomework, homework: homework ?? createEmptyHomework() })
      }
    />
  );
  return (
    <View style={[styles.composer, !isCompact && styles.wideComposer]}>
      {(isHomework || attachments.length > 0) && (
        <ScrollView
          ref={detailsRef}
          keyboardShouldPersistTaps="handled"
          style={styles.details}
          contentContainerStyle={styles.detailsContent}
        >
          {isHomework && homework && (
            <HomeworkFields
              values={homework}
              errors={hasTriedToSend ? homeworkErrors : { dueDate: homeworkErrors.dueDate }}
              onChange={(values) => updateDraft({ homework: values })}
            />
          )}
          <DraftAttachmentList
            attachments={attachments}
            onChange={(changed) => updateDraft({ attachments: changed })}
          />
        </ScrollView>
      )}
      <FieldError message={limitError} />
      {lengthHint && (
        <Text variant="caption" color="mutedText" style={styles.lengthHint}>
          {lengthHint}
        </Text>
      )}
      <View style={styles.recipientsRow}>
        <RecipientsLine thread={thread} />
        {isCompact && homeworkToggle}
      </View>
      <View style={styles.inputRow}>
        <IconButton
          icon="attach"
          label={formatMessage({ id: 'messages.picker.attach', defaultMessage: 'Attach' })}
          style={styles.button}
          onPress={openPicker}
        />
        <TextField
          multiline
          isLabelHidden
          label={formatMessage({ id: 'messages.composer.label', defaultMessage: 'Message' })}
          placeholder={
            isHomework
              ? formatMessage({
                  id: 'messages.composer.homeworkPlaceholder',
                  defaultMessage: 'Instructions (optional)',
                })
              : formatMessage({
                  id: 'messages.composer.placeholder',
                  defaultMessage: 'Write a message',
                })
          }
          value={text}
          containerStyle={styles.field}
          style={styles.input}
          onChangeText={(newText) => updateDraft({ text: newText })}
        />
        {!isCompact && homeworkToggle}
        <IconButton
          icon="send"
          label={formatMessage({ id: 'common.send', defaultMessage: 'Send' })}
          variant="primary"
          disabled={!isSendEnabled}
          style={styles.button}
          onPress={sendDraft}
        />
      </View>
      {isPicking && (
        <AttachmentPicker
          attachments={attachments}
          onChange={(changed) => updateDraft({ attachments: changed })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wideComposer: { paddingHorizontal: spacing.md, paddingBottom: spacing.gap },
  details: { flexGrow: 0 },
  detailsContent: { gap: spacing.gap, padding: spacing.xs },
  lengthHint: { alignSelf: 'flex-end' },
  recipientsRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  button: { width: 48, height: 48 },
  toggle: { minHeight: 48 },
  field: { flex: 1 },
  input: { maxHeight: 140 },
}));
