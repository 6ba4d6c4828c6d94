import { useAccount } from '@/hooks/common/useAccount';
import { useToolSettings } from '@/hooks/reader/useToolSettings';
import type { InkSettings, InkTool } from '@/services/reader/toolSettings/toolSettings';

export interface Inks extends Record<InkTool, InkSettings> {
  updateInk: (tool: InkTool, changes: Partial<InkSettings>) => void;
}

/** Returns the colour and width of each ink tool. Corrections have a pen of their own. */
export function useInks(isCorrecting: boolean): Inks {
  const { toolSettings } = useAccount();
  const penKey = isCorrecting ? 'correctionPen' : 'pen';
  return {
    pen: useToolSettings((settings) => settings[penKey]),
    highlighter: useToolSettings((settings) => settings.highlighter),
    updateInk: (tool, changes) => {
      const key = tool === 'pen' ? penKey : tool;
      toolSettings.setState((settings) => ({ [key]: { ...settings[key], ...changes } }));
    },
  };
}
