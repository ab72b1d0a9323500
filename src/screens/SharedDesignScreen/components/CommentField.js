import { useController, useFormState } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../components/FieldMessage';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { TextField } from '../../../components/TextField';
import { MAX_COMMENT_LENGTH } from '../../../config/limits';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.sharedDesign.comments;

/** Send is beside the field, so that both and a refusal fit above a small phone's keyboard. */
export function CommentField({ control, submitError, onSubmit }) {
  const { field, fieldState } = useController({ control, name: 'body' });
  const { isSubmitting } = useFormState({ control });
  const length = [...field.value.normalize('NFC').trim()].length;

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextField
          ref={field.ref}
          label={text.fieldLabel}
          placeholder={text.placeholder}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          isInvalid={fieldState.invalid}
          autoFocus
          multiline
          style={styles.field}
        />
        <PressableScale
          label={text.send}
          aria-busy={isSubmitting}
          disabled={isSubmitting}
          onPress={onSubmit}
          style={styles.sendButton}
        >
          <Gradient style={StyleSheet.absoluteFill} />
          {isSubmitting ? (
            <ActivityIndicator color={colors.textInverse} />
          ) : (
            <Icon name="send" size={26} color={colors.textInverse} />
          )}
        </PressableScale>
      </View>
      <FieldMessage
        error={fieldState.error?.message ?? submitError}
        hint={text.lengthHint(length, MAX_COMMENT_LENGTH)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  sendButton: {
    width: sizes.buttonHeight,
    height: sizes.buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
