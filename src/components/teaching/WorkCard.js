import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { RelativeTime } from '../RelativeTime';

/** A card about one piece of a student's work. `picture` and `chips` sit beside the title. */
export function WorkCard({
  picture,
  title,
  timestamp,
  chips,
  testID,
  children,
}) {
  return (
    <View testID={testID} style={styles.card}>
      <View style={styles.header}>
        {picture}
        <View style={styles.details}>
          <AppText role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          <RelativeTime timestamp={timestamp} />
          {chips && <View style={styles.chips}>{chips}</View>}
        </View>
      </View>
      {children}
    </View>
  );
}

export function QuotedComment({ body }) {
  return (
    <View style={styles.quote}>
      <AppText>{body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  quote: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
