import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The icon and the two lines of a row in the share form. */
export function SettingText({ icon, color, title, message }) {
  return (
    <>
      <Icon name={icon} size={28} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
