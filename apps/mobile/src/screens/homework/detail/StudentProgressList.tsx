import type { Schemas } from '@deskleaf/api-client';
import { defineMessages } from '@formatjs/intl';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { useIntl } from '@/hooks/common/useIntl';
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
const SECTIONS = ['submitted', 'missing', 'notDone', 'done', 'returned'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_CAPTIONS = defineMessages<Record<Section, { count: number }>>({
  submitted: {
    id: 'homework.progress.submittedSection',
    defaultMessage: 'Handed in · {count, number}',
  },
  missing: { id: 'homework.progress.missingSection', defaultMessage: 'Missing · {count, number}' },
  notDone: { id: 'homework.progress.notDoneSection', defaultMessage: 'Not done · {count, number}' },
  done: { id: 'homework.progress.doneSection', defaultMessage: 'Done · {count, number}' },
  returned: {
    id: 'homework.progress.returnedSection',
    defaultMessage: 'Returned · {count, number}',
  },
});

interface StudentProgress {
  student: Schemas['ClassStudent'];
  submission: Submission | undefined;
}

function getSection(
  { student, submission }: StudentProgress,
  homework: Homework,
  today: string,
): Section {
  if (submission) return isReturned(submission) ? 'returned' : 'submitted';
  if (homework.doneBy.includes(student.id)) return 'done';
  return homework.dueDate < today ? 'missing' : 'notDone';
}

/** Where each student of the homework's audience stands, for its teacher. */
export function StudentProgressList({
  message: { id, classId, homework },
}: {
  message: HomeworkMessage;
}) {
  const { formatMessage } = useIntl();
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
      <SettingsGroup
        key={section}
        caption={formatMessage(SECTION_CAPTIONS[section], { count: sectionRows.length })}
      >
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
          message={formatMessage({
            id: 'homework.progress.fetchFailed',
            defaultMessage: 'Some work that was handed in may be missing here.',
          })}
          action={
            <Button
              label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
              variant="link"
              onPress={() => void submissionsFetch.refetch()}
            />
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
  const isDone = homework.doneBy.includes(student.id);
  const progress = homework.stepProgress.find(({ studentId }) => studentId === student.id);
  const completedStepIds = isDone ? homework.stepIds : (progress?.completedStepIds ?? []);
  return (
    <ListRow
      title={student.displayName}
      subtitle={homework.isStudyPlan ? formatStepCount(completedStepIds, homework) : undefined}
      leading={<Avatar name={student.displayName} size={AVATAR_SIZE} />}
      trailing={isDone && <Icon name="checkmark-circle" color="success" />}
    />
  );
}
