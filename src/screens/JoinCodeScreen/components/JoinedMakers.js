import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { colors, durationsMs, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching.projector;
const MAX_SHOWN_COUNT = 36;
const entering = ZoomIn.duration(durationsMs.standard);

/** The newest of `students`, who are in the order of joining, by their display names. */
export function JoinedMakers({ students }) {
  const newestStudents = students.slice(-MAX_SHOWN_COUNT).reverse();

  return (
    <View style={styles.panel}>
      <AppText variant="subheading" color={colors.textInverse} align="center">
        {students.length > 0
          ? text.joinedCount(students.length)
          : text.nobodyYet}
      </AppText>
      <View style={styles.makers}>
        {newestStudents.map(student => (
          <Animated.View
            key={student.id}
            entering={entering}
            style={styles.maker}
          >
            <HeroAvatar maker={student} size={32} />
            <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
              {student.displayName}
            </AppText>
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', gap: spacing.md },
  makers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  maker: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
});
