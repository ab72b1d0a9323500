import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { useClassReports } from '../../../hooks/useClasses';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Renders nothing unless the class has reports that the teacher has not seen. */
export function ReportsLink({ classId }) {
  const navigation = useNavigation();
  const { unseenCount } = useClassReports(classId);
  if (!unseenCount) {
    return null;
  }
  const label = strings.teaching.table.newReports(unseenCount);
  return (
    <PressableScale
      label={label}
      pressedScale={0.98}
      onPress={() => navigation.navigate('ClassReports', { classId })}
      style={styles.link}
    >
      <Icon name="flag" color={colors.warningText} />
      <AppText variant="bodyBold" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tints.orange,
  },
  label: { flex: 1 },
});
