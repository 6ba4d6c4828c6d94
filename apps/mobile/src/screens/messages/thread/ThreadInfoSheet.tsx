import { ErrorBanner } from '@/components/common/ErrorBanner';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { Thread } from '@/database/messages/threadRepository';
import { usePermission } from '@/hooks/account/usePermission';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useClass } from '@/hooks/messages/useClassroom';
import { setRepliesEnabled } from '@/services/messages/moderation';
import { getThreadTitle } from '@/utils/messages/threadText';

import { describeRecipients, getThreadSubtitle, listThreadStudents } from './audienceText';
import { PeopleList } from './PeopleList';

export function ThreadInfoSheet({ thread, onClose }: { thread: Thread; onClose: () => void }) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { role } = useProfile();
  const canModerate = usePermission('thread.moderate');
  const classRoom = useClass(thread.classId);
  const replies = useGuardedMutation({
    mutationFn: (isEnabled: boolean) => setRepliesEnabled(account, thread.id, isEnabled),
  });
  const isPrivate = thread.audienceType === 'student';
  return (
    <Sheet
      title={getThreadTitle(thread)}
      subtitle={getThreadSubtitle(thread, classRoom)}
      onClose={onClose}
    >
      <ErrorBanner error={replies.error} />
      <SettingsGroup>
        <SettingsRow
          icon={isPrivate ? 'lock-closed-outline' : 'eye-outline'}
          label={formatMessage({
            id: 'messages.info.recipients',
            defaultMessage: 'Who sees your messages',
          })}
          description={describeRecipients(thread, role)}
        />
        {canModerate && !isPrivate && !thread.archived && (
          <SwitchRow
            icon="chatbubble-outline"
            label={formatMessage({
              id: 'messages.info.replies',
              defaultMessage: 'Student replies',
            })}
            description={formatMessage({
              id: 'messages.info.repliesHint',
              defaultMessage: 'When off, students can still write to you privately.',
            })}
            isOn={replies.isPending ? replies.variables : thread.repliesEnabled}
            disabled={replies.isPending}
            onChange={replies.mutate}
          />
        )}
      </SettingsGroup>
      {classRoom && !isPrivate && (
        <PeopleList
          title={formatMessage({ id: 'classes.roster.title', defaultMessage: 'Students' })}
          people={listThreadStudents(thread, classRoom)}
        />
      )}
    </Sheet>
  );
}
