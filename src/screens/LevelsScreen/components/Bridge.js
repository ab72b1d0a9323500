import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { createBridgePath } from '../pathLayout';

const DECK_WIDTH = 30;
/** `[x, y]` as fractions of the row, mirrored on every other row. */
const WAVE_POSITIONS = [
  [0.07, 0.56],
  [0.17, 0.76],
  [0.76, 0.2],
  [0.92, 0.36],
];

/**
 * The sea between two stops: a dotted route, and planks as far as `progress`.
 * Each row is its own SVG, because Android rasterises an SVG at full size.
 */
export function Bridge({ layout, start, end, progress, isStarted }) {
  const { width, rowHeight } = layout;
  const deckPath = createBridgePath(start, end, progress);
  const wavePath = WAVE_POSITIONS.map(([x, y]) => {
    const centerX = (start.isLeft ? x : 1 - x) * width;
    return `M${centerX - 14} ${y * rowHeight}q7 7 14 0q7 7 14 0`;
  }).join('');

  return (
    <View aria-hidden style={[styles.row, { top: start.y }]}>
      <Svg width={width} height={rowHeight}>
        <G fill="none" stroke={colors.islet.foam} strokeLinecap="round">
          <Path d={wavePath} strokeWidth={2.5} opacity={0.55} />
          {progress < 1 && (
            <Path
              d={createBridgePath(start, end, 1)}
              strokeWidth={9}
              strokeDasharray={[0.1, 19]}
              opacity={0.9}
            />
          )}
        </G>
        {isStarted && (
          <G fill="none" strokeLinejoin="round">
            <Path
              d={deckPath}
              transform="translate(0 7)"
              stroke={colors.primary}
              strokeWidth={DECK_WIDTH}
              opacity={0.22}
            />
            <Path
              d={deckPath}
              stroke={colors.islet.beam}
              strokeWidth={DECK_WIDTH - 8}
            />
            <Path
              d={deckPath}
              transform="translate(0 3)"
              stroke={colors.islet.beam}
              strokeWidth={DECK_WIDTH}
              strokeDasharray={[11, 3]}
            />
            <Path
              d={deckPath}
              stroke={colors.islet.plank}
              strokeWidth={DECK_WIDTH}
              strokeDasharray={[11, 3]}
            />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', left: 0 } });
