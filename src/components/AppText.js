import { Text } from 'react-native';
import { colors, MAX_FONT_SIZE_MULTIPLIER, textStyles } from '../theme';

/** Text in one of the theme's `textStyles`, named by `variant`. */
export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[textStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
