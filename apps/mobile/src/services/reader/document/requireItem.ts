import { getIntl } from '@/i18n/intl';
import { UserError } from '@/utils/common/userError';

export function requireItem<Item>(item: Item | null | undefined): Item {
  if (!item)
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.opening.notInLibrary',
        defaultMessage: 'It is no longer in your library.',
      }),
    );
  return item;
}
