import { StyleSheet, View } from 'react-native';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../theme';

export const ICON_SIZE = 52;
const GROUP_AVATAR_SIZE = 36;
const BADGE_SIZE = 24;

const APPEARANCES = {
  like: { icon: 'heart', fill: colors.like },
  comment: { icon: 'chat', fill: colors.primary },
  remix: { icon: 'source-fork', fill: colors.modules.shaper },
  featured: { icon: 'star', fill: colors.xp, content: colors.text },
  hidden: { icon: 'eye-off', fill: colors.modules.shaper },
  restored: { icon: 'eye', fill: colors.success },
  student_joined: { icon: 'school', fill: colors.success },
  student_joined_elsewhere: { icon: 'school', fill: colors.accentText },
  join_requested: { icon: 'account-plus', fill: colors.accentText },
  join_approved: { icon: 'school', fill: colors.success },
  assignment: { icon: 'lightbulb-on', fill: colors.accentText },
  feedback: { icon: 'message-text', fill: colors.primary },
  friend_request: { icon: 'account-plus', fill: colors.primary },
  friend_accepted: { icon: 'account-check', fill: colors.success },
  maze_challenge: { icon: 'flag-checkered', fill: colors.accentText },
  maze_challenge_played: { icon: 'timer-outline', fill: colors.primary },
  maze_challenge_beaten: {
    icon: 'trophy',
    fill: colors.xp,
    content: colors.text,
  },
  competition_closed: { icon: 'timer-sand', fill: colors.primary },
  competition_result: { icon: 'trophy', fill: colors.xp, content: colors.text },
  removed: {
    icon: 'shield-outline',
    fill: colors.tints.violet,
    content: colors.primaryEdge,
  },
};

/** The actors' heroes with a badge for the type, or the type alone when there is no actor. */
export function NotificationIcon({ type, actors }) {
  const { icon, fill, content = colors.textInverse } = APPEARANCES[type];
  const [firstActor, secondActor] = actors;

  if (!firstActor) {
    return (
      <View style={[styles.frame, styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} size={28} color={content} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {secondActor && (
        <HeroAvatar
          maker={secondActor}
          size={GROUP_AVATAR_SIZE}
          style={styles.backAvatar}
        />
      )}
      <View style={secondActor && styles.frontAvatar}>
        <HeroAvatar
          maker={firstActor}
          size={secondActor ? GROUP_AVATAR_SIZE : ICON_SIZE}
        />
      </View>
      <View style={[styles.badge, styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} size={13} color={content} />
      </View>
    </View>
  );
}

const outline = { borderWidth: 2, borderColor: colors.card };

const styles = StyleSheet.create({
  frame: { width: ICON_SIZE, height: ICON_SIZE },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  backAvatar: { position: 'absolute', top: -3, right: -3 },
  frontAvatar: {
    position: 'absolute',
    bottom: -3,
    left: -5,
    borderRadius: radii.pill,
    ...outline,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    ...outline,
  },
});
