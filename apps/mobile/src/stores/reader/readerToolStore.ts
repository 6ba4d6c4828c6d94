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
      Blue: '#1D4ED8',
      Black: '#1F2937',
      Red: '#DC2626',
      Green: '#15803D',
      Orange: '#EA580C',
      Purple: '#7C3AED',
    },
    widths: { Fine: 22, Medium: 38, Thick: 70 },
  },
  highlighter: {
    colors: {
      Yellow: '#FFD60A',
      Green: '#34D058',
      Pink: '#FF6BB5',
      Blue: '#38BDF8',
      Orange: '#FF9F1C',
      Purple: '#A78BFA',
    },
    widths: { Fine: 200, Medium: 320, Thick: 500 },
  },
};

const { pen, highlighter } = INK_OPTIONS;

const DEFAULT_SETTINGS: ToolSettings = {
  pen: { color: pen.colors.Blue, width: pen.widths.Medium },
  highlighter: { color: highlighter.colors.Yellow, width: highlighter.widths.Medium },
  correctionPen: { color: pen.colors.Red, width: pen.widths.Medium },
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
