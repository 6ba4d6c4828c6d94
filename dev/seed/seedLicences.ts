import { unwrap } from '@deskleaf/api-client';

import { queryRows } from '../stack/database';
import { createCodes, type ServerData } from '../stack/server';
import type { SampleLoginName } from './sampleLogins';
import type { SeedContext } from './seedContext';

const LICENCE_HOLDERS: Record<string, SampleLoginName[]> = {
  'History 6': ['teacher', 'sofia'],
  'Maths 6': ['teacher', 'sofia', 'amina'],
  'Science 6': ['teacher', 'sofia', 'luca', 'amina'],
};

/** Returns `count` unused codes for the book, and creates only those that are missing. */
export async function ensureUnusedCodes(data: ServerData, bookId: string, count: number) {
  const rows = await queryRows<{ code: string }>(
    data.databaseUrl,
    'select code from book_codes where catalog_book_id = $1 and redeemed_by is null order by code limit $2',
    [bookId, count],
  );
  const codes = rows.map(({ code }) => code);
  if (codes.length === count) return codes;
  return [...codes, ...(await createCodes(data, bookId, count - codes.length))];
}

export async function seedLicences(context: SeedContext): Promise<void> {
  for (const [title, bookId] of context.bookIdsByTitle) {
    const holders = (LICENCE_HOLDERS[title] ?? []).map((name) => context.accounts[name]);
    for (const { api } of holders) {
      const { books } = await unwrap(api.GET('/library'));
      if (books.some((book) => book.catalogBookId === bookId)) continue;
      const [code = ''] = await ensureUnusedCodes(context, bookId, holders.length);
      await unwrap(api.POST('/codes/redeem', { body: { code } }));
    }
  }
}
