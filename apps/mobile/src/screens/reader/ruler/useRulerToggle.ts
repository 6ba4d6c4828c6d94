import { useStore } from 'zustand';

import { useIntl } from '@/hooks/common/useIntl';
import { isInkTool, type Tool } from '@/screens/reader/tools/tool';

import type { RulerState } from './rulerState';

/** Showing the ruler selects the pen, unless the selected tool already draws. */
export function useRulerToggle(ruler: RulerState, tool: Tool, onSelectTool: (tool: Tool) => void) {
  const { formatMessage } = useIntl();
  const isVisible = useStore(ruler.store, (state) => state.isVisible);
  return {
    isVisible,
    icon: 'tool-ruler' as const,
    label: isVisible
      ? formatMessage({ id: 'reader.ruler.hide', defaultMessage: 'Hide ruler' })
      : formatMessage({ id: 'reader.ruler.show', defaultMessage: 'Show ruler' }),
    onPress: () => {
      ruler.store.setState({ isVisible: !isVisible });
      if (!isVisible && !isInkTool(tool)) onSelectTool('pen');
    },
  };
}
