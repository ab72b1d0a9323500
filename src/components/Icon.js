import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme';

/** A decorative Material Design icon; its control carries the label. */
export function Icon({ name, size = 22, color = colors.text, style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={style}
    />
  );
}
