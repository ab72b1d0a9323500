import { StyleSheet } from 'react-native';
import { putFeedback } from '../../../api/assignments';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { AppText } from '../../../components/AppText';
import { getProgressName } from '../../../components/assignments/studentProgress';
import { useClassMutation } from '../../../components/assignments/useAssignments';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { feedbackSchema } from '../../../validation/feedbackSchema';

const text = strings.assignments.feedback;

/** The form lives outside the modal, so an unsent message is still there when it reopens. */
export function FeedbackSheet({
  isVisible,
  classId,
  assignmentId,
  student,
  onClose,
}) {
  const { userId, submission, feedback } = student;
  const mutation = useClassMutation(classId, (client, { body }) =>
    putFeedback(client, classId, assignmentId, { userId, body }),
  );
  const form = useApiForm({
    schema: feedbackSchema,
    defaultValues: { body: feedback?.body ?? '' },
    async sendValues(values) {
      await mutation.mutateAsync(values);
      onClose();
    },
  });

  function handleHidden() {
    if (mutation.isSuccess) {
      showToast({ type: 'success', message: text.sent });
      mutation.reset();
    }
  }

  function appendSuggestion(suggestion) {
    const body = `${form.getValues('body').trim()} ${suggestion}`.trim();
    form.setValue('body', body, { shouldValidate: true });
  }

  const footer = (
    <>
      {form.submitError && mutation.error && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={describeRequestFailure(mutation.error)}
        />
      )}
      <Button
        icon="send"
        label={text.send}
        isLoading={form.formState.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={text.title(getProgressName(student))}
      footer={footer}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <ControlledTextField
        multiline
        control={form.control}
        name="body"
        label={text.label}
      />
      <AppText variant="captionBold" color={colors.textSecondary}>
        {text.suggestionsTitle}
      </AppText>
      {text.suggestions[submission ? 'submitted' : 'open'].map(suggestion => (
        <PressableScale
          key={suggestion}
          label={suggestion}
          pressedScale={0.97}
          onPress={() => appendSuggestion(suggestion)}
          style={styles.suggestion}
        >
          <AppText color={colors.primaryEdge}>{suggestion}</AppText>
        </PressableScale>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tints.blue,
  },
});
