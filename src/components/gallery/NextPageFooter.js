import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';

const text = strings.gallery;

/** The end of a list that has more pages. */
export function NextPageFooter({ hasFailed, onRetry }) {
  const { isOffline } = useSyncStatus();
  return (
    <View style={styles.footer}>
      {hasFailed ? (
        <>
          <AppText role="alert" color={colors.textSecondary} align="center">
            {isOffline ? text.nextPageOffline : text.nextPageFailed}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={strings.common.tryAgain}
            onPress={onRetry}
          />
        </>
      ) : (
        <ActivityIndicator
          aria-label={strings.common.loading}
          size="large"
          color={colors.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    // Both states have one height, so that a failure is in view at the end of the list.
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
