import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useFontScale } from '../../../components/TextScale';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import {
  getDimensions,
  getDimensionsMm,
} from '../../../modeling/criteria/amounts';
import { shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Returns the size that a challenge's goals measure, else the printed size, or null when empty. */
function getSizeLabel(document, bounds, isChallenge) {
  if (!bounds) {
    return null;
  }
  if (isChallenge) {
    return document.grid
      ? strings.goals.size(getDimensions(bounds))
      : strings.goals.sizeMm(getDimensionsMm(bounds));
  }
  const sizeMm = bounds.max.map(
    (max, axis) => (max - bounds.min[axis]) * document.exportScale,
  );
  return strings.editor.size(
    sizeMm.map(length => Math.round(length * 10) / 10),
  );
}

export function StatusChips({
  document,
  boundsSource = document,
  isChallenge,
  hasSize,
}) {
  const { isOffline } = useSyncStatus();
  const hasLargeText = useFontScale() > 1;
  const subscribe = useCallback(
    listener => {
      const unsubscribeFromDocument = document.subscribe(listener);
      const unsubscribeFromSource = boundsSource.subscribe(listener);
      return () => {
        unsubscribeFromDocument();
        unsubscribeFromSource();
      };
    },
    [boundsSource, document],
  );
  const sizeLabel = useSyncExternalStore(subscribe, () =>
    hasSize
      ? getSizeLabel(document, boundsSource.getBounds(), isChallenge)
      : null,
  );

  return (
    <View
      pointerEvents="none"
      style={
        isChallenge
          ? [styles.column, hasLargeText && styles.raisedColumn]
          : styles.row
      }
    >
      {isOffline && (
        <Chip
          tone="warning"
          icon="cloud-off-outline"
          label={strings.common.offlineTitle}
          style={shadows.card}
        />
      )}
      {sizeLabel && (
        <Chip
          tone="plain"
          icon={isChallenge ? undefined : 'ruler'}
          label={sizeLabel}
          style={styles.size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  // The Hand in button takes the left of this row, and with large text most of it.
  column: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  raisedColumn: { marginBottom: sizes.touchTarget + spacing.sm },
  size: { marginLeft: 'auto', ...shadows.card },
});
