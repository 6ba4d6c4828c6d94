import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PageView } from './pageViews';

export type InkTool = 'pen' | 'highlighter';

export interface InkSettings {
  color: string;
  /** In page units. */
  width: number;
}

/** One account's settings on this device. A key that is not stored yet takes its default. */
export interface ToolSettings extends Record<InkTool, InkSettings> {
  /** Replaces `pen` on a student's submission, so that corrections stand out from the answers. */
  correctionPen: InkSettings;
  /** Whether the eraser removes the part of a stroke that it touches, or all of it. */
  eraserMode: 'partial' | 'stroke';
  /** The style of a new text box. `fontSize` is in page units. */
  text: { color: string; fontSize: number };
  hasSeenStylus: boolean;
  /** Applies once `hasSeenStylus` is set; until then fingers always draw. */
  allowsFingerDrawing: boolean;
  pageViews: PageView[];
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
  eraserMode: 'partial',
  text: { color: pen.colors.blue, fontSize: 235 },
  hasSeenStylus: false,
  allowsFingerDrawing: false,
  pageViews: [],
};

export type ToolSettingsStore = StoreApi<ToolSettings>;

export function createToolSettingsStore(stored: Partial<ToolSettings> = {}): ToolSettingsStore {
  return createStore(() => ({ ...DEFAULT_SETTINGS, ...stored }));
}

export function isFingerDrawingOn(settings: ToolSettings): boolean {
  return !settings.hasSeenStylus || settings.allowsFingerDrawing;
}
