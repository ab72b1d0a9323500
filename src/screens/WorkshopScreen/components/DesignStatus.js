import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.workshop;

/** A design's status chip, or its retry chip after a failed upload. */
export function DesignStatus({ design }) {
  const library = useDesignLibrary();

  if (design.syncState === 'failed') {
    return (
      <PressableScale
        label={text.retryUploadOf(design.title)}
        onPress={() => library.retryUpload(design.id)}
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
      {design.syncState === 'pending' && (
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
