import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

export function JobProgress({ label, percent }) {
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText variant="bodyBold" color={colors.primary}>
          {strings.privacy.percent(percent)}
        </AppText>
      </View>
      <ProgressBar
        progress={percent / 100}
        label={label}
        color={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
