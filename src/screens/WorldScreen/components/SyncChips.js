import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Offline status and unconfirmed XP. They overlay the sky, so the island does not move. */
export function SyncChips() {
  const { isOffline, pendingXp } = useSyncStatus();
  return (
    <View aria-live="polite" style={styles.row}>
      {isOffline && (
        <Chip
          tone="warning"
          icon="cloud-off-outline"
          label={strings.common.offlineTitle}
        />
      )}
      {pendingXp > 0 && (
        <Chip
          tone="xp"
          icon="clock-outline"
          label={strings.world.pendingXp(pendingXp)}
          style={styles.trailingChip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  trailingChip: { marginLeft: 'auto' },
});
