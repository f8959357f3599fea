import { Dimensions } from 'react-native';

/**
 * A browser always reports a `fontScale` of 1. From each resize on, this reports the root element's
 * `data-font-scale` instead, so that the layouts for large text can be seen.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
