import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.challenges.designThinking;

export function DesignThinkingLink({ onPress }) {
  return (
    <PressableScale
      label={text.title}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.link}
    >
      <Image source={images.designSteps.ideate} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="subheading">{text.title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {text.linkCaption}
        </AppText>
      </View>
      <Icon name="chevron-right" size={26} color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tints.violet,
  },
  image: { width: 56, height: 56 },
  text: { flex: 1 },
});
