import { TeacherCodeRepository } from '../modules/auth/teacher-code.repository.js';
import { runWithDatabase } from './run-with-database.js';

export async function runCreateTeacherCode(): Promise<void> {
  if (process.env.TEACHER_SIGNUP_CODE) {
    throw new Error('TEACHER_SIGNUP_CODE is set and is the code. Unset it to use a generated one');
  }
  const code = await runWithDatabase((database) => new TeacherCodeRepository(database).issueCode());
  console.error('Teachers enter this code when they sign up. An earlier code no longer works.');
  console.log(code);
}
