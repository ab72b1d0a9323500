import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CountButton } from '../../../components/CountButton';
import { useUnreadCount } from '../../../hooks/useUnreadCount';
import { useWaitingCount } from '../../../hooks/useWaitingCount';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { LevelBar } from './LevelBar';

function NotificationsButton({ onPress }) {
  const unreadCount = useUnreadCount();
  return (
    <CountButton
      icon="bell"
      label={strings.notifications.open(unreadCount)}
      count={unreadCount}
      badgeColor={colors.danger}
      onPress={onPress}
    />
  );
}

function ModerationButton({ onPress }) {
  const waitingCount = useWaitingCount();
  return (
    <CountButton
      icon="shield-check"
      label={strings.moderation.open(waitingCount)}
      count={waitingCount}
      badgeColor={colors.primary}
      onPress={onPress}
    />
  );
}

/** Opens the teacher's class if they have exactly one, and otherwise the list. */
function ClassesButton({ classes }) {
  const { navigate } = useNavigation();
  return (
    <CountButton
      icon="school"
      label={strings.teaching.open}
      onPress={() =>
        classes.length === 1
          ? navigate('Class', { classId: classes[0].id })
          : navigate('Classes')
      }
    />
  );
}

export function TopBar({ user }) {
  const { navigate } = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.level}>
        <LevelBar
          user={user}
          onOpenProfile={() => navigate('Profile')}
          onOpenLevels={() => navigate('Levels')}
        />
      </View>
      {user.role === 'moderator' && (
        <ModerationButton onPress={() => navigate('Admin')} />
      )}
      {user.role === 'teacher' && <ClassesButton classes={user.classes} />}
      <NotificationsButton onPress={() => navigate('Notifications')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  level: { flex: 1 },
});
