import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChallengeIllustration } from '../../../components/challenges/ChallengeIllustration';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function UnitCard({ unit, lessons, onPress }) {
  const caption = strings.assignments.library.unitCaption(
    unit.ages,
    lessons.length,
  );
  return (
    <PressableScale
      label={`${unit.title}, ${caption}`}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        {lessons.map(({ slug, template }) => (
          <ChallengeIllustration
            key={slug}
            challenge={template}
            hasCornerCircle={false}
            style={styles.image}
          />
        ))}
      </View>
      <View style={[styles.row, styles.details]}>
        <View style={styles.text}>
          <AppText variant="subheading">{unit.title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {caption}
          </AppText>
        </View>
        <Icon name="chevron-right" size={26} color={colors.textSecondary} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  image: { flex: 1, height: 76 },
  details: { padding: spacing.md, paddingLeft: spacing.lg },
  text: { flex: 1 },
});
