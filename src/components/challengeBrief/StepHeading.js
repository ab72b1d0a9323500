import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AppText } from '../AppText';
import { DESIGN_STEPS } from '../../config/designSteps';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';

/** A design step's image, number and name, above `title`. */
export function StepHeading({ stepId, title }) {
  const caption = strings.challenges.brief.stepCaption(
    DESIGN_STEPS.findIndex(({ id }) => id === stepId) + 1,
    strings.designSteps.names[stepId],
  );
  return (
    <View style={styles.row}>
      <Image source={images.designSteps[stepId]} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="captionBold" color={colors.accentText}>
          {caption}
        </AppText>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  image: { width: 44, height: 44 },
  text: { flex: 1 },
});
