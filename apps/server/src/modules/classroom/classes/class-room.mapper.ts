import type { Group } from '../groups/dto/group.dto.js';
import type { ClassRow } from '../../../database/schema/classes.schema.js';
import type { ClassRoom } from './dto/class-room.dto.js';
import type { RosterRow } from './memberships.repository.js';

interface ClassDetails extends Omit<ClassRow, 'rosterKey'> {
  teacherName: string;
  roster: RosterRow[];
  groups: Group[];
}

function toTeacherView({ roster, ...details }: ClassDetails): ClassRoom {
  const listStudents = (status: RosterRow['status']) =>
    roster
      .filter((row) => row.status === status)
      .map(({ id, displayName, joinedAt, email, isFromRoster, isMuted }) => ({
        id,
        displayName,
        joinedAt,
        email,
        isFromRoster,
        isMuted,
      }));
  return { ...details, students: listStudents('active'), removedStudents: listStudents('removed') };
}

/** Lists its fields one by one, so that a new column stays private by default. */
function toStudentView(details: ClassDetails, studentId: string): ClassRoom {
  return {
    id: details.id,
    teacherId: details.teacherId,
    teacherName: details.teacherName,
    name: details.name,
    schoolYear: details.schoolYear,
    archived: details.archived,
    createdAt: details.createdAt,
    students: details.roster
      .filter((row) => row.status === 'active')
      .map(({ id, displayName, joinedAt }) => ({ id, displayName, joinedAt })),
    groups: details.groups
      .filter((group) => group.studentIds.includes(studentId))
      .map(({ id, classId, threadId, name, studentIds }) => ({
        id,
        classId,
        threadId,
        name,
        studentIds,
      })),
  };
}

export function toClassRoom(
  { isViewerTeacher, ...details }: ClassDetails & { isViewerTeacher: boolean },
  viewerId: string,
): ClassRoom {
  return isViewerTeacher ? toTeacherView(details) : toStudentView(details, viewerId);
}
