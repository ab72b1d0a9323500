import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { PALETTE_COLOR_NAMES } from '../../../modeling/voxel/palette';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ColorSwatch, SWATCH_SIZE } from './ColorSwatch';

const text = strings.editor.blocker;
/** Swatches that stay in view before the selected one, after the row scrolls to it. */
const LEADING_SWATCH_COUNT = 2.5;

function ColorSwatches({ palette, colorIndex, onSelect, ...swatchProps }) {
  return palette.map((color, index) => (
    <ColorSwatch
      key={PALETTE_COLOR_NAMES[index]}
      color={color}
      name={text.colors[PALETTE_COLOR_NAMES[index]]}
      isSelected={index + 1 === colorIndex}
      onPress={() => onSelect(index + 1)}
      {...swatchProps}
    />
  ));
}

/** A scrolling row of colours, and a sheet that shows all of them by name. */
export function ColorPalette({ palette, colorIndex, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const scrollViewRef = useRef(null);

  function scrollToColor(index) {
    const x = Math.max(
      0,
      (index - 1 - LEADING_SWATCH_COUNT) * SWATCH_SIZE + spacing.sm,
    );
    scrollViewRef.current.scrollTo({ x, animated: false });
  }

  function selectFromSheet(index) {
    onSelect(index);
    scrollToColor(index);
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.palette}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={text.palette}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollToColor(colorIndex)}
        contentContainerStyle={styles.row}
      >
        <ColorSwatches
          palette={palette}
          colorIndex={colorIndex}
          onSelect={onSelect}
        />
      </ScrollView>
      <IconButton
        isPlain
        icon="palette"
        label={text.showAllColors}
        onPress={() => setIsSheetVisible(true)}
        style={styles.sheetButton}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={text.pickColor}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" style={styles.grid}>
          <ColorSwatches
            isNameVisible
            palette={palette}
            colorIndex={colorIndex}
            onSelect={selectFromSheet}
            style={styles.gridCell}
          />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', paddingRight: spacing.md },
  row: { paddingHorizontal: spacing.sm },
  sheetButton: { marginLeft: spacing.xs, backgroundColor: colors.inset },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  gridCell: { width: '25%' },
});
