import { setLocale } from '@/i18n/intl';
import { getUserMessage } from '@/utils/common/userError';

import { UnreadableFileError } from './importLimits';

it('formats an earlier rejection in the current language', () => {
  const error = new UnreadableFileError();

  setLocale({ language: 'it', locale: 'it-IT' });

  expect(getUserMessage(error)).toBe('Questo file non si può aprire');
});
