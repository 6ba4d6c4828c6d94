import { createAccount } from './accounts';
import { createClassWithStudents } from './classes';

const LONG_CLASS_NAME = 'Integrated Science and Technology for the Bilingual Year 6';
export const LONG_STUDENT_NAME = 'Maria Alessandra Konstantinopoulou-Featherstonehaugh';
export const LONG_TITLE = 'Everything I noticed about clouds during the autumn holidays';

/** Creates a class in which the class, its teacher and its student all have long names. */
export async function createLongNamedClass() {
  const displayName = 'Professor Bartholomew Featherstonehaugh-Cholmondeley';
  const teacher = await createAccount('teacher', { displayName });
  const student = await createAccount('student', { displayName: LONG_STUDENT_NAME });
  const { id: classId } = await createClassWithStudents(teacher, [student], LONG_CLASS_NAME);
  return { teacher, student, classId };
}
