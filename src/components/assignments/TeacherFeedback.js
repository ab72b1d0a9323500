import { strings } from '../../translations';
import { FeedbackBubble } from './FeedbackBubble';

/** The feedback on a student's assigned challenge. Renders nothing if there is none. */
export function TeacherFeedback({ challenge: { assignment } }) {
  return assignment?.feedback ? (
    <FeedbackBubble
      title={strings.assignments.student.feedbackFrom(assignment.teacherName)}
      body={assignment.feedback}
    />
  ) : null;
}
