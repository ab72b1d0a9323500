import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { AgeStep } from './components/AgeStep';
import { ClassStep } from './components/ClassStep';
import { CodeStep } from './components/CodeStep';
import { ConfirmPicturesStep } from './components/ConfirmPicturesStep';
import { JoinedStep } from './components/JoinedStep';
import { NameStep } from './components/NameStep';
import { PicturesStep } from './components/PicturesStep';
import { useJoinFlow } from './useJoinFlow';

const text = strings.classAccounts.join;

const STEPS = [
  CodeStep,
  ClassStep,
  AgeStep,
  NameStep,
  PicturesStep,
  ConfirmPicturesStep,
];

/** Creates a class account, one question at a time. Going back keeps every answer. */
export function JoinClassScreen({ navigation }) {
  const flow = useJoinFlow();
  const { stepIndex, registration, isJoining } = flow;
  usePreventRemove(stepIndex > 0, () => {
    if (!isJoining && !registration) {
      flow.showPreviousStep();
    }
  });

  if (registration) {
    return <JoinedStep answers={flow.answers} registration={registration} />;
  }
  const Step = STEPS[stepIndex];
  const layoutProps = {
    title: text.title,
    onBack: navigation.goBack,
    headerFooter: (
      <ProgressBar
        progress={(stepIndex + 1) / STEPS.length}
        label={text.progress(stepIndex + 1, STEPS.length)}
        style={styles.progress}
      />
    ),
  };
  return <Step flow={flow} layoutProps={layoutProps} />;
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
});
