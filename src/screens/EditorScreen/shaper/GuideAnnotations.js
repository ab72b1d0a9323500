import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts, radii } from '../../../theme';
import { strings } from '../../../translations';
import { AXIS_COLORS } from './axes';

const ARROW_PATH = 'M-8 -3h7v-5l9 8l-9 8v-5h-7z';

/** The width handle and the size label of a guide frame. */
export function GuideAnnotations({ handle, label }) {
  return (
    <>
      {handle && (
        <G transform={`translate(${handle.x} ${handle.y}) rotate(20)`}>
          <Circle
            r={18}
            fill={AXIS_COLORS[0]}
            stroke={colors.card}
            strokeWidth={3}
          />
          <Path d={ARROW_PATH} fill={colors.card} />
        </G>
      )}
      <G transform={`translate(${label.x} ${label.y})`}>
        <Rect
          x={-44}
          y={-18}
          width={88}
          height={36}
          rx={radii.control}
          fill={colors.card}
          stroke={colors.secondaryEdge}
          strokeWidth={2}
        />
        <Text
          y={7}
          fill={colors.text}
          fontFamily={fonts.heading}
          fontSize={19}
          textAnchor="middle"
        >
          {strings.shaper.measurements.value('resize', label.lengthMm)}
        </Text>
      </G>
    </>
  );
}
