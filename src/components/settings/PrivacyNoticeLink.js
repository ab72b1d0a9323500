import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

const label = strings.settings.privacy.link;

export function PrivacyNoticeLink() {
  const navigation = useNavigation();
  return (
    <PressableScale
      label={label}
      onPress={() => navigation.navigate('PrivacyNotice')}
      style={styles.link}
    >
      <Icon name="shield-lock" size={20} color={colors.primary} />
      <AppText variant="bodyBold" color={colors.primary} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
