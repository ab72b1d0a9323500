import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors, radii } from '../../theme';

const HEIGHT = 14;
const TILE_SIZE = 7;

/** Textures tell the segments apart without their colours. */
const TEXTURES = {
  stripes: (
    <Path
      d="M-1 1l2-2M0 7l7-7M6 8l2-2"
      stroke={colors.card}
      strokeWidth={1.5}
    />
  ),
  dots: <Circle cx={3.5} cy={3.5} r={1.4} fill={colors.card} />,
};

function Segment({ start, fraction, color, texture }) {
  const patternId = useId();
  const frame = {
    x: `${start * 100}%`,
    width: `${fraction * 100}%`,
    height: HEIGHT,
  };
  return (
    <>
      <Rect {...frame} fill={color} />
      {texture && (
        <>
          <Defs>
            <Pattern
              id={patternId}
              width={TILE_SIZE}
              height={TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              {TEXTURES[texture]}
            </Pattern>
          </Defs>
          <Rect {...frame} fill={`url(#${patternId})`} />
        </>
      )}
    </>
  );
}

/**
 * A horizontal bar whose full width stands for `total`. Its parent provides the accessible text.
 * @param {{ segments: { value: number, color: string, texture?: 'stripes' | 'dots' }[], total: number }} props
 */
export function StackedBar({ segments, total, style }) {
  const sumValues = end =>
    segments.slice(0, end).reduce((sum, { value }) => sum + value, 0);
  return (
    <View aria-hidden style={[styles.track, style]}>
      <Svg width="100%" height={HEIGHT}>
        {segments.map(({ value, color, texture }, index) => (
          <Segment
            key={color}
            start={sumValues(index) / total}
            fraction={value / total}
            color={color}
            texture={texture}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
