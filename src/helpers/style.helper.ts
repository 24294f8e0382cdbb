import { memoize } from 'es-toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Returns one registered object for all equal styles, so that the renderer processes each once.
 * `style` must be built from tokens only, which keeps the cache small.
 */
export const internStyle = memoize((style: TextStyle) => StyleSheet.create({ style }).style, {
  getCacheKey: style => JSON.stringify(style),
});
