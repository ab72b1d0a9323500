import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/challenges/SectionCard';
import { Chip } from '../../../components/Chip';
import { LESSON_MINUTES, listTimedSteps } from '../../../config/lessonTiming';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.assignments.lessonPlans;

export function LessonOutline({ template }) {
  const { steps } = text[template.difficulty];
  return (
    <SectionCard title={text.outlineTitle(LESSON_MINUTES)}>
      {listTimedSteps(template.difficulty).map(step => (
        <View key={step.id} testID="lesson-step" style={styles.step}>
          <View style={styles.heading}>
            <Image
              source={images.designSteps[step.id]}
              style={[
                styles.image,
                { backgroundColor: colors.tints[step.tint] },
              ]}
            />
            <AppText role="heading" variant="subheading" style={styles.name}>
              {strings.designSteps.names[step.id]}
            </AppText>
            <Chip
              tone="info"
              icon="clock-outline"
              label={text.minutes(step.startMinute, step.endMinute)}
            />
          </View>
          <AppText>{steps[step.id](template)}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  step: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 52, height: 52, borderRadius: radii.control },
  name: { flex: 1 },
});
