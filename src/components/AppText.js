import { Text } from 'react-native';
import { colors, textStyles } from '../theme';
import { useScaledTextProps } from './TextScale';

/** Text in one of the theme's `textStyles`, named by `variant`. */
export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}) {
  const scaledProps = useScaledTextProps(
    [textStyles[variant], { color, textAlign: align }, style],
    textProps,
  );
  return <Text {...textProps} {...scaledProps} />;
}
