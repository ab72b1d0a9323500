import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { GoalRow } from './GoalRow';
import { countMetGoals } from './goals';
import { Pop } from './Pop';
import { StepCard } from './StepCard';

const text = strings.goals.test;

export function TestStep({ challenge, goals, onToggleGoal }) {
  const { submissionFailureMessage, testPrompt } = challenge;
  return (
    <>
      {submissionFailureMessage && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={strings.goals.submissionStates.failed}
          message={submissionFailureMessage}
        />
      )}
      <StepCard stepId="test" message={testPrompt} />
      <View>
        {goals.map(goal => (
          <GoalRow key={goal.id} goal={goal} onToggle={onToggleGoal} />
        ))}
      </View>
    </>
  );
}

/** The Test step's verdict and buttons, which stay in view while its goals scroll. */
export function TestActions({ goals, onContinue, onClose }) {
  const unmetCount = goals.length - countMetGoals(goals);
  const areAllMet = unmetCount === 0;

  if (goals.some(goal => goal.isPending)) {
    return (
      <>
        <AppText variant="bodyBold" align="center">
          {text.checking}
        </AppText>
        <Button
          variant="secondary"
          label={strings.goals.keepBuilding}
          onPress={onClose}
        />
      </>
    );
  }

  return (
    <>
      <View style={styles.verdict}>
        <Pop isActive={areAllMet}>
          <Image
            source={images.star}
            style={[styles.star, !areAllMet && styles.unearnedStar]}
          />
        </Pop>
        <AppText
          variant="bodyBold"
          color={areAllMet ? colors.success : colors.text}
          style={styles.verdictText}
        >
          {areAllMet ? text.allMet : text.unmet(unmetCount)}
        </AppText>
      </View>
      {areAllMet ? (
        <Button icon="check-bold" label={text.next} onPress={onContinue} />
      ) : (
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            label={text.handInAnyway}
            onPress={onContinue}
            style={styles.button}
          />
          <Button
            isCompact
            label={strings.goals.keepBuilding}
            onPress={onClose}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

export function EmptyStep({ module, onClose }) {
  return (
    <>
      <Image
        source={images.designSteps.prototype}
        resizeMode="contain"
        style={styles.emptyPicture}
      />
      <AppText color={colors.textSecondary} align="center">
        {text.emptyMessage(module)}
      </AppText>
      <Button
        icon="cube"
        label={strings.goals.keepBuilding}
        onPress={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  verdictText: { flexShrink: 1 },
  star: { width: 28, height: 28 },
  unearnedStar: { opacity: 0.4 },
  emptyPicture: { width: 160, height: 160, alignSelf: 'center' },
});
