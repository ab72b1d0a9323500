import { colors } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { formatDueDate } from './dueDates';
import { TemplateRow } from './TemplateRow';

const text = strings.assignments;

/** An assignment with the share of the class that has submitted it. Static without `onPress`. */
export function AssignmentCard({ assignment, ...rowProps }) {
  const { template, unit, dueDate, studentCount, submittedCount, lateCount } =
    assignment;
  const progressText = text.submittedCount(submittedCount, studentCount);
  const facts = [
    progressText,
    formatDueDate(dueDate),
    lateCount > 0 && text.lateCount(lateCount),
  ].filter(Boolean);

  return (
    <TemplateRow
      testID="assignment-card"
      template={template}
      caption={unit && text.unitLesson(unit)}
      label={[template.title, ...facts].join(', ')}
      {...rowProps}
    >
      <ProgressBar
        label={progressText}
        progress={submittedCount / Math.max(1, studentCount)}
        color={colors.success}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {facts.join(' · ')}
      </AppText>
    </TemplateRow>
  );
}
