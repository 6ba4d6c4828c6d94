const light = {
  background: '#FFFFFF',
  surface: '#F3F4F6',
  border: '#E5E7EB',
  text: '#1F2937',
  mutedText: '#5F6775',
  onPrimary: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  primary: '#2F6FB5',
  primaryTint: '#E8F1FB',
  error: '#C62828',
  errorTint: '#FDECEC',
  success: '#047857',
  successTint: '#E3F6EE',
  warning: '#92400E',
  warningTint: '#FEF3DC',
  listen: '#A84E28',
  listenTint: '#FBEFE6',
  watch: '#6D3FD1',
  watchTint: '#F0EBFD',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#111827',
  surface: '#1F2937',
  border: '#374151',
  text: '#F9FAFB',
  mutedText: '#9CA3AF',
  onPrimary: '#0B1220',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  primary: '#60A5FA',
  primaryTint: '#172A46',
  error: '#F87171',
  errorTint: '#3A1D22',
  success: '#34D399',
  successTint: '#12332B',
  warning: '#FBBF24',
  warningTint: '#382C12',
  listen: '#E2A176',
  listenTint: '#35271F',
  watch: '#B79CFF',
  watchTint: '#2A2348',
};

export const palettes = { light, dark };

/** An accent colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'error' | 'success' | 'warning' | 'listen' | 'watch';
