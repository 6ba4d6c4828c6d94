import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { AttachmentTile } from '@/components/messages/attachments/AttachmentTile';
import { hasAnnotations } from '@/database/reader/annotationRepository';
import { annotations } from '@/database/schema/annotations';
import type { DraftAttachment } from '@/database/schema/messaging';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { createStyles, radii, spacing } from '@/theme';

import { NotebookPagesRow } from './NotebookPagesRow';

interface DraftAttachmentCardProps {
  attachment: DraftAttachment;
  onChange: (attachment: DraftAttachment) => void;
  onRemove: () => void;
}

function DraftAttachmentCard({ attachment, onChange, onRemove }: DraftAttachmentCardProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { type, itemId, title, selection } = attachment;
  const { data: isAnnotated } = useLocalQuery({
    queryKey: ['hasAnnotations', itemId],
    tables: [annotations],
    read: (database) => hasAnnotations(database, itemId),
    enabled: type === 'handout',
  });
  return (
    <View style={styles.card}>
      <AttachmentTile
        attachment={attachment}
        trailing={
          <IconButton
            icon="close"
            label={formatMessage(
              { id: 'messages.attachment.remove', defaultMessage: 'Remove {title}' },
              { title },
            )}
            color="mutedText"
            onPress={onRemove}
          />
        }
      />
      {type === 'notebook' && selection && (
        <NotebookPagesRow attachment={attachment} onChange={onChange} />
      )}
      {type === 'handout' && selection && (isAnnotated || selection.includesAnnotations) && (
        <SwitchRow
          icon="tool-pen"
          label={formatMessage({
            id: 'messages.attachment.includeAnnotations',
            defaultMessage: 'Include my writing',
          })}
          description={
            selection.includesAnnotations
              ? formatMessage({
                  id: 'messages.attachment.annotationsIncluded',
                  defaultMessage: 'They will see your notes',
                })
              : formatMessage({
                  id: 'messages.attachment.annotationsExcluded',
                  defaultMessage: 'They get a clean copy',
                })
          }
          isOn={selection.includesAnnotations}
          onChange={(isOn) => onChange({ ...attachment, selection: { includesAnnotations: isOn } })}
        />
      )}
    </View>
  );
}

interface DraftAttachmentListProps {
  attachments: DraftAttachment[];
  onChange: (attachments: DraftAttachment[]) => void;
}

/** The attachments that are about to be sent. */
export function DraftAttachmentList({ attachments, onChange }: DraftAttachmentListProps) {
  const styles = useStyles();
  if (attachments.length === 0) return null;
  return (
    <View style={styles.list}>
      {attachments.map((attachment) => (
        <DraftAttachmentCard
          key={attachment.itemId}
          attachment={attachment}
          onChange={(changed) =>
            onChange(attachments.map((other) => (other === attachment ? changed : other)))
          }
          onRemove={() => onChange(attachments.filter((other) => other !== attachment))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexBasis: 280,
    maxWidth: 480,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
