import { EMPTY_DRAFT } from './draftService';
import { validateDraft } from './validateDraft';

describe('validateDraft', () => {
  it.each([
    ['only white space', ' \n ', false],
    ['2,000 characters', 'a'.repeat(2000), true],
    ['2,000 emoji', '🌧'.repeat(2000), true],
    ['2,001 characters', 'a'.repeat(2001), false],
  ])('for %s, isSendEnabled is as expected', (_name, text, isSendEnabled) => {
    expect(validateDraft({ ...EMPTY_DRAFT, text }, '2027-01-11')).toMatchObject({ isSendEnabled });
  });
});
