import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useToolSettings } from '@/hooks/reader/useToolSettings';

interface ReaderMenuButtonProps {
  title: string;
  items: MenuItem[];
  onHideBars: () => void;
}

export function ReaderMenuButton({ title, items, onHideBars }: ReaderMenuButtonProps) {
  const { formatMessage } = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const { toolSettings } = useAccount();
  const { hasSeenStylus, allowsFingerDrawing } = useToolSettings((settings) => settings);
  const fingerDrawingItem: MenuItem = {
    label: allowsFingerDrawing
      ? formatMessage({
          id: 'reader.tools.stylusOnly',
          defaultMessage: 'Draw with the stylus only',
        })
      : formatMessage({ id: 'reader.tools.fingerDrawing', defaultMessage: 'Draw with a finger' }),
    icon: 'finger-print-outline',
    onPress: () => toolSettings.setState({ allowsFingerDrawing: !allowsFingerDrawing }),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={formatMessage({ id: 'reader.bars.more', defaultMessage: 'More' })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          items={[
            ...items,
            ...(hasSeenStylus ? [fingerDrawingItem] : []),
            {
              label: formatMessage({ id: 'reader.bars.hide', defaultMessage: 'Hide toolbars' }),
              icon: 'expand-outline',
              onPress: onHideBars,
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
