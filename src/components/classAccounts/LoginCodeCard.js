import { StyleSheet, View } from 'react-native';
import { formatLoginCode } from '../../config/classCodes';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';

const text = strings.classAccounts.loginCode;

export function LoginCodeCard({
  loginCode,
  title = text.yours,
  hint = text.hint,
}) {
  return (
    <View style={styles.card}>
      <View accessible aria-label={text.spoken(loginCode)}>
        <AppText variant="bodyBold" align="center">
          {title}
        </AppText>
        <AppText
          testID="login-code"
          variant="title"
          color={colors.wordmark}
          align="center"
          style={styles.code}
        >
          {formatLoginCode(loginCode)}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tints.violet,
  },
  code: { letterSpacing: 4 },
});
