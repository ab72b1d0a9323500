import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PALETTE_COLOR_NAMES } from '../../../modeling/voxel/palette';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ColorSwatch, SWATCH_SIZE } from './ColorSwatch';

const text = strings.editor.blocker;

/** A scrolling row of colours, which expands to a grid that shows all of them by name. */
export function ColorPalette({ palette, colorIndex, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollViewRef = useRef(null);

  const swatches = palette.map((color, index) => (
    <ColorSwatch
      key={PALETTE_COLOR_NAMES[index]}
      color={color}
      name={text.colors[PALETTE_COLOR_NAMES[index]]}
      isSelected={index + 1 === colorIndex}
      isNameVisible={isExpanded}
      onPress={() => {
        onSelect(index + 1);
        setIsExpanded(false);
      }}
      style={isExpanded && styles.gridCell}
    />
  ));

  function centerSelectedSwatch({ nativeEvent: { layout } }) {
    const x = (colorIndex - 0.5) * SWATCH_SIZE + spacing.sm - layout.width / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <View role="radiogroup" aria-label={text.palette} style={styles.palette}>
      {isExpanded ? (
        <View style={styles.grid}>{swatches}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onLayout={centerSelectedSwatch}
          contentContainerStyle={styles.row}
        >
          {swatches}
        </ScrollView>
      )}
      <IconButton
        isPlain
        icon={isExpanded ? 'chevron-down' : 'palette'}
        label={isExpanded ? text.showFewerColors : text.showAllColors}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.expandButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  palette: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  row: { paddingHorizontal: spacing.sm },
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  gridCell: { width: '25%' },
  expandButton: { backgroundColor: colors.inset },
});
