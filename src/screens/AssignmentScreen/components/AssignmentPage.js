import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { AssignmentCard } from '../../../components/assignments/AssignmentCard';
import { CardGrid } from '../../../components/assignments/CardGrid';
import { ScrollPage } from '../../../components/assignments/ScrollPage';
import { groupByStatus } from '../../../components/assignments/studentProgress';
import { Button } from '../../../components/Button';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { StudentRow } from './StudentRow';

const { detail: text, statuses } = strings.assignments;

/** The assignment, its actions, and the students grouped by status. */
export function AssignmentPage({
  classId,
  detail: { assignment, students },
  onRefresh,
  onChangeDueDate,
  onPrint,
}) {
  const navigation = useNavigation();

  const printButton = assignment.submittedCount > 0 && (
    <Button
      icon="printer-3d"
      label={strings.insights.printing.open}
      onPress={onPrint}
    />
  );

  return (
    <ScrollPage onRefresh={onRefresh} footer={printButton}>
      <AssignmentCard assignment={assignment} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="calendar-edit"
          label={text.changeDate}
          aria-label={text.changeDateLabel}
          onPress={onChangeDueDate}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          icon="book-open-variant"
          label={text.lessonPlan}
          onPress={() =>
            navigation.navigate('LessonPlan', {
              classId,
              templateId: assignment.template.id,
            })
          }
          style={styles.action}
        />
      </View>
      {groupByStatus(students).map(group => (
        <CardGrid
          key={group.status}
          testID={`status-group-${group.status}`}
          title={text.group(statuses[group.status], group.students.length)}
        >
          {group.students.map(student => (
            <StudentRow
              key={student.userId}
              student={student}
              onPress={() =>
                navigation.navigate('StudentWork', {
                  classId,
                  assignmentId: assignment.id,
                  userId: student.userId,
                })
              }
            />
          ))}
        </CardGrid>
      ))}
      {students.length === 0 && (
        <View style={styles.emptyPanel}>
          <Image source={images.designSteps.empathise} style={styles.image} />
          <AppText color={colors.textSecondary} align="center">
            {text.noStudents}
          </AppText>
        </View>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  emptyPanel: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  image: { width: 160, height: 160 },
});
