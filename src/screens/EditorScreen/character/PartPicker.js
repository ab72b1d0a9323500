import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PART_CATALOG } from '../../../modeling/character/catalog';
import {
  hasPart,
  isPartUnlocked,
} from '../../../modeling/character/editing/characterChanges';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useUnlockHint } from '../hooks/useUnlockHint';
import { PartPicture } from './PartPicture';
import { PartTile } from './PartTile';

const text = strings.character;

/** The tiles of the open category, in `rowCount` rows that scroll sideways together. */
export function PartPicker({ character, tools, height, rowCount, onHint }) {
  const { kind, level } = tools;
  const getUnlockHint = useUnlockHint();
  const isMultiple = kind === 'accessories';
  const tileSize = (height - (rowCount - 1) * spacing.sm) / rowCount;
  const parts = PART_CATALOG[kind];
  const columnCount = Math.ceil(parts.length / rowCount);
  const columnWidth = tileSize + spacing.sm;
  const width = columnCount * columnWidth + 2 * spacing.md;

  const scrollRef = useRef(null);

  function revealSelection({ nativeEvent: { layout } }) {
    const index = parts.findIndex(({ id }) => hasPart(character, kind, id));
    const center = (Math.floor(index / rowCount) + 0.5) * columnWidth;
    const x = Math.min(center - layout.width / 2, width - layout.width);
    scrollRef.current.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={revealSelection}
      horizontal
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={text.categories[kind]}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.tiles, { width, height }]}
    >
      {parts.map(part => {
        const isSelected = hasPart(character, kind, part.id);
        // A remix can come with a locked accessory, which can then be taken off.
        const isLocked = !isSelected && !isPartUnlocked(part, level);
        return (
          <PartTile
            key={part.id}
            name={text.parts[kind][part.id]}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected}
            lockedUntilLevel={isLocked ? part.minLevel : null}
            onPress={() =>
              isLocked
                ? onHint(getUnlockHint(part.minLevel))
                : tools.choosePart(part.id)
            }
          >
            <PartPicture
              character={character}
              kind={kind}
              partId={part.id}
              size={tileSize}
            />
          </PartTile>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'column',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
});
