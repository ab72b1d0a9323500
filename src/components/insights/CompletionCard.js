import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { formatDueDate } from '../assignments/dueDates';
import { SectionCard } from '../challenges/SectionCard';
import { PressableScale } from '../PressableScale';
import { StackedBar } from './StackedBar';

const text = strings.insights.completion;
const { statuses } = strings.assignments;

const SERIES = [
  { field: 'submittedCount', name: statuses.submitted, color: colors.success },
  {
    field: 'inProgressCount',
    name: statuses.in_progress,
    color: colors.primary,
    texture: 'dots',
  },
  {
    field: 'lateCount',
    name: statuses.late,
    color: colors.accentText,
    texture: 'stripes',
  },
  {
    field: 'notStartedCount',
    name: statuses.not_started,
    color: colors.border,
  },
];

function Legend() {
  return (
    <View aria-hidden style={styles.legend}>
      {SERIES.map(series => (
        <View key={series.field} style={styles.legendItem}>
          <StackedBar
            segments={[{ ...series, value: 1 }]}
            total={1}
            style={styles.swatch}
          />
          <AppText variant="caption" color={colors.textSecondary}>
            {series.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function CompletionRow({ assignment, studentCount, onPress }) {
  const segments = SERIES.map(series => ({
    ...series,
    value: assignment[series.field],
  }));
  const [submittedFact, ...otherFacts] = segments.map(
    ({ name, value }) => value > 0 && `${value} ${name.toLowerCase()}`,
  );
  const facts = [formatDueDate(assignment.dueDate), ...otherFacts].filter(
    Boolean,
  );
  return (
    <PressableScale
      label={[assignment.title, submittedFact, ...facts]
        .filter(Boolean)
        .join(', ')}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <AppText variant="bodyBold" numberOfLines={1} style={styles.title}>
          {assignment.title}
        </AppText>
        <AppText variant="captionBold">
          {strings.insights.fraction(assignment.submittedCount, studentCount)}
        </AppText>
      </View>
      <StackedBar segments={segments} total={studentCount} />
      <AppText variant="caption" color={colors.textSecondary}>
        {facts.join(' · ')}
      </AppText>
    </PressableScale>
  );
}

export function CompletionCard({
  assignments,
  studentCount,
  onOpenAssignment,
}) {
  return (
    <SectionCard title={text.title}>
      {assignments.length > 0 ? (
        <Legend />
      ) : (
        <AppText color={colors.textSecondary}>{text.empty}</AppText>
      )}
      {assignments.map(assignment => (
        <CompletionRow
          key={assignment.id}
          assignment={assignment}
          studentCount={studentCount}
          onPress={() => onOpenAssignment(assignment.id)}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 21 },
  row: { minHeight: sizes.touchTarget, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
