import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { Pop } from './Pop';

const text = strings.goals;
const MARK_SIZE = 20;

/** A circle for a measured goal, and a square for one that the user ticks. */
function GoalMark({ goal: { isMet, isCheckable, isPending } }) {
  if (isPending) {
    return <ActivityIndicator color={colors.primary} style={styles.spinner} />;
  }
  return (
    <Pop
      isActive={isMet}
      style={[
        styles.mark,
        isCheckable && styles.checkbox,
        isMet && styles.metMark,
      ]}
    >
      {isMet && <Icon name="check-bold" size={14} color={colors.textInverse} />}
    </Pop>
  );
}

/** @param {{ goal: import('./goals').Goal, isCompact?: boolean, onToggle: (id: string) => void }} props */
export function GoalRow({ goal, isCompact = false, onToggle }) {
  const checkText = goal.isMet ? text.youTicked : text.youDecide;
  const statusText = goal.isPending ? text.checking : goal.shortfallText;
  const detail = goal.isCheckable ? checkText : statusText;
  const isShortfall = !goal.isCheckable && !goal.isPending;
  const content = (
    <>
      <GoalMark goal={goal} />
      <View style={styles.text}>
        <AppText variant={isCompact ? 'caption' : 'body'}>{goal.text}</AppText>
        {Boolean(detail) && (
          <AppText
            variant="captionBold"
            color={isShortfall ? colors.accentText : colors.primary}
          >
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  return goal.isCheckable ? (
    <PressableScale
      role="checkbox"
      aria-checked={goal.isMet}
      label={goal.text}
      pressedScale={0.97}
      onPress={() => onToggle(goal.id)}
      style={[styles.row, styles.checkableRow]}
    >
      {content}
    </PressableScale>
  ) : (
    <View
      accessible
      role="group"
      aria-label={text.goalStatus(
        goal.text,
        goal.isMet && !goal.isPending,
        statusText,
      )}
      style={styles.row}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 3,
  },
  checkableRow: { minHeight: sizes.touchTarget },
  text: { flex: 1 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  spinner: { width: MARK_SIZE, height: MARK_SIZE },
  checkbox: { borderColor: colors.primary, borderRadius: 6 },
  metMark: { borderColor: colors.success, backgroundColor: colors.success },
});
