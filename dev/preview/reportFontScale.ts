import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. This replaces it, at each resize, with the
 * root element's `data-font-scale`. Call it before rendering, so that this listener runs first.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
