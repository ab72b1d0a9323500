import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A teacher's message, under a line that says whose it is. */
export function FeedbackBubble({ title, body }) {
  return (
    <View accessible testID="feedback" style={styles.bubble}>
      <View style={styles.disc}>
        <Icon name="message-text" color={colors.accentText} />
      </View>
      <View style={styles.text}>
        <AppText variant="captionBold" color={colors.warningText}>
          {title}
        </AppText>
        <AppText variant="bodyBold">{body}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tints.yellow,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
