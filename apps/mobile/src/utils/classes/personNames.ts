import type { Schemas } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import { normalizeSearchText } from '@/utils/search/searchText';

type ClassRoom = Schemas['ClassRoom'];
type Student = Schemas['ClassStudent'];

export interface Sender {
  name: string;
  isTeacher: boolean;
}

/** Translates the marker that the server has in place of a deleted account's name. */
export function formatPersonName(name: string): string {
  const { formatMessage } = getIntl();
  if (name === 'deleted:student')
    return formatMessage({ id: 'classes.person.deletedStudent', defaultMessage: 'Former student' });
  if (name === 'deleted:teacher')
    return formatMessage({ id: 'classes.person.deletedTeacher', defaultMessage: 'Former teacher' });
  return name;
}

/** Removes what follows a name in brackets, as in "Sofia Rossi (srossi2)". */
export function removeNameQualifier(name: string): string {
  return name.replace(/\s+\(.*\)$/, '');
}

// A qualifier is ignored, so a student who types a classmate's gets their own added to it.
function getNameKey(name: string): string {
  return normalizeSearchText(removeNameQualifier(name)).replace(/[\s\u200b-\u200f\u2060]/g, '');
}

function getEmailLocalPart({ email = '' }: Student): string {
  return email.slice(0, email.lastIndexOf('@'));
}

function listAllStudents({ students, removedStudents = [] }: ClassRoom): Student[] {
  return [...students, ...removedStudents];
}

/** Adds the email to each name that two students share. Only the teacher's copy has emails. */
export function qualifyDuplicateNames(classRoom: ClassRoom): ClassRoom {
  const studentsByNameKey = new Map<string, Student[]>();
  for (const student of listAllStudents(classRoom)) {
    const nameKey = getNameKey(student.displayName);
    studentsByNameKey.set(nameKey, [...(studentsByNameKey.get(nameKey) ?? []), student]);
  }

  function qualifyName(student: Student): Student {
    const namesakes = studentsByNameKey.get(getNameKey(student.displayName)) ?? [];
    if (!student.email || namesakes.length < 2) return student;
    const areLocalPartsUnique = new Set(namesakes.map(getEmailLocalPart)).size === namesakes.length;
    const qualifier = areLocalPartsUnique ? getEmailLocalPart(student) : student.email;
    return { ...student, displayName: `${student.displayName} (${qualifier})` };
  }

  return {
    ...classRoom,
    students: classRoom.students.map(qualifyName),
    removedStudents: classRoom.removedStudents?.map(qualifyName),
  };
}

export interface NameQualifier {
  /** True for a student who has left the roster, in which another student has the same name. */
  isFormerNamesake?: boolean;
}

/** Returns the name in the roster. `storedName` serves for a student who is no longer in it. */
function getStudentName(classRoom: ClassRoom, studentId: string, storedName: string) {
  const students = listAllStudents(classRoom);
  const student = students.find(({ id }) => id === studentId);
  if (student) return { name: student.displayName, isFormerNamesake: false };
  const nameKey = getNameKey(storedName);
  const isFormerNamesake = students.some(({ displayName }) => getNameKey(displayName) === nameKey);
  return { name: storedName, isFormerNamesake };
}

export function formatQualifiedName(name: string, { isFormerNamesake }: NameQualifier): string {
  if (!isFormerNamesake) return formatPersonName(name);
  return getIntl().formatMessage(
    { id: 'classes.student.formerNamesake', defaultMessage: '{name} (former student)' },
    { name: formatPersonName(name) },
  );
}

/** Gives a private thread of the teacher the name that its student has in the roster. */
export function qualifyThreadTitle(
  thread: Schemas['Thread'],
  classRoom: ClassRoom | undefined,
  userId: string,
): Schemas['Thread'] & NameQualifier {
  if (thread.audienceType !== 'student' || classRoom?.teacherId !== userId) return thread;
  const { name, isFormerNamesake } = getStudentName(classRoom, thread.audienceId, thread.title);
  return { ...thread, title: name, isFormerNamesake };
}

export type SenderFields = Pick<
  Schemas['Message'],
  'senderId' | 'senderName' | 'classId' | 'audienceType' | 'audienceId'
>;

/** The role comes from IDs, never from the name. A student who has left has no `classRoom`. */
export function getSender(message: SenderFields, classRoom?: ClassRoom | null): Sender {
  const { senderId, senderName, audienceType, audienceId } = message;
  if (!classRoom) {
    return {
      name: formatPersonName(senderName),
      isTeacher: audienceType === 'student' && senderId !== audienceId,
    };
  }
  if (senderId === classRoom.teacherId)
    return { name: formatPersonName(classRoom.teacherName), isTeacher: true };
  const student = getStudentName(classRoom, senderId, senderName);
  return { name: formatQualifiedName(student.name, student), isTeacher: false };
}
