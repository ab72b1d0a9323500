import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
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

function MissingState({ title, message, action = text.goBack }) {
  const navigation = useNavigation();
  return (
    <MessageState
      image={images.contentGone}
      tint={colors.tints.violet}
      title={title}
      message={message}
    >
      <Button icon="arrow-left" label={action} onPress={navigation.goBack} />
    </MessageState>
  );
}

/**
 * Stands for a query that lacks the data to show: rows of skeletons, or a retry with `errorText`.
 * `missingText`, if given, is shown after a 404 or when the loaded data lacks the item.
 */
export function QueryFallback({
  query,
  errorText = text.error,
  missingText,
  ...skeletonProps
}) {
  const { isOffline } = useSyncStatus();
  const isMissing = query.error ? query.error.status === 404 : !query.isLoading;
  if (missingText && isMissing) {
    return <MissingState {...missingText} />;
  }
  if (query.error) {
    return (
      <RetryState
        reservedHeight={STATE_RESERVED_HEIGHT}
        title={errorText.title}
        message={isOffline ? errorText.offlineMessage : errorText.message}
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
