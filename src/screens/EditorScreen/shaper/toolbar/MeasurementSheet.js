import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { FieldMessage } from '../../../../components/FieldMessage';
import { FilterPill } from '../../../../components/FilterPill';
import { Sheet } from '../../../../components/Sheet';
import { TextField } from '../../../../components/TextField';
import { roundMeasurement } from '../../../../modeling/parseMeasurement';
import {
  MEASUREMENTS,
  parseMeasurementField,
} from '../../../../modeling/solid/editing/measurements';
import { spacing } from '../../../../theme';
import { strings } from '../../../../translations';
import { DISPLAYED_AXES } from '../axes';

const text = strings.shaper.measurements;

const FIELD_NAMES = ['x', 'y', 'z'];
/** iOS's number pads have no minus sign. */
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const formatValue = value => String(roundMeasurement(value));

/** Returns the message that refuses `fieldText`, or true. An untouched field is always valid. */
function validateField(fieldText, { mode, initialValues }, axis) {
  const range = MEASUREMENTS[mode];
  const { errorCode } = parseMeasurementField(fieldText, range);
  if (!errorCode || fieldText === formatValue(initialValues[axis])) {
    return true;
  }
  const describeValue = value => text.value(mode, formatValue(value));
  return text.refusal(
    text[mode].labels[axis],
    text.errors[errorCode]({
      min: describeValue(range.min),
      max: describeValue(range.max),
    }),
    describeValue(initialValues[axis]),
  );
}

function MeasurementField({ control, subject, axis, onTextChange, onSubmit }) {
  const { mode, focusedAxis } = subject;
  const { field, fieldState } = useController({
    control,
    name: FIELD_NAMES[axis],
    rules: { validate: fieldText => validateField(fieldText, subject, axis) },
  });
  return (
    <TextField
      ref={field.ref}
      label={text[mode].labels[axis]}
      value={field.value}
      isInvalid={fieldState.invalid}
      autoFocus={axis === focusedAxis}
      selectTextOnFocus
      keyboardType={mode === 'resize' ? 'decimal-pad' : SIGNED_KEYBOARD}
      returnKeyType="done"
      onChangeText={fieldText => {
        field.onChange(fieldText);
        onTextChange(axis, fieldText);
      }}
      onSubmitEditing={onSubmit}
      style={styles.field}
    />
  );
}

function MeasurementForm({ subject, onSubmit }) {
  const { mode, initialValues, canStretch } = subject;
  const [isProportional, setIsProportional] = useState(
    mode === 'resize' && !canStretch,
  );
  // Holds the unrounded value behind each field's text, so an untouched field changes nothing.
  const [values, setValues] = useState(initialValues);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: Object.fromEntries(
      FIELD_NAMES.map((name, axis) => [name, formatValue(initialValues[axis])]),
    ),
  });
  const submitForm = handleSubmit(() => onSubmit(values));
  const firstError = DISPLAYED_AXES.map(
    axis => formState.errors[FIELD_NAMES[axis]],
  ).find(Boolean);

  function updateValues(changedAxis, fieldText) {
    const { value = initialValues[changedAxis] } = parseMeasurementField(
      fieldText,
      MEASUREMENTS[mode],
    );
    const factor = isProportional ? value / values[changedAxis] : 1;
    const newValues = values.map((oldValue, axis) =>
      axis === changedAxis ? value : oldValue * factor,
    );
    setValues(newValues);
    FIELD_NAMES.forEach((name, axis) => {
      if (isProportional && axis !== changedAxis) {
        setValue(name, formatValue(newValues[axis]), {
          shouldValidate: formState.isSubmitted,
        });
      }
    });
  }

  return (
    <>
      <View style={styles.row}>
        {DISPLAYED_AXES.map(axis => (
          <MeasurementField
            key={axis}
            control={control}
            subject={subject}
            axis={axis}
            onTextChange={updateValues}
            onSubmit={submitForm}
          />
        ))}
      </View>
      <FieldMessage
        error={firstError?.message}
        hint={mode === 'resize' && !canStretch && text.alwaysProportional}
      />
      <View style={styles.row}>
        {mode === 'resize' && canStretch && (
          <FilterPill
            role="checkbox"
            icon="link-variant"
            title={text.keepProportions}
            isSelected={isProportional}
            onPress={() => setIsProportional(!isProportional)}
          />
        )}
        <Button
          icon="check"
          label={text.submit}
          onPress={submitForm}
          style={styles.field}
        />
      </View>
    </>
  );
}

/** Three fields in one row, so that the sheet fits above the keyboard of a small phone. */
export function MeasurementSheet({ tools: { actions, sheets } }) {
  const { subject, closeSheet, getSheetProps } = sheets;
  const mode = subject?.mode;

  function applyValues(values) {
    if (values.some((value, axis) => value !== subject.initialValues[axis])) {
      actions.setMeasurements(mode, values);
    }
    closeSheet();
  }

  return (
    <Sheet
      title={mode && text[mode].title}
      backdropOpacity={0.15}
      {...getSheetProps('measurements')}
    >
      {mode && (
        <MeasurementForm
          key={JSON.stringify(subject)}
          subject={subject}
          onSubmit={applyValues}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
