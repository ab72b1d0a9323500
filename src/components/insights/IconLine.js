import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function IconLine({ icon, color, message }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
