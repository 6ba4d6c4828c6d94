import type { StyleProp, ViewStyle } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { useIntl } from '@/hooks/common/useIntl';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { getAudienceLabel } from '@/utils/messages/threadText';

import type { UnsentHomework } from './useUnsentHomework';

interface UnsentHomeworkRowProps {
  homework: UnsentHomework;
  /** Shown in lists that are not already under its date. */
  dueDateText?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens the homework's thread, which has the controls to edit, retry or discard it. */
export function UnsentHomeworkRow({ homework, dueDateText, style }: UnsentHomeworkRowProps) {
  const { formatMessage } = useIntl();
  const openThread = useOpenThread();
  const { title, thread, isRejected } = homework;
  const tone = isRejected ? 'error' : 'warning';
  return (
    <ListRow
      title={title}
      subtitle={[dueDateText, getAudienceLabel(thread)].filter(Boolean).join(' · ')}
      leading={<IconTile icon="clipboard" tone={tone} />}
      trailing={
        <Tag
          tone={tone}
          label={
            isRejected
              ? formatMessage({ id: 'homework.status.rejected', defaultMessage: 'Not sent' })
              : formatMessage({ id: 'homework.status.waiting', defaultMessage: 'Waiting' })
          }
        />
      }
      style={style}
      onPress={() => openThread(thread.id)}
    />
  );
}
