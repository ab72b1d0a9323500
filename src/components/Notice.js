import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TINTS = {
  info: colors.tints.blue,
  success: colors.tints.green,
  warning: colors.tints.yellow,
  error: colors.tints.orange,
};

/** An inline message on a tinted strip, with an optional bold `title`. */
export function Notice({ icon, title, message, tone = 'warning', style }) {
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: TINTS[tone] }, style]}
    >
      <Icon name={icon} />
      <AppText style={styles.text}>
        {title && <AppText variant="bodyBold">{title} · </AppText>}
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
