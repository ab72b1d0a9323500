import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { Notice } from '../Notice';
import { RetryState } from '../RetryState';
import { Skeleton } from '../Skeleton';

const text = strings.teaching;

/** The height of a class's header and tabs, and of a state's text and button. */
export const STATE_RESERVED_HEIGHT = 520;

export function RowSkeletons({ rowCount = 6, rowHeight = 64 }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Skeleton key={index} style={[styles.row, { height: rowHeight }]} />
  ));
}

/** Stands for a query with no data: a retry after an error, and otherwise rows of skeletons. */
export function QueryFallback({ query, ...skeletonProps }) {
  const { isOffline } = useSyncStatus();
  if (query.error) {
    return (
      <RetryState
        reservedHeight={STATE_RESERVED_HEIGHT}
        title={text.error.title}
        message={isOffline ? text.error.offlineMessage : text.error.message}
        onRetry={query.refresh}
      />
    );
  }
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.skeletons}
    >
      <RowSkeletons {...skeletonProps} />
    </View>
  );
}

/** Renders nothing while the device is online. */
export function StaleDataNotice() {
  const { isOffline } = useSyncStatus();
  return isOffline ? (
    <Notice
      icon="cloud-off-outline"
      title={strings.common.offlineTitle}
      message={text.offline}
    />
  ) : null;
}

const styles = StyleSheet.create({
  skeletons: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  row: { borderRadius: radii.card },
});
