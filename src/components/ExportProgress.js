import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { colors, spacing } from '../theme';
import { strings } from '../translations';

/** Has the height of the export button, which it replaces. */
export function ExportProgress({ label, progress, onCancel }) {
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <AppText variant="bodyBold">{label}</AppText>
        <ProgressBar progress={progress} label={label} color={colors.primary} />
      </View>
      <Button
        label={strings.common.cancel}
        variant="secondary"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1, gap: spacing.xs },
});
