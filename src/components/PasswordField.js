import { strings } from '../translations';
import { ControlledTextField } from './ControlledTextField';

export function PasswordField(fieldProps) {
  return (
    <ControlledTextField
      name="password"
      label={strings.auth.password.label}
      icon="lock-outline"
      isPassword
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
