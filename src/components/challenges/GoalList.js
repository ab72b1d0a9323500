import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.challenges.result;

export function isCriterionMet(criterion, results) {
  return results.some(
    ({ criterionId, isMet }) => isMet && criterionId === criterion.id,
  );
}

function describeGoal(criterion, results) {
  if (!results) {
    return {
      icon: 'flag-variant',
      color: colors.primary,
      label: criterion.text,
    };
  }
  return isCriterionMet(criterion, results)
    ? {
        icon: 'check-circle',
        color: colors.success,
        label: text.goalMet(criterion.text),
      }
    : {
        icon: 'circle-outline',
        color: colors.textSecondary,
        label: text.goalUnmet(criterion.text),
      };
}

/** A challenge's goals. With a submission's `results`, each is marked as met or not. */
export function GoalList({ criteria, results }) {
  return (
    <View style={styles.list}>
      {criteria.map(criterion => {
        const { icon, color, label } = describeGoal(criterion, results);
        return (
          <View
            key={criterion.id}
            accessible
            aria-label={label}
            style={styles.goal}
          >
            <Icon name={icon} color={color} />
            <AppText style={styles.text}>{criterion.text}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  goal: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
