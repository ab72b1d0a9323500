import { deleteAssignment, patchDueDate } from '../../api/assignments';
import { DueDateSheet } from '../../components/assignments/DueDateSheet';
import { TitledPage } from '../../components/assignments/TitledPage';
import {
  useAssignment,
  useClassMutation,
} from '../../components/assignments/useAssignments';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ClassPrintSheet } from '../../components/insights/ClassPrintSheet';
import { runWithToast } from '../../components/runWithToast';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AssignmentPage } from './components/AssignmentPage';

const { detail: text, dueDate: dueDateText } = strings.assignments;

export function AssignmentScreen({ navigation, route }) {
  const { classId, assignmentId } = route.params;
  const resource = useAssignment(classId, assignmentId);
  const { data: detail } = resource;
  const { openSheet, getSheetProps } = useNamedSheets();
  const dueDateMutation = useClassMutation(classId, (client, dueDate) =>
    patchDueDate(client, classId, assignmentId, dueDate),
  );
  const withdrawal = useClassMutation(classId, client =>
    deleteAssignment(client, classId, assignmentId),
  );

  function withdrawAssignment() {
    runWithToast(text.withdraw.done, () =>
      withdrawal.mutateAsync(undefined, { onSuccess: navigation.goBack }),
    );
  }

  const withdrawButton = detail && (
    <IconButton
      isPlain
      icon="clipboard-remove-outline"
      label={text.withdraw.label}
      color={colors.textInverse}
      isDisabled={withdrawal.isPending}
      onPress={() => openSheet('withdraw')}
    />
  );

  return (
    <TitledPage
      testID="assignment-screen"
      title={text.title}
      actions={withdrawButton}
    >
      {detail ? (
        <AssignmentPage
          classId={classId}
          detail={detail}
          onRefresh={resource.refresh}
          onChangeDueDate={() => openSheet('dueDate')}
          onPrint={() => openSheet('print')}
        />
      ) : (
        <QueryFallback
          query={resource}
          errorText={text.error}
          missingText={text.missing}
        />
      )}
      {detail && (
        <ClassPrintSheet {...getSheetProps('print')} detail={detail} />
      )}
      <DueDateSheet
        {...getSheetProps('dueDate')}
        currentDate={detail?.assignment.dueDate}
        getSubmitLabel={dueDateText.moveTo}
        mutation={dueDateMutation}
      />
      <ConfirmSheet
        {...getSheetProps('withdraw')}
        text={text.withdraw}
        confirmIcon="clipboard-remove-outline"
        onConfirm={withdrawAssignment}
      />
    </TitledPage>
  );
}
