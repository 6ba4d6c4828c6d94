import { unwrap } from '@deskleaf/api-client';
import dayjs from 'dayjs';

import { queryRows } from '../../stack/database';
import { seedAccounts } from '../seedAccounts';
import type { SeedContext } from '../seedContext';
import { CLASSMATE_LOGINS } from './classmateLogins';
import { SAMPLE_CLASSES, type SampleClass } from './sampleClasses';
import { seedSubmissions } from './seedSubmissions';
import { type ClassroomSeedContext, seedThread } from './seedThread';

const CLASS_AGE_DAYS = 15;
const MONTHS_BEFORE_SCHOOL_YEAR = 8;

function getSchoolYear(): string {
  const start = dayjs().subtract(MONTHS_BEFORE_SCHOOL_YEAR, 'month');
  return `${start.format('YYYY')}/${start.add(1, 'year').format('YY')}`;
}

/** Makes every membership older than the sample messages, which the audience rule requires. */
async function backdateMemberships(databaseUrl: string, classId: string): Promise<void> {
  await queryRows(
    databaseUrl,
    `with backdated as (update memberships set joined_at = $2 where class_id = $1)
     update thread_members set joined_at = $2, periods = periods + tstzmultirange(tstzrange($2, null))
     where thread_id in (select id from threads where class_id = $1)`,
    [classId, dayjs().subtract(CLASS_AGE_DAYS, 'day').toDate()],
  );
}

async function seedClass(context: ClassroomSeedContext, sample: SampleClass): Promise<void> {
  const { people } = context;
  const { api } = people.teacher;
  const body = { name: sample.name, schoolYear: getSchoolYear() };
  const { id: classId, joinCode = '' } = await unwrap(api.POST('/classes', { body }));
  for (const name of sample.students) {
    await unwrap(people[name].api.POST('/classes/join', { body: { joinCode } }));
  }
  await backdateMemberships(context.databaseUrl, classId);
  await seedThread(
    context,
    { classId, audienceType: 'class', audienceId: classId },
    sample.messages,
  );

  for (const { name, focusNote, students, messages } of sample.groups) {
    const studentIds = students.map((student) => people[student].profile.id);
    const group = await unwrap(
      api.POST('/groups', { body: { classId, name, focusNote, studentIds } }),
    );
    await backdateMemberships(context.databaseUrl, classId);
    await seedThread(context, { classId, audienceType: 'group', audienceId: group.id }, messages);
  }
  for (const { student, messages } of sample.privateThreads) {
    const audienceId = people[student].profile.id;
    await seedThread(context, { classId, audienceType: 'student', audienceId }, messages);
  }
}

/** Adds the sample classes, unless the sample teacher already has a class. */
export async function seedClassroom({ apiUrl, databaseUrl, accounts }: SeedContext): Promise<void> {
  if ((await unwrap(accounts.teacher.api.GET('/classes'))).length > 0) return;

  const classmates = await seedAccounts(apiUrl, databaseUrl, CLASSMATE_LOGINS);
  const people = { ...classmates, ...accounts };
  for (const sample of SAMPLE_CLASSES) await seedClass({ databaseUrl, people }, sample);
  await seedSubmissions(people);
}
