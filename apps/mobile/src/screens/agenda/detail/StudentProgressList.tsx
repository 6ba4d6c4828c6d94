import type { Schemas } from '@deskleaf/api-client';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { useClass } from '../../../hooks/useClassroom';
import {
  formatStepCount,
  type Homework,
  type HomeworkMessage,
} from '../../../utils/homeworkStatus';

/** Who has and who has not done the homework, for its teacher. */
export function StudentProgressList({
  message: { classId, homework },
}: {
  message: HomeworkMessage;
}) {
  const students = (useClass(classId)?.students ?? []).filter(({ id }) =>
    homework.assignedTo.includes(id),
  );
  const sections = [
    { caption: 'Not done', students: students.filter(({ id }) => !homework.doneBy.includes(id)) },
    { caption: 'Done', students: students.filter(({ id }) => homework.doneBy.includes(id)) },
  ];
  return sections
    .filter((section) => section.students.length > 0)
    .map((section) => (
      <SettingsGroup
        key={section.caption}
        caption={`${section.caption} · ${section.students.length}`}
      >
        {section.students.map((student) => (
          <StudentRow key={student.id} student={student} homework={homework} />
        ))}
      </SettingsGroup>
    ));
}

function StudentRow({
  student,
  homework,
}: {
  student: Schemas['ClassStudent'];
  homework: Homework;
}) {
  const completedStepIds =
    homework.stepProgress.find(({ studentId }) => studentId === student.id)?.completedStepIds ?? [];
  return (
    <ListRow
      title={student.displayName}
      subtitle={homework.isStudyPlan ? formatStepCount(completedStepIds, homework) : undefined}
      leading={<Avatar name={student.displayName} size={32} />}
      trailing={
        homework.doneBy.includes(student.id) && <Icon name="checkmark-circle" color="success" />
      }
    />
  );
}
