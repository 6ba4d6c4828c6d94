export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_FORM_WIDTH = 600;
export const LARGE_FONT_SCALE = 1.4;
export const MAX_FONT_SCALE = 2;
export const MOTION_DURATION_MS = 250;

/** Window widths from which the tablet layout, and then the rail and split panes, apply. */
export const breakpoints = { medium: 600, wide: 900 } as const;
