import Svg, { Circle, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

export function Cloud({ width, style }) {
  return (
    <Svg
      width={width}
      height={width / 2}
      viewBox="0 0 100 50"
      fill={colors.card}
      opacity={0.9}
      style={style}
    >
      <Rect x={0} y={26} width={100} height={24} rx={12} />
      <Circle cx={38} cy={23} r={22} />
      <Circle cx={67} cy={29} r={16} />
    </Svg>
  );
}
