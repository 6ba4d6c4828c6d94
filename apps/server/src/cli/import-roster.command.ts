import { stringify } from 'csv-stringify/sync';
import { SignInCodesRepository } from '../modules/auth/sign-in-codes.repository.js';
import { EventNotifier } from '../modules/events/event-notifier.js';
import { RealtimePublisher } from '../modules/events/realtime.publisher.js';
import { RecipientsRepository } from '../modules/events/recipients.repository.js';
import { readRosterFile } from '../modules/roster/roster-file.js';
import {
  type RosterImportOptions,
  RosterImportService,
} from '../modules/roster/roster-import.service.js';
import { ThreadMembersRepository } from '../modules/classroom/threads/thread-members.repository.js';
import { runWithDatabase } from './run-with-database.js';

const CODE_COLUMNS = ['name', 'email', 'role', 'classes', 'code', 'expires'];

export async function runImportRoster(path: string, options: RosterImportOptions): Promise<void> {
  const { rows, ignoredHeadings } = await readRosterFile(path);
  const { counts, codeRows, renames } = await runWithDatabase((database) => {
    const recipients = new RecipientsRepository(database);
    return new RosterImportService(
      database,
      new ThreadMembersRepository(),
      new SignInCodesRepository(database),
      new EventNotifier(recipients, new RealtimePublisher(database)),
    ).importRoster(rows, options);
  });

  for (const heading of ignoredHeadings) console.error(`Ignored the column "${heading}".`);
  for (const { email, previousName, name } of renames) {
    const change = `from ${JSON.stringify(previousName)} to ${JSON.stringify(name)}`;
    console.error(`${options.dryRun ? 'Would rename' : 'Renamed'} ${email} ${change}.`);
  }
  const summary = Object.entries(counts).map(([name, count]) => `${name}: ${count}`);
  console.error(`${options.dryRun ? 'Dry run. Would add' : 'Added'} ${summary.join(', ')}.`);
  if (options.dryRun) return;
  console.error(
    'Other teachers need the school’s code to sign up. create-teacher-code prints one.',
  );
  // Without a byte order mark, Excel misreads accented names.
  const csvOptions = { columns: CODE_COLUMNS, header: true, bom: true, escape_formulas: true };
  // Quotes keep a name whole in a spreadsheet that also splits cells at semicolons.
  process.stdout.write(stringify(codeRows, { ...csvOptions, quoted_match: /[;\t]/ }));
}
