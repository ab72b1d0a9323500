import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../../hooks/useUnreadCount';
import { useWaitingCount } from '../../../hooks/useWaitingCount';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { CountButton } from './CountButton';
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

export function TopBar({ user }) {
  const { navigate } = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.level}>
        <LevelBar user={user} onPress={() => navigate('Levels')} />
      </View>
      {user.role === 'moderator' && (
        <ModerationButton onPress={() => navigate('Moderation')} />
      )}
      <NotificationsButton onPress={() => navigate('Notifications')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  level: { flex: 1 },
});
