import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { putCalendarDay, putTemplate } from '../../../api/admin';
import { ReplacementNotice } from '../../../components/admin/ReplacementNotice';
import { useAdminWrite } from '../../../components/admin/useAdminQuery';
import { ScrollPage } from '../../../components/assignments/ScrollPage';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { useNamedSheets } from '../../../hooks/useNamedSheets';
import { sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { challengeTemplateSchema } from '../../../validation/challengeTemplateSchema';
import {
  buildPreviewTemplate,
  buildRequestBody,
  createEmptyValues,
  pickValues,
} from '../formValues';
import {
  BriefSection,
  IdeasSection,
  PersonSection,
  TeachingSection,
} from './FormSections';
import { GoalsSection } from './GoalsSection';

const { form: text, library } = strings.admin;

/** `templates` supply the choices of picture, person and icon. */
export function ChallengeForm({ templates, template, original, day }) {
  const navigation = useNavigation();
  const sendWrite = useAdminWrite();
  const { subject: leaveAction, openSheet, getSheetProps } = useNamedSheets();
  // Fixed for the form's life, so that a retry after a lost reply creates no second template.
  const [templateId] = useState(() => template?.id ?? createUuid());
  const [isSaved, setIsSaved] = useState(false);
  const source = template ?? original;
  const form = useApiForm({
    schema: challengeTemplateSchema,
    defaultValues: source
      ? pickValues(source)
      : createEmptyValues(templates[0]),
    async sendValues(values) {
      await sendWrite(async client => {
        await putTemplate(client, templateId, buildRequestBody(values));
        if (day) {
          await putCalendarDay(client, day.date, templateId);
        }
      });
      showToast({
        type: 'success',
        message: day ? library.scheduled(day.date) : text.saved,
      });
      setIsSaved(true);
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const formError =
    form.submitError ?? (Object.keys(errors).length > 0 && text.incomplete);

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    openSheet('discard', data.action),
  );
  useEffect(() => {
    if (isSaved) {
      // With a day, the library's list lies between this screen and the calendar.
      navigation.pop(day ? 2 : 1);
    }
  }, [isSaved, day, navigation]);

  function openPreview() {
    navigation.navigate('ChallengePreview', {
      template: buildPreviewTemplate(form.getValues(), template),
      date: day?.date,
    });
  }

  const footer = (
    <View style={styles.footer}>
      {formError && (
        <Notice tone="error" icon="alert-circle-outline" message={formError} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="eye"
          label={library.preview}
          onPress={openPreview}
          style={styles.button}
        />
        <Button
          icon="check"
          label={day ? text.saveAndSchedule : text.save}
          isLoading={isSubmitting}
          onPress={form.submitForm}
          style={styles.button}
        />
      </View>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollPage footer={footer}>
        <View style={styles.form}>
          {template?.isModuleLocked && (
            <Notice tone="info" icon="shield-check" message={text.editNotice} />
          )}
          <ReplacementNotice day={day} />
          <BriefSection
            form={form}
            templates={templates}
            isModuleLocked={template?.isModuleLocked}
          />
          <PersonSection form={form} templates={templates} />
          <GoalsSection control={form.control} />
          <IdeasSection form={form} templates={templates} />
          <TeachingSection form={form} />
        </View>
      </ScrollPage>
      <ConfirmSheet
        {...getSheetProps('discard')}
        text={text.confirmDiscard}
        onConfirm={() => navigation.dispatch(leaveAction)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.lg,
  },
  footer: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
