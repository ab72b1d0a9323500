import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import { RetryState } from '../RetryState';
import { STATE_RESERVED_HEIGHT } from '../teaching/QueryFallback';
import { TemplateRowSkeleton } from './TemplateRow';

const SKELETON_ROW_COUNT = 6;

/**
 * Stands in for a page whose `resource`, from useAssignments.js, lacks the item to show: a
 * skeleton, a retry with `errorText`, or `missingText` if the item is gone.
 */
export function PageFallback({
  resource: { isLoading, error, refresh },
  errorText,
  missingText = strings.assignments.detail.missing,
}) {
  const navigation = useNavigation();
  const { isOffline } = useSyncStatus();

  if (isLoading) {
    return (
      <View
        role="progressbar"
        aria-label={strings.common.loading}
        style={styles.skeleton}
      >
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <TemplateRowSkeleton key={index} />
        ))}
      </View>
    );
  }
  if (error && error.status !== 404) {
    return (
      <RetryState
        reservedHeight={STATE_RESERVED_HEIGHT}
        title={errorText.title}
        message={isOffline ? errorText.offlineMessage : errorText.message}
        onRetry={refresh}
      />
    );
  }
  return (
    <MessageState
      image={images.contentGone}
      tint={colors.tints.violet}
      title={missingText.title}
      message={missingText.message}
    >
      <Button
        icon="arrow-left"
        label={strings.assignments.detail.missing.action}
        onPress={navigation.goBack}
      />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
});
