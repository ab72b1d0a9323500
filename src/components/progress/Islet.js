import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { colors } from '../../theme';

export const ISLET_ASPECT_RATIO = 160 / 92;

/** A decorative island, `width` points wide. Without `hasGrass` it is a bare sandbank. */
export function Islet({ width, hasGrass = true, style }) {
  const palette = colors.islet;
  return (
    <View aria-hidden style={style}>
      <Svg
        width={width}
        height={width / ISLET_ASPECT_RATIO}
        viewBox="0 0 160 92"
      >
        <Ellipse cx={80} cy={52} rx={80} ry={40} fill={palette.shallows} />
        <Ellipse cx={80} cy={51} rx={72} ry={35} fill={palette.foam} />
        <Ellipse cx={80} cy={50} rx={67} ry={32} fill={palette.wetSand} />
        <Ellipse cx={80} cy={45} rx={66} ry={31} fill={palette.sand} />
        {hasGrass && (
          <>
            <Path d="M26 36v7a54 25 0 0 0 108 0v-7z" fill={palette.grassEdge} />
            <Ellipse cx={80} cy={36} rx={54} ry={25} fill={palette.grass} />
            <Ellipse cx={78} cy={34} rx={43} ry={18} fill={palette.grassTop} />
          </>
        )}
      </Svg>
    </View>
  );
}
