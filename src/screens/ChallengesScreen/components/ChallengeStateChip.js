import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { strings } from '../../../translations';

const APPEARANCES = {
  not_started: { tone: 'neutral' },
  in_progress: { tone: 'info', icon: 'hammer' },
  done: { tone: 'success', icon: 'check-bold' },
  starred: { tone: 'success', icon: 'star' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'warning', icon: 'alert-circle-outline' },
};

/** `state` is a result of `getChallengeState`. */
export function ChallengeStateChip({ state, ...chipProps }) {
  return (
    <Chip
      {...APPEARANCES[state]}
      label={strings.challenges.states[state]}
      style={styles.chip}
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
