import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_DESCRIPTION_LENGTH } from '../../config/limits';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ControlledTextField } from '../ControlledTextField';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { PressableScale } from '../PressableScale';
import { ToggleIndicator } from '../ToggleIndicator';
import { AudienceField } from './AudienceField';
import { SettingText } from './SettingText';
import { TagField } from './TagField';
import { useScrollToError } from './useScrollToError';
import { TEXT_FIELD_NAMES } from './useShareForm';

const text = strings.share.form;
const classText = strings.classroom.share;

function DescriptionField({ control }) {
  const description = useWatch({ control, name: 'description' });
  return (
    <ControlledTextField
      control={control}
      name="description"
      label={text.descriptionLabel}
      placeholder={text.descriptionPlaceholder}
      hint={text.descriptionHint(
        [...description].length,
        MAX_DESCRIPTION_LENGTH,
      )}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
    />
  );
}

function RemixSwitch({ control }) {
  const { field } = useController({ control, name: 'allowRemix' });
  return (
    <PressableScale
      role="switch"
      aria-checked={field.value}
      label={text.allowRemix}
      pressedScale={0.98}
      onPress={() => field.onChange(!field.value)}
      style={styles.setting}
    >
      <SettingText
        icon="source-fork"
        color={colors.modules.shaper}
        title={text.allowRemix}
        message={text.allowRemixMessage}
      />
      <ToggleIndicator isChecked={field.value} />
    </PressableScale>
  );
}

/** The share form's fields. `children` are the preview and the cover picker. */
export function ShareForm({
  form,
  audiences,
  audience,
  scrollRef,
  isUpdate,
  onShowRules,
  children,
}) {
  const { control, setFocus } = form;
  const { field: classIdField } = useController({ control, name: 'classId' });
  const getLayoutHandler = useScrollToError({
    control,
    scrollRef,
    fieldNames: TEXT_FIELD_NAMES,
  });
  return (
    <>
      {isUpdate && (
        <Notice tone="success" icon="heart" message={text.updateNote} />
      )}
      <View style={styles.stage}>{children}</View>
      <View onLayout={getLayoutHandler('title')}>
        <ControlledTextField
          control={control}
          name="title"
          label={text.titleLabel}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
      </View>
      <View onLayout={getLayoutHandler('description')}>
        <DescriptionField control={control} />
      </View>
      <View onLayout={getLayoutHandler('tags')}>
        <TagField control={control} />
      </View>
      <AudienceField
        audiences={audiences}
        selectedAudience={audience}
        onSelect={({ classId }) => classIdField.onChange(classId)}
      />
      <RemixSwitch control={control} />
      <PressableScale
        label={strings.share.rules.review}
        onPress={onShowRules}
        style={styles.link}
      >
        <Icon name="shield-check" size={20} color={colors.primary} />
        <AppText variant="bodyBold" color={colors.primary}>
          {strings.share.rules.review}
        </AppText>
      </PressableScale>
    </>
  );
}

/** The form's button, under a reminder of the audience, which may have scrolled out of view. */
export function ShareFormFooter({
  audience,
  isUpdate,
  isSending,
  submitError,
  onSubmit,
}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { classId, className } = audience;
  const publishLabel = classId ? classText.submit : text.submit;
  return (
    <View style={styles.footer}>
      {submitError && (
        <Notice tone="error" icon="alert-circle" message={submitError} />
      )}
      {!isKeyboardVisible && !submitError && (
        <View style={styles.reminder}>
          <Icon
            name={classId ? 'school' : 'earth'}
            size={17}
            color={colors.success}
          />
          <AppText
            variant="captionBold"
            color={colors.success}
            style={styles.reminderText}
          >
            {classId ? classText.reminder(className) : text.audienceReminder}
          </AppText>
        </View>
      )}
      <Button
        icon={isUpdate ? 'update' : 'share-variant'}
        label={isUpdate ? text.submitUpdate : publishLabel}
        isLoading={isSending}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  setting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tints.violet,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  reminderText: { flexShrink: 1 },
});
