import { palettes } from './colors';
import { themes, type Theme } from './themeContext';

type ReadingBackground = 'light' | 'sepia' | 'dark';

/** `highlight` lies behind the sentence that is being read aloud. */
export const readingThemes: Record<ReadingBackground, Theme & { highlight: string }> = {
  light: { ...themes.light, highlight: '#FDE68A' },
  sepia: {
    scheme: 'light',
    colors: {
      ...palettes.light,
      background: '#F8F0DE',
      surface: '#EFE3C8',
      border: '#E0D1AE',
      text: '#3F3121',
      mutedText: '#6A5840',
      listen: '#9A4522',
      listenTint: '#EFE3C8',
    },
    highlight: '#F2D17C',
  },
  dark: { ...themes.dark, highlight: '#5C4813' },
};
