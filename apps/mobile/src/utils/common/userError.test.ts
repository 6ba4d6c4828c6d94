import { ApiError, NetworkError, type Schemas } from '@deskleaf/api-client';

import { setLocale } from '@/i18n/intl';
import { selectLocale } from '@/i18n/languages';

import { createErrorRecord, formatErrorRecord, getUserMessage } from './userError';

function createApiError(body: Partial<Schemas['ApiErrorBody']>) {
  return new ApiError({ statusCode: 404, code: 'not_found', message: 'English text.', ...body });
}

beforeEach(() => setLocale(selectLocale('it', [])));
afterEach(() => setLocale(selectLocale('en', [])));

describe('getUserMessage', () => {
  it('translates a server error by its reason', () => {
    const error = createApiError({ reason: 'class_not_found' });

    expect(getUserMessage(error)).toBe('Questa classe non è disponibile.');
  });

  it('selects the plural form by a parameter', () => {
    const error = createApiError({ reason: 'rate_limited', params: { minuteCount: 3 } });

    expect(getUserMessage(error)).toBe('Troppi tentativi. Riprova tra 3 minuti.');
  });

  it('formats a byte count as a size', () => {
    const error = createApiError({
      reason: 'file_too_large',
      params: { maxBytes: 1.5 * 1024 ** 3 },
    });

    expect(getUserMessage(error)).toBe('Questo file è troppo grande. Il limite è 1,5 GB.');
  });

  it("returns the server's message for an unknown reason", () => {
    const error = createApiError({ reason: 'added_later' as Schemas['ErrorReason'] });

    expect(getUserMessage(error)).toBe('English text.');
  });

  it('translates a network error', () => {
    expect(getUserMessage(new NetworkError('Timeout'))).toMatch(/^Sei offline/);
  });

  it('hides the message of an unexpected error', () => {
    expect(getUserMessage(new TypeError('x is null'))).toBe('Qualcosa è andato storto. Riprova.');
  });
});

describe('an error record', () => {
  it('has no text when the reason is known', () => {
    const error = createApiError({ reason: 'thread_not_found' });

    expect(createErrorRecord(error)).toEqual({ code: 'not_found', reason: 'thread_not_found' });
  });

  it('is shown in the language chosen after it was created', () => {
    const record = createErrorRecord(createApiError({ reason: 'thread_not_found' }));

    setLocale(selectLocale('en', []));

    expect(formatErrorRecord(record)).toBe('This conversation is not available.');
  });

  it('shows the text that release 1.0.0 stored', () => {
    const record = { code: 'forbidden', message: 'Replies are off.' } as const;

    expect(formatErrorRecord(record)).toBe('Replies are off.');
  });
});
