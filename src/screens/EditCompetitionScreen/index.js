import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { putCompetition } from '../../api/competitions';
import { AppText } from '../../components/AppText';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Button } from '../../components/Button';
import { parseMonth } from '../../components/competitions/describeCompetition';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ControlledTextField } from '../../components/ControlledTextField';
import { FilterPill } from '../../components/FilterPill';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useRefreshCompetitions } from '../../hooks/useCompetitions';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { useUserServices } from '../../hooks/useUserServices';
import { sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { competitionSchema } from '../../validation/competitionSchemas';
import { ArtPicker } from './components/ArtPicker';
import { DeadlineField } from './components/DeadlineField';
import {
  createEmptyValues,
  getDefaultClosingTime,
  listFreeMonths,
  pickValues,
} from './formValues';

const text = strings.competitions.form;

function MonthPicker({ months, value, onChange }) {
  return (
    <View>
      <AppText variant="bodyBold">{text.month}</AppText>
      <View role="radiogroup" aria-label={text.month} style={styles.pills}>
        {months.map(month => (
          <FilterPill
            key={month}
            role="radio"
            title={strings.competitions.shortMonth(parseMonth(month))}
            isSelected={month === value}
            onPress={() => onChange(month)}
          />
        ))}
      </View>
    </View>
  );
}

/** Edits the `competition` param, or without it creates one in a month not in `usedMonths`. */
export function EditCompetitionScreen({ navigation, route }) {
  const { competition, usedMonths = [] } = route.params;
  const freeMonths = listFreeMonths(usedMonths);
  const services = useUserServices();
  const refreshCompetitions = useRefreshCompetitions();
  const { subject: leaveAction, openSheet, getSheetProps } = useNamedSheets();
  const [isSaved, setIsSaved] = useState(false);
  const form = useApiForm({
    schema: competitionSchema,
    defaultValues: competition
      ? pickValues(competition)
      : createEmptyValues(freeMonths[0]),
    async sendValues(values) {
      await putCompetition(services.client, values);
      await refreshCompetitions();
      showToast({ type: 'success', message: text.saved });
      setIsSaved(true);
    },
  });
  const { control, submitForm, formState } = form;
  const { month, artId, closesAt } = form.watch();
  const formError = form.submitError ?? formState.errors.month?.message;
  const setField = (name, value) =>
    form.setValue(name, value, { shouldDirty: true });

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) =>
    openSheet('discard', data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function selectMonth(newMonth) {
    setField('month', newMonth);
    setField('closesAt', getDefaultClosingTime(newMonth));
  }

  function closeEntries() {
    // The server replaces a past time with its own clock's, so the device's clock cannot delay it.
    setField('closesAt', parseMonth(month).toISOString());
    submitForm();
  }

  const footer = (
    <View style={styles.section}>
      {formError && (
        <Notice tone="error" icon="alert-circle-outline" message={formError} />
      )}
      <Button
        icon="check"
        label={text.save}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </View>
  );

  return (
    <TitledPage title={competition ? text.edit : text.create}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollPage footer={footer}>
          <View style={styles.form}>
            {!competition && (
              <MonthPicker
                months={freeMonths}
                value={month}
                onChange={selectMonth}
              />
            )}
            <ControlledTextField
              control={control}
              name="theme"
              label={text.theme}
            />
            <ControlledTextField
              multiline
              control={control}
              name="description"
              label={text.description}
              inputStyle={styles.description}
            />
            <View style={styles.section}>
              <AppText variant="bodyBold">{text.picture}</AppText>
              <ArtPicker value={artId} onChange={id => setField('artId', id)} />
            </View>
            <View style={styles.section}>
              <DeadlineField
                month={month}
                closesAt={closesAt}
                error={formState.errors.closesAt?.message}
                onChange={time => setField('closesAt', time)}
              />
            </View>
            {competition?.status === 'open' && (
              <Button
                variant="secondary"
                icon="lock"
                label={text.closeNow}
                onPress={() => openSheet('close')}
              />
            )}
          </View>
        </ScrollPage>
      </KeyboardAvoidingView>
      <ConfirmSheet
        {...getSheetProps('close')}
        text={text.confirmClose}
        confirmIcon="lock"
        onConfirm={closeEntries}
      />
      <ConfirmSheet
        {...getSheetProps('discard')}
        text={text.confirmDiscard}
        onConfirm={() => navigation.dispatch(leaveAction)}
      />
    </TitledPage>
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
  section: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  description: { minHeight: 76, paddingTop: spacing.md },
});
