import { strings } from '../translations';
import { ControlledTextField } from './ControlledTextField';

export function EmailField(fieldProps) {
  return (
    <ControlledTextField
      name="email"
      label={strings.auth.email.label}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
