import { ErrorBanner } from '@/components/ErrorBanner';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import type { Thread } from '@/database/threadRepository';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useClass } from '@/hooks/useClassroom';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { setRepliesEnabled } from '@/services/messages/moderation';
import { getThreadTitle } from '@/utils/threadText';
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
