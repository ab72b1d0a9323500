import {
  getProgressName,
  groupByStatus,
} from '../../components/assignments/studentProgress';
import { TitledPage } from '../../components/assignments/TitledPage';
import { useAssignment } from '../../components/assignments/useAssignments';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { WorkPage } from './components/WorkPage';

const { detail, work: text } = strings.assignments;

/** One student's work on an assignment. The arrows follow the order of the assignment's page. */
export function StudentWorkScreen({ navigation, route }) {
  const { classId, assignmentId, userId } = route.params;
  const resource = useAssignment(classId, assignmentId);
  const students = groupByStatus(resource.data?.students ?? []).flatMap(
    group => group.students,
  );
  const index = students.findIndex(student => student.userId === userId);

  if (index < 0) {
    return (
      <TitledPage title={detail.title}>
        <QueryFallback
          query={resource}
          errorText={detail.error}
          missingText={detail.missing}
        />
      </TitledPage>
    );
  }

  const arrows = [
    ['chevron-up', text.previous, students[index - 1]],
    ['chevron-down', text.next, students[index + 1]],
  ].map(([icon, label, student]) => (
    <IconButton
      key={icon}
      isPlain
      icon={icon}
      label={label}
      color={colors.textInverse}
      isDisabled={!student}
      onPress={() => navigation.setParams({ userId: student.userId })}
    />
  ));

  return (
    <TitledPage
      testID="student-work-screen"
      title={getProgressName(students[index])}
      actions={arrows}
    >
      <WorkPage
        key={userId}
        classId={classId}
        assignment={resource.data.assignment}
        student={students[index]}
      />
    </TitledPage>
  );
}
