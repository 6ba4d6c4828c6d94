import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { StackHeader } from '@/components/common/StackHeader';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import type { Thread } from '@/database/messages/threadRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useClass } from '@/hooks/messages/useClassroom';
import { getThreadTitle } from '@/utils/messages/threadText';

import { getThreadSubtitle } from './audienceText';
import { ThreadInfoSheet } from './ThreadInfoSheet';

export function ThreadHeader(props: { thread: Thread; hasBackButton: boolean }) {
  const { thread, hasBackButton } = props;
  const { formatMessage } = useIntl();
  const classRoom = useClass(thread.classId);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  return (
    <StackHeader
      title={getThreadTitle(thread)}
      subtitle={getThreadSubtitle(thread, classRoom)}
      leading={<ThreadAvatar thread={thread} />}
      hasBackButton={hasBackButton}
    >
      <IconButton
        icon="information-circle-outline"
        label={formatMessage({
          id: 'messages.info.open',
          defaultMessage: 'About this conversation',
        })}
        onPress={() => setIsInfoOpen(true)}
      />
      {isInfoOpen && <ThreadInfoSheet thread={thread} onClose={() => setIsInfoOpen(false)} />}
    </StackHeader>
  );
}
