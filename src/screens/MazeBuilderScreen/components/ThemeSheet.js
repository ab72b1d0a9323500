import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MazePicture } from '../../../components/maze/MazePicture';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { MAZE_THEME_NAMES, MAZE_THEMES } from '../../../config/mazeThemes';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.mazeBuilder.theme;
const PICTURE_SIZE = 84;
const SAMPLE_LAYOUT = {
  width: 5,
  height: 5,
  cells: ['00010', '11010', '00000', '01101', '00100'].join(''),
  start: { x: 0, y: 4 },
  exit: { x: 4, y: 0 },
  coins: [
    { x: 0, y: 0 },
    { x: 4, y: 4 },
  ],
};
const SAMPLES = MAZE_THEME_NAMES.map(theme => ({ ...SAMPLE_LAYOUT, theme }));

export function ThemeSheet({ document, ...sheetProps }) {
  const selectedTheme = useSyncExternalStore(
    document.subscribe,
    () => document.layout.theme,
  );

  function selectTheme(theme) {
    document.commitLayout({ ...document.layout, theme });
    sheetProps.onClose();
  }

  function renderOption(sample) {
    const { theme } = sample;
    const isSelected = theme === selectedTheme;
    return (
      <PressableScale
        key={theme}
        role="radio"
        aria-checked={isSelected}
        label={text.names[theme]}
        onPress={() => selectTheme(theme)}
        style={[
          styles.option,
          { backgroundColor: MAZE_THEMES[theme].tint },
          isSelected && styles.selected,
        ]}
      >
        <MazePicture layout={sample} size={PICTURE_SIZE} />
        <AppText variant="subheading" numberOfLines={1}>
          {text.names[theme]}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
      </PressableScale>
    );
  }

  return (
    <Sheet title={text.title} {...sheetProps}>
      <View role="radiogroup" aria-label={text.title} style={styles.row}>
        {SAMPLES.map(renderOption)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.primary },
});
