import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { images } from '../../../assets';
import { CurrentAssignmentCard } from '../../../components/assignments/CurrentAssignmentCard';
import { useCurrentAssignment } from '../../../components/assignments/useCurrentAssignment';
import { MessageState } from '../../../components/MessageState';
import {
  QueryFallback,
  StaleDataNotice,
  STATE_RESERVED_HEIGHT,
} from '../../../components/teaching/QueryFallback';
import { useRefreshClass } from '../../../hooks/useClassActions';
import { useClass, useClassStudents } from '../../../hooks/useClasses';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { DEFAULT_SORT, getNextSort, sortStudents } from '../sortStudents';
import { PendingMembers } from './PendingMembers';
import { ReportsLink } from './ReportsLink';
import { ColumnHeaders, SortPills } from './SortControls';
import { StudentRow } from './StudentRow';
import { COLUMN_NAMES, MIN_COLUMN_LAYOUT_WIDTH } from './tableLayout';

const text = strings.teaching.table;

export function StudentsTab({ classId }) {
  const navigation = useNavigation();
  const query = useClassStudents(classId);
  const { schoolClass } = useClass(classId);
  const refreshClass = useRefreshClass(classId);
  const { assignment, statusByUserId } = useCurrentAssignment(classId);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasColumns = useWindowDimensions().width >= MIN_COLUMN_LAYOUT_WIDTH;

  if (!query.students) {
    return <QueryFallback query={query} />;
  }

  const columns = COLUMN_NAMES.filter(name => name !== 'status' || assignment);
  const rows = sortStudents(
    query.students.map(student => ({
      ...student,
      assignmentStatus: statusByUserId.get(student.id),
    })),
    sort,
  );
  const SortControl = hasColumns ? ColumnHeaders : SortPills;

  async function refreshTable() {
    setIsRefreshing(true);
    await refreshClass();
    setIsRefreshing(false);
  }

  const header = (
    <View style={styles.header}>
      <StaleDataNotice />
      <ReportsLink classId={classId} />
      <PendingMembers classId={classId} members={query.pendingMembers} />
      <CurrentAssignmentCard classId={classId} />
      {rows.length > 0 && (
        <SortControl
          columns={columns}
          sort={sort}
          onSelect={column => setSort(getNextSort(sort, column))}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={student => student.id}
      renderItem={({ item, index }) => (
        <StudentRow
          student={item}
          columns={hasColumns ? columns : null}
          isFirst={index === 0 && !hasColumns}
          isLast={index === rows.length - 1}
          onPress={() =>
            navigation.navigate('Student', { classId, userId: item.id })
          }
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <MessageState
          image={images.classmates}
          tint={colors.tints.violet}
          reservedHeight={STATE_RESERVED_HEIGHT}
          title={text.emptyTitle}
          message={
            schoolClass.isArchived
              ? text.archivedEmptyMessage
              : text.emptyMessage
          }
        />
      }
      // The default would scroll after the first visible student whenever the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshTable}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.md },
});
