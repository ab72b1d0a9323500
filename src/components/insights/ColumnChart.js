import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  G,
  Line,
  LinearGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { colors, gradients, textStyles } from '../../theme';
import { AppText } from '../AppText';

const HEIGHT = 150;
const VALUE_LABEL_HEIGHT = 22;
const PLOT_HEIGHT = HEIGHT - VALUE_LABEL_HEIGHT;
const BAR_WIDTH = 26;
const BAR_RADIUS = 8;
const GRID_FRACTIONS = [0, 0.5, 1];

const getY = fraction => HEIGHT - 1 - fraction * PLOT_HEIGHT;

/**
 * Each bar is labelled with its value, and is one element for a screen reader.
 * @param {{ columns: { id: string, value: number, label: string, description: string }[], maxValue: number }} props
 */
export function ColumnChart({ columns, maxValue }) {
  const gradientId = useId();
  return (
    <View>
      <Svg aria-hidden width="100%" height={HEIGHT} style={styles.plot}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={gradients.primary[0]} />
            <Stop offset="1" stopColor={gradients.primary[1]} />
          </LinearGradient>
        </Defs>
        {GRID_FRACTIONS.map(fraction => (
          <Line
            key={fraction}
            x1="0"
            x2="100%"
            y1={getY(fraction)}
            y2={getY(fraction)}
            stroke={colors.border}
            strokeWidth={fraction === 0 ? 2 : 1}
          />
        ))}
        {columns.map(({ id, value }, index) => {
          const x = `${((index + 0.5) / columns.length) * 100}%`;
          const y = getY(value / maxValue);
          return (
            <G key={id}>
              {value > 0 && (
                // The lower corners lie outside the picture, which leaves a flat base.
                <Rect
                  x={x}
                  y={y}
                  width={BAR_WIDTH}
                  height={HEIGHT - y + BAR_RADIUS}
                  rx={BAR_RADIUS}
                  transform={`translate(${-BAR_WIDTH / 2} 0)`}
                  fill={`url(#${gradientId})`}
                />
              )}
              <Text
                x={x}
                y={y - 5}
                textAnchor="middle"
                fill={colors.text}
                fontFamily={textStyles.captionBold.fontFamily}
                fontSize={textStyles.captionBold.fontSize}
              >
                {String(value)}
              </Text>
            </G>
          );
        })}
      </Svg>
      <View style={styles.columns}>
        {columns.map(({ id, label, description }) => (
          <View
            key={id}
            accessible
            role="img"
            aria-label={description}
            style={styles.column}
          >
            <AppText
              variant="caption"
              color={colors.textSecondary}
              align="center"
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, paddingTop: HEIGHT + 4 },
});
