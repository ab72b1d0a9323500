import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const APPEARANCES = {
  new: { icon: 'creation', color: colors.textSecondary },
  changed: { icon: 'circle-medium', color: colors.textSecondary },
  saving: { icon: 'autorenew', color: colors.textSecondary },
  saved: { icon: 'check-bold', color: colors.success },
  savedLocally: { icon: 'cellphone-check', color: colors.success },
  failed: { icon: 'alert-circle', color: colors.dangerEdge },
};

export function SaveStatus({ status }) {
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText
        testID="save-status"
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {strings.editor.saveStatus[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
