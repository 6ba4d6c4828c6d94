export const FONT_SIZES = [16, 18, 20, 22, 24, 28, 32, 36, 40];
export const LINE_SPACINGS = [1.2, 1.4, 1.6, 1.8, 2, 2.4];
export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5];

export const FONT_OPTIONS = [
  { font: 'legible', label: 'Atkinson Hyperlegible' },
  { font: 'standard', label: 'Standard' },
] as const;

export const BACKGROUND_OPTIONS = [
  { background: 'light', label: 'Light' },
  { background: 'sepia', label: 'Sepia' },
  { background: 'dark', label: 'Dark' },
] as const;
