import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../../theme';

/** A pointing hand whose fingertip is at the origin. */
const HAND_OUTLINE =
  'M-6 4a6 6 0 0 1 12 0v18a5.5 5.5 0 0 1 11 2a5.3 5.3 0 0 1 10.5 3a5 5 0 0 1 10 3v13c0 11-7 20-19 20h-4c-8 0-12-3-16-9l-14-20c-3-6 4-10 9-6l6.5 6z';
const FINGER_CREASES = 'M6 22v11M17 24v10M27.5 27v8';

/** An SVG hand at a point of the picture. `lift` runs from 0 (touching) to 1 (raised). */
export function GuideHand({ x, y, lift }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={16} fill={colors.xp} opacity={0.65 * (1 - lift)} />
      <G
        transform={`translate(${lift * 8} ${lift * 10}) rotate(-18) scale(${
          0.95 + lift * 0.12
        })`}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={HAND_OUTLINE} fill={colors.card} />
        <Path d={FINGER_CREASES} fill="none" />
      </G>
    </G>
  );
}
