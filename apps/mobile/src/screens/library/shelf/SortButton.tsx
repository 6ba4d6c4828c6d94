import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useLayout } from '@/hooks/common/useLayout';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';

const SORT_OPTIONS = {
  added: { label: 'Recently added', icon: 'add-circle-outline' },
  opened: { label: 'Recently opened', icon: 'time-outline' },
  title: { label: 'Title, A to Z', icon: 'text-outline' },
} as const;

export function SortButton() {
  const { isCompact } = useLayout();
  const sortOrder = usePreferencesStore((state) => state.librarySortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_OPTIONS[sortOrder];
  const buttonProps = {
    icon: 'swap-vertical',
    label,
    'aria-label': `Sort: ${label}`,
    onPress: () => setIsOpen(true),
  } as const;
  const items = (['added', 'opened', 'title'] as const).map((librarySortOrder) => ({
    ...SORT_OPTIONS[librarySortOrder],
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
      {isOpen && <MenuSheet title="Sort by" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
