import { Command } from 'commander';
import { exitWithError } from '../common/exit-with-error.js';
import { runCreateCodes } from './create-codes.command.js';
import { runCreateResetCode } from './create-reset-code.command.js';
import { runCreateTeacherCode } from './create-teacher-code.command.js';
import { runFinishRestore } from './finish-restore.command.js';
import { runImportBook } from './import-book.command.js';
import { runImportRoster } from './import-roster.command.js';

const program = new Command('npm run cli --').description('Manages books, accounts and restores.');

program
  .command('import-book')
  .description('import a book and print its ID')
  .argument('<path>', 'a PDF, or a directory with book.json')
  .option('--title <text>', "default: the PDF's title, or else its file name")
  .option('--subtitle <text>', 'default: none')
  .option('--subject <text>', 'default: General')
  .option('--grade <number>', 'default: 0, for no particular grade')
  .option('--language <tag>', "default: the PDF's language, or else en")
  .action(runImportBook);

program
  .command('create-codes')
  .description('create single-use book codes and print one per line')
  .argument('<bookId>', 'the ID that import-book printed')
  .argument('<count>', 'the number of codes')
  .action(runCreateCodes);

program
  .command('import-roster')
  .description('create accounts, classes and licences, and print sign-in codes as CSV')
  .argument('<csv>', 'one row per student and class')
  .option('--dry-run', 'check the file and report the changes without storing them')
  .option('--include-existing', 'also enrol accounts that people created in the app')
  .option('--new-codes', 'replace the codes of listed people who have not signed in yet')
  .action(runImportRoster);

program
  .command('create-reset-code')
  .description('print a single-use code that sets a new password')
  .argument('<email>', "the account's email address")
  .action(runCreateResetCode);

program
  .command('create-teacher-code')
  .description('print a new code that teachers enter to sign up, replacing the earlier one')
  .action(runCreateTeacherCode);

program
  .command('finish-restore')
  .description('prepare a restored database for devices, and list the files that it lacks')
  .action(runFinishRestore);

await program.parseAsync().catch(exitWithError);
