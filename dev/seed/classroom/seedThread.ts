import { randomUUID } from 'node:crypto';

import { type Schemas, unwrap } from '@deskleaf/api-client';
import dayjs from 'dayjs';

import type { Account } from '../../stack/api';
import { queryRows } from '../../stack/database';
import type { PersonName, SampleHomework, SampleMessage } from './sampleClasses';
import { uploadSampleFile } from './uploadSampleFile';

export interface ClassroomSeedContext {
  databaseUrl: string;
  people: Record<PersonName, Account>;
}

type Audience = Pick<Schemas['SendMessageRequest'], 'classId' | 'audienceType' | 'audienceId'>;

const DATE_FORMAT = 'YYYY-MM-DD';

/** The API refuses a past due date, so homework is sent as due today and then given its date. */
function toHomeworkRequest({ title, steps = [] }: SampleHomework): Schemas['HomeworkRequest'] {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const dueDate = dayjs().format(DATE_FORMAT);
  return { title, dueDate, isStudyPlan: steps.length > 0, steps, timeZone };
}

async function seedProgress(
  { people }: ClassroomSeedContext,
  { messageId, stepIds }: Schemas['Homework'],
  { doneBy = [], startedBy = [] }: SampleHomework,
): Promise<void> {
  const params = { path: { id: messageId } };
  const saveProgress = (name: PersonName, body: Schemas['HomeworkProgressRequest']) =>
    unwrap(people[name].api.PATCH('/homework/{id}/done', { params, body }));
  for (const name of doneBy) await saveProgress(name, { done: true, completedStepIds: stepIds });
  for (const name of startedBy) {
    await saveProgress(name, { done: false, completedStepIds: stepIds.slice(0, 1) });
  }
}

async function sendSampleMessage(
  context: ClassroomSeedContext,
  audience: Audience,
  { from = 'teacher', text, file, homework }: SampleMessage,
): Promise<string> {
  const sender = context.people[from];
  const body = {
    id: randomUUID(),
    ...audience,
    text,
    attachments: file ? [await uploadSampleFile(sender, file)] : [],
    homework: homework && toHomeworkRequest(homework),
  };
  const message = await unwrap(sender.api.POST('/messages', { body }));
  if (homework && message.homework) await seedProgress(context, message.homework, homework);
  return message.id;
}

/** Gives the message its sample dates, and marks it read for everyone but `unreadIds`. */
async function backdateMessage(
  databaseUrl: string,
  messageId: string,
  { at: [day, time], homework }: SampleMessage,
  unreadIds: string[],
): Promise<void> {
  const sentAt = dayjs(`${dayjs().add(day, 'day').format(DATE_FORMAT)}T${time}`);
  const dueDate = homework && dayjs().add(homework.dueDay, 'day');
  await queryRows(
    databaseUrl,
    `with message as (
       update messages
       set sent_at = least(sent_at, $2), updated_at = least(sent_at, $2),
         deliverable_until = coalesce($3, deliverable_until)
       where id = $1 returning thread_id, sent_at
     ), rescheduled as (
       update homework set due_date = $4 where message_id = $1
     )
     update thread_members set read_at = message.sent_at from message
     where thread_members.thread_id = message.thread_id and user_id <> all($5)`,
    [
      messageId,
      sentAt.toDate(),
      dueDate?.endOf('day').toDate(),
      dueDate?.format(DATE_FORMAT),
      unreadIds,
    ],
  );
}

export async function seedThread(
  context: ClassroomSeedContext,
  audience: Audience,
  messages: SampleMessage[],
): Promise<void> {
  const unreadIds: string[] = [];
  for (const message of messages) {
    const messageId = await sendSampleMessage(context, audience, message);
    unreadIds.push(...(message.unreadBy ?? []).map((name) => context.people[name].profile.id));
    await backdateMessage(context.databaseUrl, messageId, message, unreadIds);
  }
}
