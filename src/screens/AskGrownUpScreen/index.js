import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StepLayout } from '../../components/classAccounts/StepLayout';
import { StepPicture } from '../../components/classAccounts/StepPicture';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.classAccounts.askGrownUp;

/** For a child under 13 who has no join code. */
export function AskGrownUpScreen({ navigation }) {
  return (
    <StepLayout
      title={text.title}
      onBack={navigation.goBack}
      prompt={text.heading}
      hint={text.message}
      footer={
        <Button
          icon="school"
          label={text.haveCode}
          onPress={() => navigation.popTo('JoinClass')}
        />
      }
    >
      <StepPicture source={images.askGrownUp} minHeight={170} />
      <View style={styles.card}>
        <AppText role="heading" variant="subheading">
          {text.stepsTitle}
        </AppText>
        {text.steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <AppText variant="bodyBold" allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
        <AppText variant="caption" color={colors.textSecondary}>
          {text.privacy}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          icon="human-male-child"
          label={text.signUp}
          onPress={() => navigation.push('SignUp', { role: 'teacher' })}
        />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.xp,
  },
  stepText: { flex: 1 },
});
