import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { colors, radii, shadows, spacing } from '../../theme';

/**
 * A short message near the toolbar, where the user is looking. Touches pass through it unless it
 * has an `action`, which is `{ label, onPress }`.
 */
export function HintBubble({ icon, message, detail, action }) {
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      style={[styles.bubble, action && styles.actionBubble]}
    >
      <Icon name={icon} size={20} color={colors.xp} />
      <View style={styles.message}>
        <AppText variant="bodyBold" color={colors.textInverse}>
          {message}
        </AppText>
        {detail && (
          <AppText variant="captionBold" color={colors.xp}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Button isCompact variant="xp" {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  actionBubble: { paddingRight: spacing.sm },
  action: { marginLeft: spacing.sm },
  message: { flexShrink: 1 },
});
