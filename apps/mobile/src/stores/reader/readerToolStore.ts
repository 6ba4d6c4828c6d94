import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type InkTool = 'pen' | 'highlighter';

export interface InkSettings {
  color: string;
  /** In page units. */
  width: number;
}

/** Settings of the device, shared by everyone who signs in on it. */
interface ToolSettings extends Record<InkTool, InkSettings> {
  /** Replaces `pen` on a student's submission, so that corrections stand out from the answers. */
  correctionPen: InkSettings;
  hasSeenStylus: boolean;
  /** Applies once `hasSeenStylus` is set; until then fingers always draw. */
  allowsFingerDrawing: boolean;
}

// Ink is part of the page, so these colours do not follow the theme.
export const INK_OPTIONS = {
  pen: {
    colors: {
      blue: '#1D4ED8',
      black: '#1F2937',
      red: '#DC2626',
      green: '#15803D',
      orange: '#EA580C',
      purple: '#7C3AED',
    },
    widths: { fine: 22, medium: 38, thick: 70 },
  },
  highlighter: {
    colors: {
      yellow: '#FFD60A',
      green: '#34D058',
      pink: '#FF6BB5',
      blue: '#38BDF8',
      orange: '#FF9F1C',
      purple: '#A78BFA',
    },
    widths: { fine: 200, medium: 320, thick: 500 },
  },
};

const { pen, highlighter } = INK_OPTIONS;

const DEFAULT_SETTINGS: ToolSettings = {
  pen: { color: pen.colors.blue, width: pen.widths.medium },
  highlighter: { color: highlighter.colors.yellow, width: highlighter.widths.medium },
  correctionPen: { color: pen.colors.red, width: pen.widths.medium },
  hasSeenStylus: false,
  allowsFingerDrawing: false,
};

export const useReaderToolStore = create<ToolSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'deskleaf.readerTools',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateToolSettings(changes: Partial<ToolSettings>): void {
  useReaderToolStore.setState(changes);
}

export function updateInkSettings(
  key: InkTool | 'correctionPen',
  changes: Partial<InkSettings>,
): void {
  useReaderToolStore.setState((settings) => ({ [key]: { ...settings[key], ...changes } }));
}
