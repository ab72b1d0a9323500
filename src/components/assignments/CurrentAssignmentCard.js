import { useNavigation } from '@react-navigation/native';
import { AssignmentCard } from './AssignmentCard';
import { useCurrentAssignment } from './useCurrentAssignment';

/** Renders nothing while the class has no assignment. */
export function CurrentAssignmentCard({ classId, style }) {
  const navigation = useNavigation();
  const { assignment } = useCurrentAssignment(classId);
  return (
    assignment && (
      <AssignmentCard
        assignment={assignment}
        style={style}
        onPress={() =>
          navigation.navigate('Assignment', {
            classId,
            assignmentId: assignment.id,
          })
        }
      />
    )
  );
}
