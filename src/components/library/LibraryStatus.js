import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { showToast } from '../toast';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { getShareStateStyle } from './shareStateStyles';

const text = strings.workshop;

/** The status chip of a design or a maze, or its retry chip after a failed upload or publish. */
export function LibraryStatus({
  item,
  statusLabels = text.statuses,
  onRetryUpload,
  onShowOptions,
}) {
  // An id, not a flag: FlashList reuses this component for other items.
  const retriedIdRef = useRef(null);
  const { id, syncState, failureMessage, sharing } = item;

  useEffect(() => {
    if (retriedIdRef.current === id && syncState === 'failed') {
      retriedIdRef.current = null;
      showToast({ type: 'error', message: failureMessage });
    }
  }, [id, syncState, failureMessage]);

  function retryUpload() {
    retriedIdRef.current = id;
    onRetryUpload(id);
  }

  if (syncState === 'failed') {
    return (
      <PressableScale
        label={text.retryUploadOf(item.title)}
        onPress={retryUpload}
        style={styles.row}
      >
        <Chip
          tone="warning"
          icon="refresh"
          label={text.retryUpload}
          style={styles.compactChip}
        />
      </PressableScale>
    );
  }
  if (sharing.failure) {
    return (
      <PressableScale
        label={text.shareFailureOf(item.title)}
        onPress={() => onShowOptions(item)}
        style={styles.row}
      >
        <Chip
          tone="warning"
          icon="alert-circle"
          label={text.shareFailed}
          style={styles.compactChip}
        />
      </PressableScale>
    );
  }
  const { tone, chipIcon, isQueued } = getShareStateStyle(sharing);
  const hasUpdate = sharing.state === 'shared' && sharing.hasUnsharedChanges;
  return (
    <View style={styles.row}>
      <Chip
        tone={tone}
        icon={chipIcon}
        label={statusLabels[sharing.state]}
        style={chipIcon && styles.compactChip}
      />
      {hasUpdate && syncState === 'synced' && (
        <View accessible role="img" aria-label={text.hasUnsharedChanges}>
          <Icon name="update" color={colors.primary} />
        </View>
      )}
      {syncState === 'pending' && !isQueued && (
        <View accessible role="img" aria-label={text.waitingToUpload}>
          <Icon name="cloud-upload-outline" color={colors.accentText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  compactChip: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
