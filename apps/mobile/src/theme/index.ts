export * from './colors';
export * from './coverColors';
export * from './readingThemes';
export * from './themeContext';
export * from './tokens';
export * from './typography';
