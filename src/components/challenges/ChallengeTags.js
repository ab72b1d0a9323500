import { StyleSheet, View } from 'react-native';
import { MODULE_ICONS } from '../../config/moduleIcons';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Chip } from '../Chip';

const DIFFICULTY_TONES = {
  easy: 'success',
  medium: 'neutral',
  hard: 'warning',
};

/** The module, difficulty and curriculum tag of a challenge. */
export function ChallengeTags({ challenge, style }) {
  const { module, difficulty, curriculumTag } = challenge;
  return (
    <View style={[styles.row, style]}>
      <Chip
        tone="info"
        icon={MODULE_ICONS[module]}
        label={strings.common.modules[module]}
      />
      <Chip
        tone={DIFFICULTY_TONES[difficulty]}
        label={strings.challenges.difficulties[difficulty]}
      />
      <Chip label={curriculumTag} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
