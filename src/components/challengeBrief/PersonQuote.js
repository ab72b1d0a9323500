import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { RemoteImage } from '../RemoteImage';
import { colors, radii, spacing } from '../../theme';

const PORTRAIT_SIZE = 84;
const TAIL_SIZE = 16;

/** The person's portrait beside their need in a speech bubble of `bubbleColor`. */
export function PersonQuote({ person, bubbleColor, portraitColor, style }) {
  const bubbleFill = { backgroundColor: bubbleColor };
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.portraitFrame, { backgroundColor: portraitColor }]}>
        <RemoteImage path={person.portraitPath} style={styles.portrait} />
      </View>
      <View accessible style={[styles.bubble, bubbleFill]}>
        <View style={[styles.tail, bubbleFill]} />
        <AppText variant="captionBold" color={colors.textSecondary}>
          {person.label}
        </AppText>
        <AppText variant="bodyBold">{person.quote}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portraitFrame: { borderRadius: radii.pill, overflow: 'hidden' },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE },
  bubble: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  tail: {
    position: 'absolute',
    top: '50%',
    left: -TAIL_SIZE / 2 + 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
});
