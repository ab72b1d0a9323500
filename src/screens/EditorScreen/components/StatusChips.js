import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Returns the printed size as text, or null for an empty document. */
function getSizeLabel(document) {
  const bounds = document.getBounds();
  if (!bounds) {
    return null;
  }
  const sizeMm = bounds.max.map(
    (max, axis) => (max - bounds.min[axis]) * document.exportScale,
  );
  return strings.editor.size(
    sizeMm.map(length => Math.round(length * 10) / 10),
  );
}

export function StatusChips({ document }) {
  const { isOffline } = useSyncStatus();
  const sizeLabel = useSyncExternalStore(document.subscribe, () =>
    getSizeLabel(document),
  );

  return (
    <View pointerEvents="none" style={styles.row}>
      {isOffline && (
        <Chip
          tone="warning"
          icon="cloud-off-outline"
          label={strings.common.offlineTitle}
          style={shadows.card}
        />
      )}
      {sizeLabel && (
        <Chip tone="plain" icon="ruler" label={sizeLabel} style={styles.size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  size: { marginLeft: 'auto', ...shadows.card },
});
