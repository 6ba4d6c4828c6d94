import { defineMessage } from '@formatjs/intl';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';

const SORT_OPTIONS = {
  added: {
    label: defineMessage({ id: 'library.sort.added', defaultMessage: 'Recently added' }),
    icon: 'add-circle-outline',
  },
  opened: {
    label: defineMessage({ id: 'library.sort.opened', defaultMessage: 'Recently opened' }),
    icon: 'time-outline',
  },
  title: {
    label: defineMessage({ id: 'library.sort.alphabetical', defaultMessage: 'Title, A to Z' }),
    icon: 'text-outline',
  },
} as const;

export function SortButton() {
  const { formatMessage } = useIntl();
  const { isCompact } = useLayout();
  const sortOrder = usePreferencesStore((state) => state.librarySortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const label = formatMessage(SORT_OPTIONS[sortOrder].label);
  const buttonProps = {
    icon: 'swap-vertical',
    label,
    'aria-label': formatMessage(
      { id: 'library.sort.button', defaultMessage: 'Sort: {label}' },
      { label },
    ),
    onPress: () => setIsOpen(true),
  } as const;
  const items = (['added', 'opened', 'title'] as const).map((librarySortOrder) => ({
    label: formatMessage(SORT_OPTIONS[librarySortOrder].label),
    icon: SORT_OPTIONS[librarySortOrder].icon,
    isSelected: librarySortOrder === sortOrder,
    onPress: () => updatePreferences({ librarySortOrder }),
  }));
  return (
    <>
      {isCompact ? (
        <IconButton color="primary" {...buttonProps} />
      ) : (
        <Button variant="link" {...buttonProps} />
      )}
      {isOpen && (
        <MenuSheet
          title={formatMessage({ id: 'library.sort.title', defaultMessage: 'Sort by' })}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
