import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_FONT_SIZE_MULTIPLIER } from '../theme';

/** The factor of the user's text size setting. */
export const TextScaleContext = createContext(1);

/**
 * Returns the props of a Text or a TextInput with `style` at the user's text size. Together with
 * the system's size, text grows by at most `maxFontSizeMultiplier`. Text that has to shrink to
 * fit its box has no room to grow, and ignores the setting.
 */
export function useScaledTextProps(
  style,
  {
    allowFontScaling = true,
    adjustsFontSizeToFit = false,
    maxFontSizeMultiplier = MAX_FONT_SIZE_MULTIPLIER,
  } = {},
) {
  const scale = Math.min(useContext(TextScaleContext), maxFontSizeMultiplier);
  if (scale === 1 || !allowFontScaling || adjustsFontSizeToFit) {
    return { style, maxFontSizeMultiplier };
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    style: [
      style,
      { fontSize: fontSize * scale },
      lineHeight && { lineHeight: lineHeight * scale },
    ],
    maxFontSizeMultiplier: maxFontSizeMultiplier / scale,
  };
}

/** The combined factor of the setting and the system's text size, for layouts that depend on it. */
export function useFontScale() {
  const scale = useContext(TextScaleContext);
  const { fontScale } = useWindowDimensions();
  return Math.min(scale * fontScale, MAX_FONT_SIZE_MULTIPLIER);
}
