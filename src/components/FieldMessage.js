import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The line under a form control: its `error` if it has one, otherwise its `hint`. */
export function FieldMessage({ error, hint }) {
  useAnnouncement(error);
  if (error) {
    return (
      <View role="alert" style={styles.row}>
        <Icon name="alert-circle" size={17} color={colors.danger} />
        <AppText
          variant="captionBold"
          color={colors.danger}
          style={styles.text}
        >
          {error}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText variant="caption" color={colors.textSecondary}>
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
