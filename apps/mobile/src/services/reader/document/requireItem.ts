import { UserError } from '@/utils/common/userError';

export function requireItem<Item>(item: Item | null | undefined): Item {
  if (!item) throw new UserError('It is no longer in your library.');
  return item;
}
