import { StyleSheet, View } from 'react-native';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { Notice } from '../../../components/Notice';
import { useApiForm } from '../../../hooks/useApiForm';
import { useRefreshCompetitions } from '../../../hooks/useCompetitions';
import { useDesign } from '../../../hooks/useDesign';
import { useUserServices } from '../../../hooks/useUserServices';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { entrySchema } from '../../../validation/competitionSchemas';

const text = strings.competitions.enter;

/** Asks for the entry's title, says who will see it, and sends it. */
export function EntryForm({ competition, design, onEntered, onPickAnother }) {
  const services = useUserServices();
  // Its picture may still be rendering.
  const currentDesign = useDesign(design.id) ?? design;
  const refreshCompetitions = useRefreshCompetitions();
  const { control, submitForm, submitError, formState } = useApiForm({
    schema: entrySchema,
    defaultValues: { title: design.title },
    async sendValues({ title }) {
      try {
        const fields = { designId: design.id, title };
        onEntered(await services.enterCompetition(competition.id, fields));
      } catch (error) {
        error.userMessage = error.fieldErrors?.sceneText
          ? text.sceneTextRejected
          : describeRequestFailure(error);
        throw error;
      } finally {
        // A refusal can mean that the deadline has passed.
        refreshCompetitions();
      }
    },
  });

  return (
    <>
      <View style={styles.summary}>
        <DesignThumbnail design={currentDesign} style={styles.thumbnail} />
        <ControlledTextField
          control={control}
          name="title"
          label={text.titleLabel}
          returnKeyType="done"
          style={styles.field}
        />
      </View>
      <Notice
        tone="info"
        icon={competition.entryAudience === 'public' ? 'earth' : 'school'}
        title={text.audienceTitle}
        message={text.audiences[competition.entryAudience]}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {text.snapshot}
      </AppText>
      {submitError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={submitError}
        />
      )}
      <Button
        icon="trophy"
        label={text.submit}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        label={text.pickAnother}
        isDisabled={formState.isSubmitting}
        onPress={onPickAnother}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 92, borderRadius: radii.control },
  field: { flex: 1 },
});
