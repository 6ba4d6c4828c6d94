import { defineMessage } from '@formatjs/intl';

export const FONT_SIZES = [16, 18, 20, 22, 24, 28, 32, 36, 40];
export const LINE_SPACINGS = [1.2, 1.4, 1.6, 1.8, 2, 2.4];
export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5];

export const FONT_OPTIONS = [
  {
    font: 'legible',
    label: defineMessage({
      id: 'reader.settings.legibleFont',
      defaultMessage: 'Atkinson Hyperlegible',
    }),
  },
  {
    font: 'standard',
    label: defineMessage({ id: 'reader.settings.standardFont', defaultMessage: 'Standard' }),
  },
] as const;

export const BACKGROUND_OPTIONS = [
  {
    background: 'light',
    label: defineMessage({ id: 'reader.settings.light', defaultMessage: 'Light' }),
  },
  {
    background: 'sepia',
    label: defineMessage({ id: 'reader.settings.sepia', defaultMessage: 'Sepia' }),
  },
  {
    background: 'dark',
    label: defineMessage({ id: 'reader.settings.dark', defaultMessage: 'Dark' }),
  },
] as const;
