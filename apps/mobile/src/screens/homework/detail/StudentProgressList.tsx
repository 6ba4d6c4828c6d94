import type { Schemas } from '@deskleaf/api-client';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { useToday } from '@/hooks/common/useToday';
import { useSubmissions, useSubmissionsFetch } from '@/hooks/homework/useSubmissions';
import { useClass } from '@/hooks/messages/useClassroom';
import { SubmissionRow } from '@/screens/homework/submissions/SubmissionRow';
import { formatSubmissionTimes } from '@/screens/homework/submissions/submissionText';
import { isReturned, type Submission } from '@/services/homework/submissions/submissionQueries';
import {
  formatStepCount,
  type Homework,
  type HomeworkMessage,
} from '@/utils/homework/homeworkStatus';

const AVATAR_SIZE = 32;
const SECTIONS = ['Handed in', 'Missing', 'Not done', 'Done', 'Returned'] as const;

interface StudentProgress {
  student: Schemas['ClassStudent'];
  submission: Submission | undefined;
}

function getSection(
  { student, submission }: StudentProgress,
  homework: Homework,
  today: string,
): (typeof SECTIONS)[number] {
  if (submission) return isReturned(submission) ? 'Returned' : 'Handed in';
  if (homework.doneBy.includes(student.id)) return 'Done';
  return homework.dueDate < today ? 'Missing' : 'Not done';
}

/** Where each student of the homework's audience stands, for its teacher. */
export function StudentProgressList({
  message: { id, classId, homework },
}: {
  message: HomeworkMessage;
}) {
  const today = useToday();
  const students = useClass(classId)?.students ?? [];
  const submissions = useSubmissions(id).data?.submissions;
  const submissionsFetch = useSubmissionsFetch(id);
  if (!submissions) return null;

  const rows = students
    .map((student) => ({
      student,
      submission: submissions.find(
        ({ studentId, isLatest }) => isLatest && studentId === student.id,
      ),
    }))
    .filter(({ student, submission }) => submission ?? homework.assignedTo.includes(student.id));
  const sections = SECTIONS.map((section) => {
    const sectionRows = rows.filter((row) => getSection(row, homework, today) === section);
    if (sectionRows.length === 0) return null;
    return (
      <SettingsGroup key={section} caption={`${section} · ${sectionRows.length}`}>
        {sectionRows.map((row) => (
          <StudentRow key={row.student.id} {...row} homework={homework} />
        ))}
      </SettingsGroup>
    );
  });
  return (
    <>
      {submissionsFetch.isError && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message="Some work that was handed in may be missing here."
          action={
            <Button label="Retry" variant="link" onPress={() => void submissionsFetch.refetch()} />
          }
        />
      )}
      {sections}
    </>
  );
}

function StudentRow({ student, submission, homework }: StudentProgress & { homework: Homework }) {
  if (submission) {
    return (
      <SubmissionRow
        submission={submission}
        details={formatSubmissionTimes(submission)}
        avatarSize={AVATAR_SIZE}
      />
    );
  }
  const completedStepIds =
    homework.stepProgress.find(({ studentId }) => studentId === student.id)?.completedStepIds ?? [];
  return (
    <ListRow
      title={student.displayName}
      subtitle={homework.isStudyPlan ? formatStepCount(completedStepIds, homework) : undefined}
      leading={<Avatar name={student.displayName} size={AVATAR_SIZE} />}
      trailing={
        homework.doneBy.includes(student.id) && <Icon name="checkmark-circle" color="success" />
      }
    />
  );
}
