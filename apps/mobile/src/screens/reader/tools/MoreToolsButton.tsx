import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';

import { TOOLS, type Tool } from './tool';

interface MoreToolsButtonProps {
  tools: Tool[];
  /** Listed after the tools. */
  extraItem: MenuItem;
  selectedTool: Tool;
  onSelect: (tool: Tool) => void;
}

/** Lists the tools that the bar has no room for, and shows the icon of a selected one. */
export function MoreToolsButton({
  tools,
  extraItem,
  selectedTool,
  onSelect,
}: MoreToolsButtonProps) {
  const { formatMessage } = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const hasSelection = tools.includes(selectedTool);
  const title = formatMessage({ id: 'reader.tools.other', defaultMessage: 'Other tools' });
  return (
    <>
      <IconButton
        icon={hasSelection ? TOOLS[selectedTool].icon : 'tool-other'}
        label={hasSelection ? `${title}, ${formatMessage(TOOLS[selectedTool].label)}` : title}
        variant={hasSelection ? 'tinted' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          items={[
            ...tools.map((tool) => ({
              label: formatMessage(TOOLS[tool].label),
              icon: TOOLS[tool].icon,
              isSelected: tool === selectedTool,
              onPress: () => onSelect(tool),
            })),
            extraItem,
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
