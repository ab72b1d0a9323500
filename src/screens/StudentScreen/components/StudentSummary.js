import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { IconButton } from '../../../components/IconButton';
import {
  formatStudentSummary,
  isLoginDelayed,
} from '../../../components/teaching/describeStudent';
import { HeaderPanel } from '../../../components/teaching/HeaderPanel';
import { useRenderEachMinute } from '../../../hooks/useRenderEachMinute';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching;

export function StudentSummary({ student, onOpenSignInHelp }) {
  useRenderEachMinute();
  const isDelayed = isLoginDelayed(student);

  return (
    <HeaderPanel>
      <HeroAvatar maker={student} size={52} />
      <View style={styles.details}>
        <AppText
          variant="subheading"
          color={colors.textInverse}
          numberOfLines={1}
        >
          {student.displayName}
        </AppText>
        <AppText variant="captionBold" color={colors.textInverse}>
          {isDelayed ? text.table.delayed : formatStudentSummary(student)}
        </AppText>
      </View>
      {student.accountType === 'class' && (
        <IconButton
          icon={isDelayed ? 'lock' : 'key-variant'}
          label={text.signInHelp.title}
          onPress={onOpenSignInHelp}
          style={isDelayed && styles.delayedButton}
        />
      )}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  delayedButton: { backgroundColor: colors.xp },
});
