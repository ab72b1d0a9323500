import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { colors, spacing } from '../../../theme';
import { pageStyles } from './MazePage';

/** A friend's hero beside the state of their challenge. `children` follow below. */
export function ChallengeCard({ friend, title, message, children }) {
  return (
    <View style={[pageStyles.card, styles.card]}>
      <View style={styles.row}>
        <HeroAvatar maker={friend} size={52} />
        <View style={styles.details}>
          <AppText variant="subheading">{title}</AppText>
          <AppText color={colors.textSecondary}>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.xp },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});
