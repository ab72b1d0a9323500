import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChallengeIllustration } from '../challenges/ChallengeIllustration';
import { ChallengeTags } from '../challenges/ChallengeTags';
import { Chip } from '../Chip';

/** A template's picture, title, brief and tags, then `children`. On a tablet the picture is beside them. */
export function TemplateCard({ template, badge, children }) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= sizes.tabletMinWidth;

  return (
    <View style={[styles.card, isWide && styles.wideCard]}>
      <ChallengeIllustration
        challenge={template}
        style={isWide ? styles.wideImage : { height: height * 0.18 }}
      >
        {badge && <Chip tone="plain" label={badge} style={styles.badge} />}
      </ChallengeIllustration>
      <View style={[styles.details, isWide && styles.wideDetails]}>
        <View>
          <AppText role="heading" variant="heading">
            {template.title}
          </AppText>
          <AppText color={colors.textSecondary}>{template.brief}</AppText>
        </View>
        <ChallengeTags challenge={template} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  wideCard: { flexDirection: 'row' },
  wideImage: { width: '40%', minHeight: 220 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  wideDetails: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    paddingTop: spacing.xl,
  },
});
