import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AssignmentStatusChip } from '../../../components/assignments/AssignmentStatusChip';
import { Chip } from '../../../components/Chip';
import { HeroAvatar } from '../../../components/HeroAvatar';
import {
  formatLastActive,
  formatStudentSummary,
  getStudentName,
  isLoginDelayed,
} from '../../../components/teaching/describeStudent';
import { useRenderEachMinute } from '../../../hooks/useRenderEachMinute';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { tableStyles } from './tableLayout';

function NameCell({ student, summary }) {
  return (
    <View style={[tableStyles.name, styles.nameCell]}>
      <HeroAvatar maker={student} size={42} />
      <View style={styles.names}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {getStudentName(student)}
          {Boolean(student.label) && (
            <AppText variant="caption" color={colors.textSecondary}>
              {`  ${student.displayName}`}
            </AppText>
          )}
        </AppText>
        {summary && (
          <AppText variant="caption" color={colors.textSecondary}>
            {summary}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** `columns` names the columns of a wide window, and is null in a narrow one. */
export function StudentRow({ student, columns, isFirst, isLast, onPress }) {
  useRenderEachMinute();
  const { level, completedCount, lastActiveAt, assignmentStatus } = student;
  const statusChip = assignmentStatus && (
    <AssignmentStatusChip status={assignmentStatus} />
  );
  const delayChip = isLoginDelayed(student) && (
    <Chip tone="xp" icon="lock" label={strings.teaching.table.delayed} />
  );
  const cells = {
    level: <AppText variant="bodyBold">{level}</AppText>,
    completedCount: <AppText variant="bodyBold">{completedCount}</AppText>,
    lastActiveAt: delayChip || (
      <AppText>{formatLastActive(lastActiveAt)}</AppText>
    ),
    status: statusChip,
  };

  // It has no label, so that a screen reader reads all of its cells.
  return (
    <Pressable
      role="button"
      testID="student-row"
      onPress={onPress}
      style={({ pressed }) => [
        tableStyles.row,
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        pressed && styles.pressedRow,
      ]}
    >
      <NameCell
        student={student}
        summary={columns ? null : formatStudentSummary(student)}
      />
      {columns
        ? columns.slice(1).map(column => (
            <View key={column} style={[tableStyles[column], styles.cell]}>
              {cells[column]}
            </View>
          ))
        : delayChip || statusChip}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  pressedRow: { backgroundColor: colors.inset },
  nameCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  cell: { alignItems: 'flex-start' },
});
