import { Command } from 'commander';
import { exitWithError } from '../common/exit-with-error.js';
import { runCreateCodes } from './create-codes.command.js';
import { runImportBook } from './import-book.command.js';

const program = new Command('npm run cli --').description("Manages the publisher's catalogue.");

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

await program.parseAsync().catch(exitWithError);
