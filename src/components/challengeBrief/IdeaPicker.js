import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';

const APPEARANCES = [
  { fill: colors.tints.blue, accent: colors.primary },
  { fill: colors.tints.orange, accent: colors.accentText },
  { fill: colors.tints.green, accent: colors.success },
  { fill: colors.tints.violet, accent: colors.modules.shaper },
];

const OWN_IDEA = {
  id: null,
  label: strings.challenges.brief.ownIdea,
  icon: 'creation',
};

/** The challenge's ideas and the child's own, two to a row. One tap selects. */
export function IdeaPicker({ ideas, onSelect }) {
  return (
    <View style={styles.grid}>
      {[...ideas, OWN_IDEA].map(({ id, label, icon }, index) => {
        const { fill, accent } = APPEARANCES[index % APPEARANCES.length];
        return (
          <PressableScale
            key={label}
            label={label}
            onPress={() => onSelect(id)}
            style={[styles.idea, { backgroundColor: fill }]}
          >
            <View style={[styles.disc, { backgroundColor: accent }]}>
              <Icon name={icon} color={colors.textInverse} />
            </View>
            <AppText
              variant="bodyBold"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  idea: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
});
