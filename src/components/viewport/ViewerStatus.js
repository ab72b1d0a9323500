import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SceneError } from '../../modeling/scene';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const text = strings.sharedDesign.viewer;

function describeFailure(error) {
  if (error.code === 'scene_version_unsupported') {
    return { icon: 'cellphone-arrow-down', message: text.needsUpdate };
  }
  if (error.code === 'scene_too_complex') {
    return { icon: 'image-outline', message: text.tooComplex };
  }
  if (error instanceof SceneError) {
    return { icon: 'cube-off-outline', message: text.damaged };
  }
  return error.isNetworkFailure
    ? { icon: 'cloud-off-outline', message: text.offline }
    : { icon: 'cube-off-outline', message: text.failed };
}

/** Says that a scene is loading, or why it cannot be shown. */
export function ViewerStatus({ error, onRetry }) {
  if (!error) {
    return (
      <View role="progressbar" aria-label={text.loading} style={styles.pill}>
        <ActivityIndicator size="small" color={colors.primary} />
        <AppText variant="captionBold">{text.loading}</AppText>
      </View>
    );
  }
  const { icon, message } = describeFailure(error);
  return (
    <View role="alert" style={styles.pill}>
      <Icon name={icon} size={20} />
      <AppText variant="captionBold" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <IconButton
          isPlain
          icon="refresh"
          color={colors.primary}
          label={strings.common.tryAgain}
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  message: { flexShrink: 1, paddingVertical: spacing.xs },
  retryButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
