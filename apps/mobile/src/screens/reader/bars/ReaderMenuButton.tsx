import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { updateToolSettings, useReaderToolStore } from '@/stores/reader/readerToolStore';

interface ReaderMenuButtonProps {
  title: string;
  items: MenuItem[];
  onHideBars: () => void;
}

export function ReaderMenuButton({ title, items, onHideBars }: ReaderMenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { hasSeenStylus, allowsFingerDrawing } = useReaderToolStore();
  const fingerDrawingItem: MenuItem = {
    label: allowsFingerDrawing ? 'Draw with the stylus only' : 'Draw with a finger',
    icon: 'finger-print-outline',
    onPress: () => updateToolSettings({ allowsFingerDrawing: !allowsFingerDrawing }),
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={title}
          items={[
            ...items,
            ...(hasSeenStylus ? [fingerDrawingItem] : []),
            { label: 'Hide toolbars', icon: 'expand-outline', onPress: onHideBars },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
