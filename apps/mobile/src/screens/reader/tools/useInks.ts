import {
  updateInkSettings,
  useReaderToolStore,
  type InkSettings,
  type InkTool,
} from '@/stores/reader/readerToolStore';

export interface Inks extends Record<InkTool, InkSettings> {
  updateInk: (tool: InkTool, changes: Partial<InkSettings>) => void;
}

/** Returns the colour and width of each ink tool. Corrections have a pen of their own. */
export function useInks(isCorrecting: boolean): Inks {
  const penKey = isCorrecting ? 'correctionPen' : 'pen';
  return {
    pen: useReaderToolStore((settings) => settings[penKey]),
    highlighter: useReaderToolStore((settings) => settings.highlighter),
    updateInk: (tool, changes) => updateInkSettings(tool === 'pen' ? penKey : tool, changes),
  };
}
