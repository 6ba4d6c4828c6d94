export * from './colors';
export * from './themeContext';
export * from './tokens';
export * from './typography';
