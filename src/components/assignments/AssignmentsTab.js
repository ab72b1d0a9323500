import { useNavigation } from '@react-navigation/native';
import { images } from '../../assets';
import { useClass } from '../../hooks/useClasses';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import {
  QueryFallback,
  STATE_RESERVED_HEIGHT,
} from '../teaching/QueryFallback';
import { AssignmentCard } from './AssignmentCard';
import { CardGrid } from './CardGrid';
import { countDaysUntil } from './dueDates';
import { ScrollPage } from './ScrollPage';
import { useAssignments } from './useAssignments';

const text = strings.assignments;

/** A class's assignments: the next one due first, then the past ones from the newest. */
export function AssignmentsTab({ classId }) {
  const navigation = useNavigation();
  const { schoolClass } = useClass(classId);
  const resource = useAssignments(classId);
  const { data: assignments } = resource;

  if (!assignments) {
    return (
      <QueryFallback
        query={resource}
        rowHeight={96}
        errorText={text.list.error}
      />
    );
  }
  const assignButton = !schoolClass?.isArchived && (
    <Button
      icon="clipboard-plus"
      label={text.assignChallenge}
      onPress={() => navigation.navigate('AssignChallenge', { classId })}
    />
  );
  if (assignments.length === 0) {
    return (
      <MessageState
        image={images.designSteps.ideate}
        tint={colors.tints.yellow}
        reservedHeight={STATE_RESERVED_HEIGHT}
        {...text.list.empty}
      >
        {assignButton}
      </MessageState>
    );
  }

  const isPast = ({ dueDate }) => countDaysUntil(dueDate) < 0;
  const sections = [
    [text.list.upcoming, assignments.filter(item => !isPast(item))],
    [text.list.earlier, assignments.filter(isPast).reverse()],
  ].filter(([, items]) => items.length > 0);

  return (
    <ScrollPage onRefresh={resource.refresh} footer={assignButton}>
      {sections.map(([title, items]) => (
        <CardGrid key={title} title={title}>
          {items.map(assignment => (
            <AssignmentCard
              key={assignment.id}
              assignment={assignment}
              onPress={() =>
                navigation.navigate('Assignment', {
                  classId,
                  assignmentId: assignment.id,
                })
              }
            />
          ))}
        </CardGrid>
      ))}
    </ScrollPage>
  );
}
