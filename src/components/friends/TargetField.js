import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../../theme';
import { strings } from '../../translations';
import {
  MAX_TARGET_SECONDS,
  parseSeconds,
} from '../../validation/friendSchemas';
import { FieldMessage } from '../FieldMessage';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

const text = strings.friends.send;

/** The form's `targetMs` as text in seconds. The buttons move to the next whole second. */
export function TargetField({ control }) {
  const { field, fieldState } = useController({ control, name: 'targetMs' });
  const seconds = parseSeconds(field.value) || 0;
  const setSeconds = newSeconds =>
    field.onChange(
      String(Math.min(MAX_TARGET_SECONDS, Math.max(1, newSeconds))),
    );

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextField
          label={text.targetLabel}
          icon="timer-outline"
          suffix={text.seconds}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          isInvalid={fieldState.invalid}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.textField}
          inputStyle={styles.input}
        />
        <IconButton
          icon="minus-thick"
          label={text.faster}
          color={colors.primary}
          isDisabled={seconds <= 1}
          onPress={() => setSeconds(Math.ceil(seconds) - 1)}
          style={styles.stepButton}
        />
        <IconButton
          icon="plus-thick"
          label={text.slower}
          color={colors.primary}
          onPress={() => setSeconds(Math.floor(seconds) + 1)}
          style={styles.stepButton}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} hint={text.targetHint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  textField: { flex: 1 },
  input: {
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.heading,
    fontSize: 22,
  },
  stepButton: { marginBottom: 2, backgroundColor: colors.tints.blue },
});
