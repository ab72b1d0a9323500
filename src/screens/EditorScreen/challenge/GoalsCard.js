import { useState } from 'react';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { getCardLayout } from './cardLayout';
import { GoalRow } from './GoalRow';
import { countMetGoals } from './goals';
import { Pop } from './Pop';

const text = strings.goals;

/** One segment per goal, filled from the left. */
function GoalMeter({ goals, metCount }) {
  return (
    <View style={styles.meter}>
      {goals.map(({ id }, index) => (
        <Pop
          key={id}
          isActive={index < metCount}
          peakScale={1.3}
          style={[styles.segment, index < metCount && styles.filledSegment]}
        />
      ))}
    </View>
  );
}

/** The live goals. Collapsed, it shows only the first unmet one, and none once `isSubmitted`. */
export function GoalsCard({
  goals,
  module,
  isSubmitted,
  onToggleGoal,
  onOpenBrief,
}) {
  const { width, expandedWidth, isInitiallyExpanded } = getCardLayout(
    useWindowDimensions(),
    module,
  );
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const metCount = countMetGoals(goals);
  const areAllMet = metCount === goals.length;
  const title = text.progress(metCount, goals.length);
  const nextGoals = isSubmitted
    ? []
    : goals.filter(goal => !goal.isMet).slice(0, 1);
  const visibleGoals = isExpanded ? goals : nextGoals;
  useAnnouncement(title);

  return (
    <View
      testID="goals-card"
      style={[
        styles.card,
        areAllMet && styles.completeCard,
        { width: isExpanded ? expandedWidth : width },
      ]}
    >
      <PressableScale
        label={title}
        aria-expanded={isExpanded}
        pressedScale={0.97}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="subheading"
            numberOfLines={1}
            style={styles.shrinking}
          >
            {title}
          </AppText>
          <Pop isActive={areAllMet} peakScale={2}>
            {areAllMet && <Image source={images.star} style={styles.star} />}
          </Pop>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            style={styles.chevron}
          />
        </View>
        <GoalMeter goals={goals} metCount={metCount} />
      </PressableScale>
      {visibleGoals.length > 0 && (
        <ScrollView
          bounces={false}
          style={styles.list}
          contentContainerStyle={styles.goals}
        >
          {visibleGoals.map(goal => (
            <GoalRow
              key={goal.id}
              isCompact
              goal={goal}
              onToggle={onToggleGoal}
            />
          ))}
        </ScrollView>
      )}
      {isExpanded && (
        <PressableScale
          label={text.brief.open}
          pressedScale={0.97}
          onPress={onOpenBrief}
          style={styles.briefButton}
        >
          <Icon name="lightbulb-on" size={20} color={colors.primary} />
          <AppText
            variant="captionBold"
            color={colors.primary}
            style={styles.shrinking}
          >
            {text.brief.open}
          </AppText>
          <Icon
            name="chevron-right"
            color={colors.primary}
            style={styles.chevron}
          />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  completeCard: { borderColor: colors.xp },
  header: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  star: { width: 22, height: 22 },
  chevron: { marginLeft: 'auto' },
  meter: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  filledSegment: { backgroundColor: colors.success },
  list: { flexGrow: 0 },
  goals: { paddingHorizontal: 10, paddingBottom: spacing.xs },
  briefButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
