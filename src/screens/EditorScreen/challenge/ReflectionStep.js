import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { MAX_REFLECTION_LENGTH } from '../../../config/limits';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { createTextSchema } from '../../../validation/createTextSchema';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { toggleId } from './goals';

const text = strings.goals.reflection;

const PRESET_ICONS = {
  proud: 'emoticon-excited',
  tried_again: 'refresh',
  tricky: 'puzzle',
  would_change: 'pencil',
  helps_person: 'heart',
  learned: 'lightbulb-on',
};

const resolver = joiResolver(
  Joi.object({
    presetIds: Joi.array(),
    text: createTextSchema({
      maxLength: MAX_REFLECTION_LENGTH,
      tooShortMessage: '',
      tooLongMessage: text.textTooLong(MAX_REFLECTION_LENGTH),
    }).allow(''),
  }),
);

function PresetPicker({ control }) {
  const { field } = useController({ control, name: 'presetIds' });
  return (
    <View style={styles.presets}>
      {Object.entries(PRESET_ICONS).map(([presetId, icon]) => {
        const isSelected = field.value.includes(presetId);
        return (
          <PressableScale
            key={presetId}
            role="checkbox"
            aria-checked={isSelected}
            label={text.presets[presetId]}
            onPress={() => field.onChange(toggleId(field.value, presetId))}
            style={[styles.preset, isSelected && styles.selectedPreset]}
          >
            <Icon
              name={isSelected ? 'check-circle' : icon}
              color={colors.primary}
            />
            <AppText variant="captionBold" style={styles.presetLabel}>
              {text.presets[presetId]}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

/**
 * `onChange` gets every edit, so that closing the sheet loses none. `onSubmit` may reject.
 * `rejectionMessage` is the text filter's, and shows until the text is edited.
 */
export function ReflectionStep({
  initialReflection,
  rejectionMessage,
  onChange,
  onSubmit,
}) {
  const canWriteText = useCurrentUser()?.isMinor === false;
  // The presets give way to the keyboard, so that the field and the button stay in view.
  const isKeyboardVisible = useIsKeyboardVisible();
  const { control, handleSubmit, setError, subscribe, watch, formState } =
    useForm({
      resolver,
      mode: 'onChange',
      defaultValues: initialReflection ?? { presetIds: [], text: '' },
    });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          onChange({ presetIds: [...values.presetIds], text: values.text }),
      }),
    [onChange, subscribe],
  );

  useEffect(() => {
    if (rejectionMessage) {
      setError('text', { message: rejectionMessage });
    }
  }, [rejectionMessage, setError]);

  const submitForm = handleSubmit(async reflection => {
    try {
      await onSubmit(reflection);
    } catch (error) {
      setError('root', { message: error.userMessage ?? text.saveFailed });
    }
  });

  return (
    <>
      <View style={[styles.choices, isKeyboardVisible && styles.hidden]}>
        <AppText color={colors.textSecondary}>{text.prompt}</AppText>
        <PresetPicker control={control} />
      </View>
      {canWriteText && (
        <ControlledTextField
          control={control}
          name="text"
          label={text.textLabel}
          placeholder={text.textPlaceholder}
          hint={text.textLength(
            [...watch('text')].length,
            MAX_REFLECTION_LENGTH,
          )}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
      )}
      {formState.errors.root && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={formState.errors.root.message}
        />
      )}
      <Button
        icon="send"
        label={text.submit}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
  hidden: { display: 'none' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  selectedPreset: {
    borderColor: colors.primary,
    backgroundColor: colors.tints.blue,
  },
  presetLabel: { flex: 1 },
});
