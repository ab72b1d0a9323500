import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { showToast } from '../../../components/toast';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.workshop;

/** A design's status chip, or its retry chip after a failed upload. */
export function DesignStatus({ design }) {
  const library = useDesignLibrary();
  // An id, not a flag: FlashList reuses this component for other designs.
  const retriedIdRef = useRef(null);
  const { id, syncState, failureMessage } = design;

  useEffect(() => {
    if (retriedIdRef.current === id && syncState === 'failed') {
      retriedIdRef.current = null;
      showToast({ type: 'error', message: failureMessage });
    }
  }, [id, syncState, failureMessage]);

  function retryUpload() {
    retriedIdRef.current = id;
    library.retryUpload(id);
  }

  if (syncState === 'failed') {
    return (
      <PressableScale
        label={text.retryUploadOf(design.title)}
        onPress={retryUpload}
        style={styles.row}
      >
        <Chip
          tone="warning"
          icon="refresh"
          label={text.retryUpload}
          style={styles.retryChip}
        />
      </PressableScale>
    );
  }
  return (
    <View style={styles.row}>
      <Chip label={text.statuses[design.status]} />
      {syncState === 'pending' && (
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
    gap: spacing.sm,
  },
  retryChip: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
