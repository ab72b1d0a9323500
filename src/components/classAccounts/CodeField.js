import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { ControlledTextField } from '../ControlledTextField';

/** A large input for a join code or a login code, bound to the react-hook-form field `name`. */
export function CodeField(textFieldProps) {
  return (
    <ControlledTextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      inputStyle={styles.input}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 68,
    fontFamily: fonts.heading,
    fontSize: 30,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
