import { StyleSheet, View } from 'react-native';
import { ThemeArt } from '../../../components/competitions/ThemeArt';
import { PressableScale } from '../../../components/PressableScale';
import { ART_IDS } from '../../../config/competitions';
import { colors, radii } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.competitions.form;
const OUTLINE_WIDTH = 3;

export function ArtPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={text.picture} style={styles.grid}>
      {ART_IDS.map(artId => (
        <PressableScale
          key={artId}
          role="radio"
          label={text.pictures[artId]}
          aria-checked={artId === value}
          onPress={() => onChange(artId)}
          style={[styles.cell, artId === value && styles.selectedCell]}
        >
          <ThemeArt artId={artId} style={styles.art} />
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '25%',
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.control + OUTLINE_WIDTH,
  },
  selectedCell: { borderColor: colors.primary },
  art: { aspectRatio: 1.25, borderRadius: radii.control },
});
