import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { HeroAvatar } from '../HeroAvatar';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Skeleton } from '../Skeleton';

const AVATAR_SIZE = 56;
const SKELETON_COUNT = 4;

/** A friend's hero above their name, for a horizontal list. */
export function FriendTile({ friend, isSelected = false, ...pressableProps }) {
  return (
    <PressableScale
      label={friend.displayName}
      style={styles.tile}
      {...pressableProps}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <HeroAvatar maker={friend} size={AVATAR_SIZE} />
        {isSelected && (
          <View style={styles.tick}>
            <Icon name="check-bold" size={14} color={colors.textInverse} />
          </View>
        )}
      </View>
      <AppText
        variant="captionBold"
        color={isSelected ? colors.primary : colors.text}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {friend.displayName}
      </AppText>
    </PressableScale>
  );
}

export function FriendTileSkeletons() {
  return (
    <View style={styles.skeletons}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton style={styles.avatarSkeleton} />
          <Skeleton style={styles.nameSkeleton} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 76, marginRight: spacing.sm, alignItems: 'center', gap: 2 },
  ring: {
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.primary },
  tick: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  name: { alignSelf: 'stretch' },
  skeletons: { flexDirection: 'row', overflow: 'hidden' },
  avatarSkeleton: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    margin: 5,
    borderRadius: radii.pill,
  },
  nameSkeleton: { width: 48, height: 14 },
});
