const PASSWORD = 'deskleaf-demo';

export function createLogin<Role extends string>(mailbox: string, displayName: string, role: Role) {
  return { email: `${mailbox}@school.example`, password: PASSWORD, displayName, role };
}

export const SAMPLE_LOGINS = {
  teacher: createLogin('teacher', 'Elena Rossi', 'teacher'),
  sofia: createLogin('sofia', 'Sofia Bianchi', 'student'),
  luca: createLogin('luca', 'Luca Moretti', 'student'),
  amina: createLogin('amina', 'Amina Diallo', 'student'),
  noah: createLogin('noah', 'Noah Fischer', 'student'),
  mei: createLogin('mei', 'Mei Chen', 'student'),
};

export type SampleLoginName = keyof typeof SAMPLE_LOGINS;
