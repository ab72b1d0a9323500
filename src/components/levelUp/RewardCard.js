import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { getRewardDetails } from '../progress/rewardDetails';

const PICTURE_SIZE = 92;

export function RewardCard({ reward }) {
  const { name, description, image, tint } = getRewardDetails(reward);
  return (
    <View accessible style={styles.card}>
      <View style={[styles.tile, { backgroundColor: tint }]}>
        <Image source={image} resizeMode="contain" style={styles.picture} />
      </View>
      <View style={styles.details}>
        <AppText variant="captionBold" color={colors.accentText}>
          {strings.progress.rewards.newTypes[reward.type]}
        </AppText>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tile: { borderRadius: radii.control },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  details: { flex: 1 },
});
