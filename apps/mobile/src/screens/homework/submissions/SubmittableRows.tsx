import { View } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NotebookPagesRow } from '@/components/messages/attachmentPicker/NotebookPagesRow';
import {
  ATTACHMENT_FORMATS,
  describeAttachment,
} from '@/components/messages/attachments/attachmentFormats';
import { useOpenAttachment } from '@/components/messages/attachments/useOpenAttachment';
import { useIntl } from '@/hooks/common/useIntl';

import type { BlankRow, SubmittableRow } from './useSubmissionSelection';

export function SubmittableCheckbox({
  row: { attachment, caption, isSelected, toggle, onChangePages },
}: {
  row: SubmittableRow;
}) {
  const { icon, tone } = ATTACHMENT_FORMATS[attachment.type];
  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={attachment.title}
        subtitle={caption ?? describeAttachment(attachment)}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={toggle}
      />
      {onChangePages && <NotebookPagesRow attachment={attachment} onChange={onChangePages} />}
    </View>
  );
}

export function BlankAttachmentRow({
  attachment,
  caption,
  onOpen,
}: BlankRow & { onOpen: () => void }) {
  const { formatMessage } = useIntl();
  const openAttachment = useOpenAttachment(attachment, onOpen);
  const { icon, tone } = ATTACHMENT_FORMATS[attachment.type];
  return (
    <ListRow
      accessibilityHint={formatMessage({
        id: 'homework.submit.openHint',
        defaultMessage: 'Opens it to write on',
      })}
      title={attachment.title}
      subtitle={caption}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Icon name="create-outline" color="primary" />}
      onPress={openAttachment}
    />
  );
}
