import { ErrorBanner } from '@/components/common/ErrorBanner';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { Thread } from '@/database/messages/threadRepository';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useClass } from '@/hooks/messages/useClassroom';
import { setRepliesEnabled } from '@/services/messages/moderation';
import { getThreadTitle } from '@/utils/messages/threadText';

import { describeRecipients, getThreadSubtitle, listThreadStudents } from './audienceText';
import { PeopleList } from './PeopleList';

export function ThreadInfoSheet({ thread, onClose }: { thread: Thread; onClose: () => void }) {
  const account = useAccount();
  const isTeacher = useProfile().role === 'teacher';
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
          label="Who sees your messages"
          description={describeRecipients(thread, isTeacher)}
        />
        {isTeacher && !isPrivate && !thread.archived && (
          <SwitchRow
            icon="chatbubble-outline"
            label="Student replies"
            description="When off, students can still write to you privately."
            isOn={replies.isPending ? replies.variables : thread.repliesEnabled}
            disabled={replies.isPending}
            onChange={replies.mutate}
          />
        )}
      </SettingsGroup>
      {classRoom && !isPrivate && (
        <PeopleList title="Students" people={listThreadStudents(thread, classRoom)} />
      )}
    </Sheet>
  );
}
