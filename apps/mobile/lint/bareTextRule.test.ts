import { RuleTester } from 'eslint';
import { parser } from 'typescript-eslint';

import bareTextRule from './bareTextRule';

const ruleTester = new RuleTester({
  files: ['**/*.tsx'],
  languageOptions: {
    parser,
    parserOptions: {
      tsconfigRootDir: __dirname,
      projectService: { allowDefaultProject: ['*.tsx'] },
    },
  },
});

const filename = `${__dirname}/example.tsx`;

ruleTester.run('bare text rule', bareTextRule, {
  valid: Object.entries({
    'a message': `formatMessage({ id: 'library.empty', defaultMessage: 'No books yet' });`,
    'an error for developers': 'throw new Error(`pageIndex ${index} is out of range`);',
    'a route name': `declare function navigate(name: 'Desk' | 'Reader'): void; navigate('Reader');`,
    'an identifier': `<Icon name="arrow-back" color="mutedText" />;`,
    'a header name': `headers.get('Content-Type');`,
  }).map(([name, code]) => ({ name: `accepts ${name}`, code, filename })),
  invalid: [
    ['text in JSX', 'bareText', `<Text>or</Text>;`],
    ['a lower-case label', 'bareText', `<Tag label={isLate ? 'late' : undefined} />;`],
    ['a sentence in a call', 'bareText', `showToast('Notebook deleted');`],
    ['a count with a noun', 'bareText', 'const text = `${count} pages`;'],
    ['an error for users', 'bareText', `throw new UserError('This file is too large.');`],
    ['formatting at module scope', 'moduleScope', `const TITLE = getIntl().formatMessage(title);`],
  ].map(([name, messageId, code]) => ({
    name: `reports ${name}`,
    code,
    filename,
    errors: [{ messageId }],
  })),
});
