import { setLocale } from '@/i18n/intl';
import { selectLocale } from '@/i18n/languages';

import { describeMessage, getAudienceLabel, getThreadTitle } from './threadText';

beforeEach(() => setLocale(selectLocale('it', [])));
afterEach(() => setLocale(selectLocale('en', [])));

it('translates the title of a thread with a deleted student', () => {
  expect(getThreadTitle({ audienceType: 'student', title: 'deleted:student' })).toBe('Ex studente');
});

it('translates a deleted teacher in an audience label', () => {
  const thread = { audienceType: 'student', title: 'deleted:teacher', className: '2A' } as const;

  expect(getAudienceLabel(thread)).toBe('Ex docente · 2A');
});

it.each([
  ['studentLeft', 'Ha lasciato la classe'],
  ['studentRejoined', 'Di nuovo nella classe'],
] as const)('describes a %s notice by its kind', (kind, expectedText) => {
  const notice = { kind, text: '', homeworkTitle: null, attachmentTitle: null };

  expect(describeMessage(notice)).toBe(expectedText);
});
