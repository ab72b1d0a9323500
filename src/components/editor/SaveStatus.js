import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { colors, spacing } from '../../theme';

// Below this window width, the header has room for the longest label but not for its icon too.
const MIN_WIDTH_FOR_ICON = 380;

const APPEARANCES = {
  new: { icon: 'creation', color: colors.textSecondary },
  changed: { icon: 'circle-medium', color: colors.textSecondary },
  saving: { icon: 'autorenew', color: colors.textSecondary },
  saved: { icon: 'check-bold', color: colors.success },
  savedLocally: { icon: 'cellphone-check', color: colors.success },
  failed: { icon: 'alert-circle', color: colors.dangerEdge },
};

export function SaveStatus({ status, label }) {
  const { icon, color } = APPEARANCES[status];
  const { width } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {width >= MIN_WIDTH_FOR_ICON && (
        <Icon name={icon} size={14} color={color} />
      )}
      <AppText
        testID="save-status"
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
