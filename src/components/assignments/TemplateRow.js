import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChallengeIllustration } from '../challenges/ChallengeIllustration';
import { PressableScale } from '../PressableScale';

const IMAGE_WIDTH = 96;

/** A card with a template's picture beside `caption`, its title and `children`. */
export function TemplateRow({
  template,
  caption,
  style,
  children,
  ...pressableProps
}) {
  const Container = pressableProps.onPress ? PressableScale : View;
  return (
    <Container
      pressedScale={0.97}
      style={[styles.card, style]}
      {...pressableProps}
    >
      <ChallengeIllustration challenge={template} style={styles.image} />
      <View style={styles.details}>
        <View>
          {caption && (
            <AppText variant="captionBold" color={colors.accentText}>
              {caption}
            </AppText>
          )}
          <AppText variant="subheading" numberOfLines={2}>
            {template.title}
          </AppText>
        </View>
        {children}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: IMAGE_WIDTH,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  image: { width: IMAGE_WIDTH, borderRadius: 0 },
  details: { flex: 1, justifyContent: 'center', gap: 6, padding: spacing.md },
});
