import { Color } from 'three';

/** Returns the hex colour that lies `amount` (0 to 1) of the way from `from` to `to`. */
export function mixColors(from, to, amount) {
  return `#${new Color(from).lerp(new Color(to), amount).getHexString()}`;
}

/** Returns a [bottom, top] gradient that darkens `color` toward its base. */
export function createShadedGradient(color) {
  return [mixColors(color, '#3A1F5C', 0.3), color];
}
