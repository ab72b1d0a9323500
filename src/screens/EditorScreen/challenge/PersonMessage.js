import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RemoteImage } from '../../../components/RemoteImage';
import { colors, radii, spacing } from '../../../theme';

const PORTRAIT_SIZE = 64;

/** The portrait of the person whom a challenge helps, beside a speech bubble. */
export function PersonMessage({ person, message }) {
  return (
    <View style={styles.row}>
      <View style={styles.portraitFrame}>
        <RemoteImage path={person.portraitPath} style={styles.portrait} />
      </View>
      <View style={styles.bubble}>
        <AppText variant="captionBold" color={colors.textSecondary}>
          {person.label}
        </AppText>
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  portraitFrame: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tints.orange,
  },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE },
  bubble: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.inset,
  },
});
