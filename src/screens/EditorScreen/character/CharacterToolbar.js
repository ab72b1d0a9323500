import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ToolButton } from '../components/ToolButton';
import { CATEGORIES } from './categories';
import { ColorPicker } from './ColorPicker';
import { PartPicker } from './PartPicker';
import { useCharacter } from './useCharacter';

/** On common phone widths part of a further tile shows, which says that the row scrolls. */
const TILE_SIZE = 80;
const COMPACT_TILE_SIZE = 72;
const COMPACT_WINDOW_HEIGHT = 700;

/** Tiles, swatches and category tabs. Its height is the same in every category. */
export function CharacterToolbar({ document, tools, onHint }) {
  const character = useCharacter(document);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const tileSize = isCompact ? COMPACT_TILE_SIZE : TILE_SIZE;
  const { colorKind } = CATEGORIES[tools.kind];

  return (
    <>
      <PartPicker
        key={tools.kind}
        character={character}
        tools={tools}
        height={
          colorKind ? tileSize : tileSize + spacing.sm + sizes.touchTarget
        }
        rowCount={colorKind ? 1 : 2}
        onHint={onHint}
      />
      {colorKind && (
        <ColorPicker
          key={`${colorKind}Color`}
          colorKind={colorKind}
          selectedColor={character.colors[colorKind]}
          onSelect={hex => document.chooseColor(colorKind, hex)}
        />
      )}
      <View style={styles.categories}>
        {Object.entries(CATEGORIES).map(([kind, { icon }]) => (
          <ToolButton
            key={kind}
            toolId={kind}
            icon={icon}
            label={strings.character.categories[kind]}
            isActive={kind === tools.kind}
            onPress={() => tools.selectCategory(kind)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
});
