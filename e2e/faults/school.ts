import { type Schemas, unwrap } from '@deskleaf/api-client';

import { type Account, signUpAccount } from '../../dev/stack/api';
import { createClassWithStudents } from '../support/classes';
import { ClassroomDevice } from './classroomDevice';
import type { Deployment } from './deployment';

const SENDER_COUNT = 10;
const GROUP_NAMES = ['Explorers', 'Inventors'];

/** A class whose members share three threads. The first sender is the teacher. */
export interface School {
  senders: ClassroomDevice[];
  recipient: ClassroomDevice;
  threads: Schemas['Thread'][];
}

function createAccount(serverUrl: string, role: Schemas['Role'], name: string): Promise<Account> {
  const email = `${name}@school.example`;
  return signUpAccount(serverUrl, { email, password: 'test-password', displayName: name, role });
}

async function createThreads(teacher: Account, students: Account[]) {
  const { id: classId } = await createClassWithStudents(teacher, students);
  const studentIds = students.map(({ profile }) => profile.id);
  for (const name of GROUP_NAMES) {
    await unwrap(teacher.api.POST('/groups', { body: { classId, name, studentIds } }));
  }
  const threads = await unwrap(teacher.api.GET('/threads'));
  return threads.filter(({ audienceType }) => audienceType !== 'student');
}

export function listDevices({ senders, recipient }: School): ClassroomDevice[] {
  return [...senders, recipient];
}

/** Signs up the accounts, and starts their devices with the threads stored. */
export async function createSchool({ proxy }: Deployment): Promise<School> {
  const teacher = await createAccount(proxy.url, 'teacher', 'teacher');
  const [recipient, ...classmates] = await Promise.all(
    Array.from({ length: SENDER_COUNT }, (_, index) =>
      createAccount(proxy.url, 'student', `student-${index}`),
    ),
  );
  const school = {
    threads: await createThreads(teacher, [recipient, ...classmates]),
    senders: [teacher, ...classmates].map((account) => new ClassroomDevice(account, proxy.url)),
    recipient: new ClassroomDevice(recipient, proxy.url, { followsEvents: true }),
  };
  for (const device of listDevices(school)) {
    await device.start();
    await device.classroomSync.catchUp();
  }
  return school;
}
